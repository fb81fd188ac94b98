import {
  type Contractor,
  type ExportFormat,
  type Item,
  PRIORITY_LABELS,
  STATUS_LABELS,
} from "@fixvouch/domain"
import Papa from "papaparse"
import writeExcelFile, { type CellObject } from "write-excel-file/node"
import { FORMULA_START } from "./formulas"

interface Line extends Item {
  contractor: string | null
}

interface ExportColumn {
  heading: string
  /** In characters. */
  width: number
  value: (line: Line) => string | number | null
  isDay?: true
}

const COLUMNS: ExportColumn[] = [
  { heading: "No.", width: 8, value: (line) => line.number },
  { heading: "Description", width: 56, value: (line) => line.description },
  { heading: "Location", width: 32, value: (line) => line.location },
  { heading: "Contractor", width: 26, value: (line) => line.contractor },
  { heading: "Priority", width: 11, value: (line) => PRIORITY_LABELS[line.priority] },
  { heading: "Due date", width: 13, value: (line) => line.dueDate, isDay: true },
  { heading: "Status", width: 17, value: (line) => STATUS_LABELS[line.status] },
  { heading: "Notes", width: 48, value: (line) => line.notes },
  { heading: "Reason for return", width: 32, value: (line) => line.returnReason },
  { heading: "Reference", width: 13, value: (line) => line.reference },
]

export function isExportHeader(headings: string[]): boolean {
  return COLUMNS.every(({ heading }, index) => headings[index] === heading)
}

export async function writeSpreadsheet(
  format: ExportFormat,
  items: Item[],
  contractors: Pick<Contractor, "id" | "name">[],
): Promise<Buffer> {
  const names = new Map<string | null, string>(contractors.map(({ id, name }) => [id, name]))
  const lines = items.map((item) => ({ ...item, contractor: names.get(item.contractorId) ?? null }))
  return format === "csv" ? writeCsv(lines) : writeWorkbook(lines)
}

function writeCsv(lines: Line[]): Buffer {
  const header = COLUMNS.map(({ heading }) => heading)
  const rows = lines.map((line) => COLUMNS.map(({ value }) => value(line)))
  // Text is quoted so that a program that splits at semicolons starts no cell in the middle of it.
  const quotes = (value: unknown) => typeof value === "string" && /[;\t]/.test(value)
  const csv = Papa.unparse([header, ...rows], { escapeFormulae: FORMULA_START, quotes })
  // Without the byte-order mark, Excel garbles every letter outside ASCII.
  return Buffer.from(`${Papa.BYTE_ORDER_MARK}${csv}\r\n`)
}

function writeWorkbook(lines: Line[]): Promise<Buffer> {
  const header = COLUMNS.map(({ heading }): CellObject => ({ value: heading, fontWeight: "bold" }))
  const rows = lines.map((line) => COLUMNS.map((column) => cellOf(column, line)))
  return writeExcelFile([header, ...rows], {
    sheet: "Punch list",
    columns: COLUMNS.map(({ width }) => ({ width })),
    orientation: "landscape",
    stickyRowsCount: 1,
    autoFilter: {
      from: { row: 1, column: 1 },
      to: { row: rows.length + 1, column: COLUMNS.length },
    },
  }).toBuffer()
}

function cellOf(column: ExportColumn, line: Line): CellObject | null {
  const value = column.value(line)
  if (value === null) return null
  const placed = { align: "left", alignVertical: "top" } as const
  if (column.isDay) return { ...placed, value: new Date(value), format: "d mmm yyyy" }
  // The text format keeps "=2 pavers" text even after someone edits the cell.
  return typeof value === "string"
    ? { ...placed, value, format: "@", wrap: true }
    : { ...placed, value }
}
