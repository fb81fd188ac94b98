// The fields of an item that are free text.
import { MARKUP_TOOL } from "./bluebeam"
import { meaningOf } from "./headings"
import { readLocation } from "./locations"
import { cellsOf, type Table, type TableRow, textOf } from "./table"
import { isPlaceholder } from "./words"

const NOBODY = /^(unassigned|not assigned|unspecified|tb[acd])$/i

export function readTexts(table: Table, row: TableRow) {
  const titles = cellsOf(table, row, "description").filter(
    ({ heading, text }) =>
      table.isOurExport ||
      !(isPlaceholder(text) || (/^subject$/i.test(heading) && MARKUP_TOOL.test(text))),
  )
  const notes = cellsOf(table, row, "notes")
  // Where a list has both a title and a description, a row may fill in only the second.
  if (titles.length === 0 && notes[0] && meaningOf(notes[0].heading)?.field === "description") {
    titles.push(...notes.splice(0, 1))
  }
  return {
    reference: textOf(table, row, "reference") || null,
    description: titles.map(({ text }) => text).join(": "),
    location: readLocation(table, row),
    contractor: readContractor(table, row) || null,
    notes:
      notes
        .map(({ heading, text }) => (notes.length > 1 && heading ? `${heading}: ${text}` : text))
        .join("\n") || null,
  }
}

function readContractor(table: Table, row: TableRow): string {
  const text = textOf(table, row, "contractor")
  if (table.isOurExport) return text
  if (isPlaceholder(text) || NOBODY.test(text)) return ""

  // Procore names a company once for each of its assignees.
  const parts = text.replace(/\s+/g, " ").split(", ")
  const once = [...new Set(parts)]
  return (once.length <= parts.length / 2 ? once : parts).join(", ")
}
