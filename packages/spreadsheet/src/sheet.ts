import { cleanText, MAX_IMPORT_ROWS } from "@fixvouch/domain"

export interface Row {
  /** As a spreadsheet program shows it, from 1. */
  number: number
  cells: string[]
}

/** A cell that reaches over several rows or columns. */
export interface Merge {
  firstColumn: number
  lastColumn: number
  firstRow: number
  lastRow: number
}

/** A sheet's rows as trimmed text, without the empty ones. */
export interface Sheet {
  name: string
  rows: Row[]
  merges: Merge[]
}

/** The header is looked for among this many rows. */
export const TOP_ROWS = 50
export const MAX_SHEET_ROWS = TOP_ROWS + MAX_IMPORT_ROWS
/** Empty cells count too, up to the last one that is filled. */
export const MAX_CELLS = 5_000_000
const MAX_COLUMNS = 500

/** A file of which nothing can be imported. The message is for the user. */
export class SheetError extends Error {
  readonly code: "invalid" | "too_large"

  constructor(code: SheetError["code"], message: string) {
    super(message)
    this.code = code
  }
}

export function tooManyRows(): SheetError {
  const limit = MAX_IMPORT_ROWS.toLocaleString("en")
  return new SheetError("too_large", `The file has more than ${limit} rows. Import it in parts.`)
}

export function tooManyCells(): SheetError {
  return new SheetError(
    "too_large",
    "The file holds too much to read. Copy only the list into a new file and import that.",
  )
}

/** Undefined for an empty row. */
export function rowOf(number: number, values: string[]): Row | undefined {
  if (values.findLastIndex(Boolean) >= MAX_COLUMNS) throw tooManyCells()
  const cells = values.slice(0, MAX_COLUMNS).map(cleanText)
  return cells.some(Boolean) ? { number, cells } : undefined
}

/** 0 is "A", and 26 is "AA". */
export function columnLetter(index: number): string {
  const last = String.fromCharCode(65 + (index % 26))
  return index < 26 ? last : columnLetter(Math.floor(index / 26) - 1) + last
}

export function columnIndex(letters: string): number {
  return letters.split("").reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0) - 1
}
