import type { ImportChoices, ImportField } from "@fixvouch/domain"
import { type Column, ITEM_NUMBER, mapColumns } from "./columns"
import { findHeader, type Header, headerAt } from "./header"
import type { Row, Sheet } from "./sheet"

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
  return { sheet, header, columns, rows: rows.filter((row) => !isOnlyNumbered(row, columns)) }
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
