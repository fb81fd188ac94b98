// The reader fills in every gap before a sheet's furthest cell. One stray value in the far corner
// of a tiny workbook would become billions of cells, so the addresses are looked at first.
import { columnIndex, MAX_CELLS, MAX_SHEET_ROWS, tooManyCells, tooManyRows } from "../sheet"

const ROW_OR_CELL = /<(?:[^\s<>:]+:)?(?:row|c)\s[^<]*/g
const ADDRESS = /\br=["']([A-Z]*)([^"']*)/

export function checkExtent(parts: Buffer[]): void {
  const cells = parts.reduce((sum, part) => sum + cellsIn(part.toString("latin1")), 0)
  if (Number.isNaN(cells) || cells > MAX_CELLS) throw tooManyCells()
}

function cellsIn(xml: string): number {
  const filledRows = new Set<number>()
  let lastRow = 0
  let width = 0
  for (const [tag] of xml.matchAll(ROW_OR_CELL)) {
    const [, letters, digits = ""] = ADDRESS.exec(tag) ?? []
    lastRow = Math.max(lastRow, Number(digits))
    if (!letters || tag.trimEnd().endsWith("/>")) continue
    width = Math.max(width, columnIndex(letters) + 1)
    if (filledRows.add(Number(digits)).size > MAX_SHEET_ROWS) throw tooManyRows()
  }
  return Math.max(lastRow, Math.max(0, ...filledRows) * width)
}
