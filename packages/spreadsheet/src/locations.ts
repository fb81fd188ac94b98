import { type Cell, cellsOf, mayBeHeading, type Table, type TableRow } from "./table"
import { isPlaceholder, wordsOf } from "./words"

const KIND_OF_PLACE =
  /^(building|block|tower|plot|lot|house|wing|core|floor|level|zone|area|unit|flat|apartment|apt|suite|room)(?=( no| number)?$)/
const BARE = /^(-?\d[\d.]*|[A-Z])$/

/** "Block A > Level 2 > Flat 21", from a row's location cells. */
export function readLocation(table: Table, row: TableRow): string {
  const cells = cellsOf(table, row, "location")
  if (table.isOurExport && cells.length === 1 && cells[0]) return cells[0].text

  const paths = cells.map((cell) => placesIn(cells.length > 1 ? named(cell) : cell.text))
  // Some exports give the whole path, and a part of it again in a column before or after.
  const once = paths
    .filter((path, index) => !isPartOf(path, paths.slice(index + 1).flat()))
    .filter((path, index, rest) => !isPartOf(path, rest.slice(0, index).flat()))
  return once.flat().join(" > ") || row.section || "Unspecified"
}

function placesIn(text: string): string[] {
  return text
    .split(/-?>/)
    .map((place) => place.trim())
    .filter((place) => !isPlaceholder(place))
}

function isPartOf(path: string[], places: string[]): boolean {
  const known = new Set(places)
  return path.every((place) => known.has(place) && !BARE.test(place))
}

/** Away from its heading, "2 > 14" says nothing, and "Level 2 > Room 14" does. */
function named({ heading, text }: Cell): string {
  const kind = BARE.test(text) && KIND_OF_PLACE.exec(wordsOf(heading))?.[0]
  return kind ? `${kind.charAt(0).toUpperCase()}${kind.slice(1)} ${text}` : text
}

/** For a list that names each room once. A row that gets no location from above stays the same. */
export function withRepeatedLocations(table: Table): TableRow[] {
  const places = table.columns.filter(({ field }) => field === "location")
  if (places.length === 0) return withSections(table)

  let above: string[] = []
  return table.rows.map((row) => {
    const cells = [...row.cells]
    // Only the outer places, so that no room is carried into another level.
    for (const { index } of places) {
      if (cells[index]) break
      cells[index] = above[index] ?? ""
    }
    above = cells
    return places.some(({ index }) => cells[index] && !row.cells[index]) ? { ...row, cells } : row
  })
}

function withSections(table: Table): TableRow[] {
  let section: string | undefined
  return table.rows.map((row) => {
    if (!mayBeHeading(table, row)) return section ? { ...row, section } : row
    section = row.cells.find(Boolean)
    return { ...row, isHeading: true }
  })
}
