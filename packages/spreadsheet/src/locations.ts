import type { Row } from "./sheet"
import type { Cell, Table } from "./table"
import { isPlaceholder, wordsOf } from "./words"

const KIND_OF_PLACE = /^(building|block|plot|floor|level|zone|unit|flat|room)(?=( no| number)?$)/

/** "Block A > Level 2 > Flat 21", from a row's location cells. */
export function readLocation(cells: Cell[]): string {
  const places = cells
    .flatMap((cell) => (cells.length > 1 ? named(cell) : cell.text).split(/-?>/))
    .map((place) => place.trim())
    .filter((place) => !isPlaceholder(place))
  // Some exports give the whole path in one column and its last place again in another.
  const path = places.filter((place, index) => place !== places[index - 1] || /^\d+$/.test(place))
  return path.join(" > ") || "Unspecified"
}

/** Away from its heading, "2 > 14" says nothing, and "Level 2 > Room 14" does. */
function named({ heading, text }: Cell): string {
  if (!/^(-?\d[\d.]*|[A-Z])$/.test(text)) return text
  const kind = KIND_OF_PLACE.exec(wordsOf(heading))?.[0]
  return kind ? `${kind.charAt(0).toUpperCase()}${kind.slice(1)} ${text}` : text
}

/** A row that leaves its outer places blank gets them from the row above. The others are kept. */
export function withRepeatedLocations({ rows, columns }: Table): Row[] {
  const places = columns.filter(({ field }) => field === "location")
  let above: string[] = []
  return rows.map((row) => {
    const cells = [...row.cells]
    for (const { index } of places) {
      if (cells[index]) break
      cells[index] = above[index] ?? ""
    }
    above = cells
    return places.some(({ index }) => cells[index] && !row.cells[index]) ? { ...row, cells } : row
  })
}
