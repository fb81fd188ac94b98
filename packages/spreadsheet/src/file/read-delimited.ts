import { detect } from "chardet"
import iconv from "iconv-lite"
import Papa from "papaparse"
import { unescapeFormula } from "../formulas"
import { findHeader } from "../header"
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

export function readDelimited(bytes: Buffer): Row[] {
  const text = iconv
    .decode(bytes, detect(bytes) ?? "utf-8")
    .replace(/\r\r?\n|\r/g, "\n")
    // A hint for Excel, which doesn't show it as a row.
    .replace(/^sep=.\n/i, "")
  if (text.slice(0, 1000).includes("\0\0")) {
    throw new SheetError("invalid", "This is not a spreadsheet. Choose an XLSX, CSV or TSV file.")
  }

  const { rows, brokenRow } = parse(text, delimiterOf(text), MAX_SHEET_ROWS + 1)
  if (rows.length > MAX_SHEET_ROWS) throw tooManyRows()
  // A stray quotation mark swallows the rows after it, so none of them can be trusted.
  if (brokenRow) {
    const message = `Row ${brokenRow} has a quotation mark out of place. Correct it and try again.`
    throw new SheetError("invalid", message)
  }
  return rows
}

/** The one that gives the best header. Counting them is misled by titles and commas in the text. */
function delimiterOf(text: string): string {
  return DELIMITERS.map((delimiter) => {
    const { score, cells } = findHeader(parse(text, delimiter, TOP_ROWS).rows)
    return { delimiter, score, width: cells.length }
  }).reduce((best, other) =>
    (other.score - best.score || other.width - best.width) > 0 ? other : best,
  ).delimiter
}

function parse(text: string, delimiter: string, maxRows: number) {
  const rows: Row[] = []
  let brokenRow: number | undefined
  let number = 0
  let cellCount = 0
  Papa.parse<string[]>(text, {
    delimiter,
    newline: "\n",
    // The fast mode splits the whole text before it gives the first row.
    fastMode: false,
    step({ data, errors }, parser) {
      number += 1
      cellCount += data.length
      if (cellCount > MAX_CELLS) throw tooManyCells()
      if (errors.length > 0) brokenRow ??= number
      const row = rowOf(number, data.map(unescapeFormula))
      if (row) rows.push(row)
      if (rows.length === maxRows) parser.abort()
    },
  })
  return { rows, brokenRow }
}
