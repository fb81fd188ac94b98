import {
  type ImportChoices,
  MAX_IMPORT_ROWS,
  PRIORITY_LABELS,
  type SheetItem,
  type SheetReading,
  STATUS_LABELS,
} from "@fixvouch/domain"
import type { Column } from "./columns"
import { orderOf } from "./dates"
import { readSheets } from "./file/read-sheets"
import { headsPunchList, namesDescription, scoreOf } from "./header"
import { readItems } from "./items"
import { withRepeatedLocations } from "./locations"
import { readPriority } from "./priorities"
import { SheetError, tooManyRows, TOP_ROWS } from "./sheet"
import { readStatus } from "./statuses"
import { type Table, tableOf, textOf } from "./table"
import { excerpt } from "./words"

/** The items in a CSV, TSV or XLSX file, and how it was understood. Throws a `SheetError`. */
export async function readSpreadsheet(
  bytes: Buffer,
  choices: ImportChoices = {},
): Promise<SheetReading & { items: SheetItem[] }> {
  const lists = (await readSheets(bytes)).map((sheet, index) => listIn(tableOf(sheet), index))
  const likeliest = likeliestOf(lists)
  const list = choices.sheet === undefined ? likeliest[0] : lists[choices.sheet]
  if (likeliest.length === 0) throw new SheetError("invalid", "The file is empty.")
  if (!list) throw new SheetError("invalid", "The file has no such sheet.")

  const table = tableOf(list.table.sheet, choices)
  if (table.rows.length > MAX_IMPORT_ROWS) throw tooManyRows()
  const repeated = withRepeatedLocations(table)
  const rows = choices.repeatLocations ? repeated : table.rows
  const found = orderOf(rows.map((row) => textOf(table, row, "dueDate")))
  const dates = found && { ...found, order: choices.dateOrder ?? found.order }

  return {
    sheets: lists.map(({ name, itemCount }) => ({ name, itemCount })),
    sheet: list.index,
    ...layoutOf(table),
    dates,
    repeatableCount: repeated.filter((row, index) => row !== table.rows[index] && !row.isHeading)
      .length,
    questions: questionsAbout(table, choices.sheet === undefined ? likeliest : [], dates),
    ...readItems({ ...table, rows }, dates?.order ?? "day-first"),
  }
}

type List = ReturnType<typeof listIn>

function listIn(table: Table, index: number) {
  const itemCount = table.rows.filter((row) => textOf(table, row, "description")).length
  return { index, name: table.sheet.name, table, itemCount }
}

/** Every sheet that is plainly a punch list, or else the one that comes closest. */
function likeliestOf(lists: List[]): List[] {
  const score = ({ table, itemCount }: List) => (itemCount > 0 ? scoreOf(table.header) : 0)
  const convincing = lists.filter(
    ({ table, itemCount }) => itemCount > 0 && headsPunchList(table.header),
  )
  if (convincing.length > 0) return convincing

  const best = Math.max(...lists.map(score))
  if (best > 0) return lists.filter((list) => score(list) === best)
  return lists.filter(({ table }) => table.sheet.rows.length > 0).slice(0, 1)
}

function questionsAbout(table: Table, rivals: List[], dates: SheetReading["dates"]) {
  const questions: SheetReading["questions"] = []
  if (rivals.length > 1) {
    const names = new Intl.ListFormat("en-GB").format(rivals.map(({ name }) => `“${name}”`))
    const message = `The sheets ${names} each hold a list. Choose the one to import now.`
    questions.push({ about: "sheet", message })
  }
  const isBlankForm = table.rows.length === 0 && namesDescription(table.header)
  if (!isBlankForm && !table.columns.some(({ field }) => field === "description")) {
    questions.push({ about: "fields", message: "Choose the column that holds the description." })
  }
  if (dates && !dates.order) {
    const column = table.columns.find(({ field }) => field === "dueDate")?.heading || "due date"
    const message = `Choose whether the ${column} column has the day or the month first, as in ${dates.example}.`
    questions.push({ about: "dateOrder", message })
  }
  return questions
}

function layoutOf(table: Table) {
  return {
    topRows: table.sheet.rows.slice(0, TOP_ROWS).map(({ number, cells }) => ({
      row: number,
      text: excerpt(cells.filter(Boolean).join(", ")),
    })),
    headerRow: table.header.number,
    columns: table.columns
      .toSorted((a, b) => a.index - b.index)
      .map((column) => ({
        letter: column.letter,
        heading: excerpt(column.heading),
        field: column.field,
        examples: examplesOf(column, table),
      })),
  }
}

/** For a priority or a status, each of the file's words with what it is taken for. */
function examplesOf({ field, index, values }: Column, table: Table): string[] {
  if (field !== "priority" && field !== "status") return values.slice(0, 3).map(excerpt)
  return values.slice(0, 8).flatMap((text) => {
    const row = table.rows.find(({ cells }) => cells[index] === text)
    if (!row) return []
    const label =
      field === "priority"
        ? PRIORITY_LABELS[readPriority(table, row) ?? "medium"]
        : STATUS_LABELS[readStatus(table, row) ?? "open"]
    return text.toLowerCase() === label.toLowerCase() ? text : `${excerpt(text)} → ${label}`
  })
}
