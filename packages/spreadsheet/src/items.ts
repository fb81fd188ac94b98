// A table's rows as items, with every row that could not be taken as it stands.
import type { DateOrder, RowProblem, SheetItem } from "@fixvouch/domain"
import { readDay } from "./dates"
import { FORMULA_ERROR } from "./formulas"
import { whyLeftOut } from "./left-out"
import { readPriority } from "./priorities"
import { readStatus } from "./statuses"
import { mayBeHeading, type Table, type TableRow, textOf } from "./table"
import { readTexts } from "./texts"
import { excerpt, isPlaceholder, textKey } from "./words"

const DOUBTS = [
  ["priority", "is not a known priority, so the item comes in as Medium."],
  ["dueDate", "is not a date, so the item has no due date."],
  ["status", "is not a known status, so the item comes in as Open."],
] as const

export function readItems(table: Table, order: DateOrder) {
  const items: SheetItem[] = []
  const problems: RowProblem[] = []
  for (const { row, errors } of table.rows.map((one) => withoutErrors(table, one))) {
    const { doubts, ...values } = readValues(table, row, order)
    const item = { row: row.number, ...readTexts(table, row), ...values }
    const fault = whyLeftOut(table, row, item)
    if (!fault) items.push(item)
    const message = [...errors, ...(fault ? [fault] : doubts)].join(" ")
    if (message) problems.push({ row: row.number, message, leftOut: Boolean(fault) })
  }
  return { items: withOneSpelling(items), problems }
}

/** "Décor Frères" and "decor freres" are one contractor, named as the file first has it. */
function withOneSpelling(items: SheetItem[]): SheetItem[] {
  const spellings = new Map<string, string | null>()
  return items.map((item) => {
    const key = textKey(item.contractor ?? "")
    const contractor = spellings.get(key) ?? item.contractor
    spellings.set(key, contractor)
    return { ...item, contractor }
  })
}

function withoutErrors({ columns, isOurExport }: Table, row: TableRow) {
  const cells = [...row.cells]
  const errors: string[] = []
  for (const { field, index, letter } of columns) {
    if (!field || isOurExport || !FORMULA_ERROR.test(cells[index] ?? "")) continue
    errors.push(`Column ${letter} shows the error ${cells[index]}, so it counts as blank.`)
    cells[index] = ""
  }
  return { row: { ...row, cells }, errors }
}

/** `doubts` names each value that could not be read, and says what the item gets instead. */
function readValues(table: Table, row: TableRow, order: DateOrder) {
  const read = {
    priority: readPriority(table, row),
    dueDate: readDay(textOf(table, row, "dueDate"), order),
    status: readStatus(table, row),
  }
  const doubts = DOUBTS.flatMap(([field, doubt]) => {
    const text = read[field] ? "" : textOf(table, row, field)
    return isPlaceholder(text) ? [] : `“${excerpt(text)}” ${doubt}`
  })
  if (mayBeHeading(table, row)) {
    doubts.push("It has no number and no other value, so it may be a heading.")
  }
  const { priority = "medium", dueDate = null, status = "open" } = read
  return { priority, dueDate, status, doubts }
}
