import { DATE_ORDERS, type DateOrder, dayOf } from "@fixvouch/domain"
import { addDays, isExists } from "date-fns"

const MONTHS =
  "january february march april may june july august september october november december".split(" ")

const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*/
// A due date is a calendar day, so the day counts as written, whatever the time and its zone.
const TIME = /(t|\s(at\s)?)\d{1,2}(:\d\d|\s?[ap]m\b).*$/
const ORDINAL = /(?<=\d)(st|nd|rd|th)\b( of)?/
const LONGEST_DATE = 80

/** Excel counts days from here. Only counts from 1982 to 2091 are taken for dates. */
const EXCEL_EPOCH = new Date(1899, 11, 30)
const SERIAL = /^[3-6]\d[,.\s]?\d{3}(?=([.,]\d+)?$)/

/** The day as `YYYY-MM-DD`, or undefined where the text is no day. */
export function readDay(text: string, order: DateOrder): string | undefined {
  if (text.length > LONGEST_DATE) return undefined
  const serial = SERIAL.exec(text)
  if (serial) return dayOf(addDays(EXCEL_EPOCH, Number(serial[0].replace(/\D/, ""))))

  const date = text.toLowerCase().replace(WEEKDAY, "").replace(TIME, "").replace(ORDINAL, "")
  const parts = /^(\d{4})(\d\d)(\d\d)$/.exec(date)?.slice(1) ?? date.match(/\d+|\p{L}+/gu) ?? []
  const [first, second, third, surplus] = parts
  if (!first || !second || !third || surplus) return undefined

  if (/^\d{4}$/.test(first)) return dayFrom(first, second, third)
  const monthFirst = isName(first) || (order === "month-first" && !isName(second))
  return monthFirst ? dayFrom(third, first, second) : dayFrom(third, second, first)
}

function isName(part: string): boolean {
  return /^\p{L}{3}/u.test(part)
}

function dayFrom(yearText: string, monthText: string, dayText: string): string | undefined {
  if (!/^(19|2\d)?\d\d$/.test(yearText)) return undefined
  const year = Number(yearText.padStart(4, "20"))
  const month = isName(monthText)
    ? MONTHS.findIndex((name) => name.startsWith(monthText))
    : Number(monthText) - 1
  const day = Number(dayText)
  return isExists(year, month, day) ? dayOf(new Date(year, month, day)) : undefined
}

interface ColumnOrder {
  /** Null where the dates allow both orders, or some need one and some the other. */
  order: DateOrder | null
  /** A date that the order matters to. */
  example: string
}

/** What a column's dates say about their order. Null where it makes no difference. */
export function orderOf(texts: Iterable<string>): ColumnOrder | null {
  const needed = new Map<DateOrder, string>()
  let twoWays: string | undefined
  for (const text of new Set(texts)) {
    const [dayFirst, monthFirst] = DATE_ORDERS.map((order) => readDay(text, order))
    if (dayFirst === monthFirst) continue
    if (dayFirst && monthFirst) twoWays ??= text
    else needed.set(dayFirst ? "day-first" : "month-first", text)
  }

  const [order = null, rival] = needed.keys()
  const [oneWay] = needed.values()
  const example = twoWays ?? oneWay
  return example ? { order: rival ? null : order, example } : null
}
