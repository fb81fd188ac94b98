import { meaningOf } from "./headings"
import { type Row, TOP_ROWS } from "./sheet"

export interface Header extends Row {
  /** How much the row looks like the head of a punch list. */
  score: number
}

const NO_HEADER: Header = { number: 0, cells: [], score: 0 }

// A title block can name a location, a contractor and a date, but only the table has a description.
const DESCRIPTION_BONUS = 3

/** The score of a header with a description and two other fields. */
export const CONVINCING_SCORE = DESCRIPTION_BONUS + 3

/** The row that names the most fields. Where none stands out, the first of the fullest rows. */
export function findHeader(rows: Row[]): Header {
  const candidates = rows.slice(0, TOP_ROWS).map(scored)
  const best = firstWithMost(candidates, (row) => row.score)
  if (best.score > 1) return best
  return firstWithMost(candidates, (row) => row.cells.filter(Boolean).length)
}

export function headerAt(rows: Row[], number: number): Header {
  const row = rows.find((candidate) => candidate.number === number)
  return row ? scored(row) : { ...NO_HEADER, number }
}

function scored(row: Row): Header {
  const fields = new Set(row.cells.filter(Boolean).flatMap((cell) => meaningOf(cell)?.field ?? []))
  return { ...row, score: fields.size + (fields.has("description") ? DESCRIPTION_BONUS : 0) }
}

function firstWithMost(rows: Header[], measure: (row: Header) => number): Header {
  return rows.reduce((best, row) => (measure(row) > measure(best) ? row : best), NO_HEADER)
}
