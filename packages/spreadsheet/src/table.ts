import { groupBy, type ImportChoices, type ImportField } from "@fixvouch/domain"
import { type Column, ITEM_NUMBER, mapColumns } from "./columns"
import { findHeader, type Header, headerAt } from "./header"
import type { Merge, Row, Sheet } from "./sheet"

/** The list within a sheet. */
export interface Table {
  sheet: Sheet
  header: Header
  rows: Row[]
  columns: Column[]
}

export function tableOf(sheet: Sheet, { headerRow, fields }: ImportChoices = {}): Table {
  const header = headerRow === undefined ? findHeader(sheet.rows) : headerAt(sheet.rows, headerRow)
  // A list laid out for print repeats its header on every page.
  const isHeader = ({ cells }: Row) => cells.every((cell, index) => cell === header.cells[index])
  const rows = sheet.rows.filter((row) => row.number > header.number && !isHeader(row))
  const columns = mapColumns(header.cells, rows, fields)
  const filled = rows.filter((row) => !isOnlyNumbered(row, columns))
  return { sheet, header, columns, rows: withMergedCells(filled, columns, sheet.merges) }
}

/** A merged room or contractor belongs to each of its rows. A merged description is one item. */
function withMergedCells(rows: Row[], columns: Column[], merges: Merge[]): Row[] {
  const copies = rows.map((row) => ({ ...row, cells: [...row.cells] }))
  const byColumn = groupBy(merges, ({ column }) => column)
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
function isOnlyNumbered({ cells }: Row, columns: Column[]): boolean {
  const [only, other] = columns.filter(({ index }) => cells[index])
  if (!only || other) return false
  return (only.field === "reference" ? ITEM_NUMBER : /^[\d.]+$/).test(cells[only.index] ?? "")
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
