import { meaningOf } from "./headings"
import { type Row, TOP_ROWS } from "./sheet"

const NO_HEADER: Row = { number: 0, cells: [] }

// A title block can name a location, a contractor and a date, but only the table has a description.
const DESCRIPTION_BONUS = 3

/** The row that names the most fields. Where none stands out, the first of the fullest rows. */
export function findHeader(rows: Row[]): Row {
  const top = rows.slice(0, TOP_ROWS)
  const best = firstWithMost(top, scoreOf)
  if (scoreOf(best) <= 1) return firstWithMost(top, (row) => row.cells.filter(Boolean).length)

  // Where a later table has gained a column, the list starts at the first one all the same.
  const { number } = top.find(repeatsOf(best)) ?? best
  return number < best.number ? { ...best, number } : headerAt(rows, number)
}

export function headerAt(rows: Row[], number: number): Row {
  const [first, second] = [number, number + 1].map((n) => rows.find((row) => row.number === n))
  if (!first) return { ...NO_HEADER, number }
  return second && isSecondLine(first, second) ? joinLines(first, second) : first
}

/** How much a row looks like the head of a punch list. */
export function scoreOf(row: Row): number {
  const fields = fieldsOf(row)
  return fields.size + (fields.has("description") ? DESCRIPTION_BONUS : 0)
}

export function namesDescription(header: Row): boolean {
  return fieldsOf(header).has("description")
}

/** A sheet of instructions can have a description and notes too. */
export function headsPunchList(header: Row): boolean {
  const fields = fieldsOf(header)
  return fields.has("description") && (fields.has("location") || fields.size > 2)
}

/** A test for the same header on a later page, or over a further table. */
export function repeatsOf(header: Row): (row: Row) => boolean {
  const textsOf = ({ cells }: Row) =>
    new Set(cells.filter(Boolean).map((cell) => cell.toLowerCase()))
  const headings = [...textsOf(header)]
  return (row) => {
    const texts = textsOf(row)
    const shared = headings.filter((heading) => texts.has(heading)).length
    return shared > Math.max(headings.length, texts.size) / 2
  }
}

/** Each column that both headers name means the same in both. */
export function haveSameColumns(one: Row, other: Row): boolean {
  return one.cells.every((heading, index) => {
    const rival = other.cells[index]
    return !heading || !rival || meaningOf(heading)?.field === meaningOf(rival)?.field
  })
}

/** It divides a heading that spans several columns, and leaves the description's alone. */
function isSecondLine(first: Row, { cells }: Row): boolean {
  const description = first.cells.findIndex((cell) => meaningOf(cell)?.field === "description")
  return (
    description >= 0 &&
    !cells[description] &&
    cells.some((cell, index) => cell && !first.cells[index] && cells[index - 1]) &&
    cells.some(meaningOf) &&
    !cells.some((cell) => /\d/.test(cell))
  )
}

/** "No." under "Room" is "Room No.", and "Level" under "Location" is just "Level". */
function joinLines(first: Row, second: Row): Row {
  let group = ""
  const length = Math.max(first.cells.length, second.cells.length)
  const cells = Array.from({ length }, (_, index) => {
    const [upper = "", lower = ""] = [first.cells[index], second.cells[index]]
    group = upper || group
    if (!lower) return upper
    return meaningOf(`${group} ${lower}`) ? `${group} ${lower}` : lower
  })
  return { number: second.number, cells }
}

function fieldsOf({ cells }: Row) {
  return new Set(cells.filter(Boolean).flatMap((cell) => meaningOf(cell)?.field ?? []))
}

function firstWithMost(rows: Row[], measure: (row: Row) => number): Row {
  const measures = rows.map(measure)
  return rows[measures.indexOf(Math.max(...measures))] ?? NO_HEADER
}
