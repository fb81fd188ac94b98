import { isUtf8 } from "node:buffer"
import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js"
import Papa from "papaparse"
import { unescapeFormula } from "../formulas"
import { findHeader, scoreOf } from "../header"
import {
  MAX_CELLS,
  MAX_SHEET_ROWS,
  type Row,
  rowOf,
  SheetError,
  tooManyCells,
  tooManyRows,
  TOP_ROWS,
} from "../sheet"

const DELIMITERS = [",", ";", "\t", "|"]
/** Characters parsed at a time, so that a file past a limit is refused before the rest is split. */
const CHUNK_SIZE = 256 * 1024
const ROWS_IN_EXCEL = 2 ** 20

export function readDelimited(bytes: Buffer): Row[] {
  // The Encoding Standard's decoder, in which a byte-order mark (UTF-16) comes first.
  const text = legacyHookDecode(bytes, isUtf8(bytes) ? "utf-8" : "windows-1252")
    .replace(/\r\r?\n|\r/g, "\n")
    // A hint for Excel, which doesn't show it as a row.
    .replace(/^sep=.\n/i, "")
  if (text.slice(0, 16).includes("\0")) {
    throw new SheetError("invalid", "This file can't be read. Save the list as XLSX or CSV.")
  }
  if (/^\s*<(\?xml|!doctype|html|table)\b/i.test(text)) {
    throw new SheetError(
      "invalid",
      "This is a web page or XML. Open it in Excel and save it as XLSX.",
    )
  }

  const { rows, brokenRow } = parse(text, delimiterOf(text), MAX_SHEET_ROWS)
  if (rows.length > MAX_SHEET_ROWS) throw tooManyRows()
  // A stray quotation mark swallows the rows after it, so none of them can be trusted.
  if (brokenRow) {
    const message = `Row ${brokenRow} has a quotation mark out of place, or never ends. Correct it.`
    throw new SheetError("invalid", message)
  }
  return rows
}

/** The one that gives the best header. Counting them is misled by titles and commas in the text. */
function delimiterOf(text: string): string {
  return DELIMITERS.map((delimiter) => {
    const header = findHeader(parse(text, delimiter, TOP_ROWS).rows)
    return { delimiter, score: scoreOf(header), width: header.cells.length }
  }).reduce((best, other) =>
    (other.score - best.score || other.width - best.width) > 0 ? other : best,
  ).delimiter
}

/** Stops at a broken row, or soon after it has more than `maxRows`. */
function parse(text: string, delimiter: string, maxRows: number) {
  const rows: Row[] = []
  let brokenRow: number | undefined
  let rowsRead = 0
  let cellsRead = 0

  function chunk({ data, errors }: Papa.ParseResult<string[]>, parser: Papa.Parser) {
    const brokenAt = errors[0]?.row
    for (const cells of data.slice(0, brokenAt)) {
      rowsRead += 1
      cellsRead += cells.length
      const row = rowOf(rowsRead, cells.map(unescapeFormula))
      if (row) rows.push(row)
    }
    if (cellsRead > MAX_CELLS || rowsRead > ROWS_IN_EXCEL + 1) throw tooManyCells()
    const endless = data.length === 0 && text.length > CHUNK_SIZE
    if (endless || brokenAt !== undefined) brokenRow = rowsRead + 1
    if (brokenRow || rows.length > maxRows) parser.abort()
  }

  const config = { delimiter, newline: "\n", chunkSize: CHUNK_SIZE, chunk } as const
  Papa.parse(text, config)
  return { rows, brokenRow }
}
