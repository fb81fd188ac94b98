import { groupBy, type ImportChoices, type ImportField } from "@fixvouch/domain"
import { type Column, ITEM_NUMBER, mapColumns } from "./columns"
import { isExportHeader } from "./export"
import { findHeader, haveSameColumns, headerAt, repeatsOf } from "./header"
import type { Merge, Row, Sheet } from "./sheet"

/** The list within a sheet. */
export interface Table {
  sheet: Sheet
  header: Row
  rows: TableRow[]
  columns: Column[]
  /** Every text in it is as its author typed it, even "TBC". */
  isOurExport: boolean
}

export interface TableRow extends Row {
  /** The number of the header that it stands under, if that one has other columns. */
  otherHeader?: number
  /** It only names the part of the list that follows. */
  isHeading?: boolean
  /** The text of such a row above it. */
  section?: string
}

export function tableOf(sheet: Sheet, { headerRow, fields }: ImportChoices = {}): Table {
  const header = headerRow === undefined ? findHeader(sheet.rows) : headerAt(sheet.rows, headerRow)
  const below = rowsBelow(header, sheet.rows)
  const columns = mapColumns(header.cells, below, fields)
  const filled = below.filter((row) => !isOnlyNumbered(row, columns))
  const rows = withMergedCells(filled, columns, sheet.merges)
  return { sheet, header, columns, rows, isOurExport: isExportHeader(header.cells) }
}

/** Without the headers of further pages and tables. */
function rowsBelow(header: Row, rows: Row[]): TableRow[] {
  const isHeader = repeatsOf(header)
  let otherHeader: number | undefined
  return rows.flatMap((row) => {
    if (row.number < header.number) return []
    if (!isHeader(row)) return row.number > header.number ? { ...row, otherHeader } : []
    otherHeader = haveSameColumns(header, row) ? undefined : row.number
    return []
  })
}

/**
 * A merged room or contractor belongs to each of its rows. A merged description is one item, and a
 * text that is merged across other columns is a heading.
 */
function withMergedCells(rows: TableRow[], columns: Column[], merges: Merge[]): TableRow[] {
  const spans = ({ firstColumn, lastColumn }: Merge) =>
    columns.filter(({ index }) => index >= firstColumn && index <= lastColumn).length > 1
  const spanning = new Set(merges.filter(spans).map(({ firstRow }) => firstRow))
  const copies = rows.map((row) => ({
    ...row,
    cells: [...row.cells],
    isHeading: spanning.has(row.number) && onlyColumnOf(row, columns) !== undefined,
  }))

  const byColumn = groupBy(merges, ({ firstColumn }) => firstColumn)
  for (const { index, field } of columns) {
    const inColumn = byColumn.get(index)
    if (!inColumn || field === "description") continue
    const lastRows = new Map(inColumn.map(({ firstRow, lastRow }) => [firstRow, lastRow]))
    let merged = { text: "", lastRow: 0 }
    for (const { number, cells } of copies) {
      if (number <= merged.lastRow) cells[index] = merged.text
      else merged = { text: cells[index] ?? "", lastRow: lastRows.get(number) ?? 0 }
    }
  }
  return copies
}

/** Templates number their rows in advance. */
function isOnlyNumbered(row: Row, columns: Column[]): boolean {
  const only = onlyColumnOf(row, columns)
  if (!only) return false
  return (only.field === "reference" ? ITEM_NUMBER : /^[\d.]+$/).test(row.cells[only.index] ?? "")
}

/** A description by itself is an ordinary item, unless the list numbers its items. */
export function mayBeHeading({ columns }: Table, row: TableRow): boolean {
  const only = onlyColumnOf(row, columns)
  if (!only) return false
  const numbered = columns.some(({ field }) => field === "reference")
  return row.isHeading || numbered || only.field !== "description"
}

function onlyColumnOf({ cells }: Row, columns: Column[]): Column | undefined {
  const [only, other] = columns.filter(({ index }) => cells[index])
  return other ? undefined : only
}

export interface Cell {
  heading: string
  text: string
}

/** A row's filled cells for one field, best first. */
export function cellsOf({ columns }: Table, row: Row, field: ImportField): Cell[] {
  return columns
    .filter((column) => column.field === field && row.cells[column.index])
    .map(({ heading, index }) => ({ heading, text: row.cells[index] ?? "" }))
}

export function textOf(table: Table, row: Row, field: ImportField): string {
  return cellsOf(table, row, field)[0]?.text ?? ""
}

/** A row's text in a column that is no field. Undefined where the list has no such column. */
export function textUnder({ header }: Table, row: Row, heading: RegExp): string | undefined {
  const index = header.cells.findIndex((cell) => heading.test(cell))
  return index < 0 ? undefined : (row.cells[index] ?? "")
}
