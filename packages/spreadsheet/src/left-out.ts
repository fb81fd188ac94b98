import { IMPORT_FIELD_LABELS, MAX_LENGTH, type SheetItem } from "@fixvouch/domain"
import { GROUP_COUNT } from "./bluebeam"
import { type Table, type TableRow, textUnder } from "./table"
import { saysNo } from "./words"

const TEXT_LIMITS = [
  ["reference", MAX_LENGTH.reference],
  ["description", MAX_LENGTH.description],
  ["location", MAX_LENGTH.location],
  ["contractor", MAX_LENGTH.contractorName],
  ["notes", MAX_LENGTH.notes],
] as const

const TOTAL = /^(grand |sub-?)?totals?( (items|snags|defects))?[:\s\d]*$/i

/** Why a row cannot become this item, if it cannot. */
export function whyLeftOut(table: Table, row: TableRow, item: SheetItem): string | undefined {
  const reason = whyMisplaced(table, row) ?? whyNoItem(table, row)
  if (reason) return reason
  if (!item.description) return "It has no description."

  const [field, max] = TEXT_LIMITS.find(([name, most]) => (item[name] ?? "").length > most) ?? []
  return field && `${IMPORT_FIELD_LABELS[field]} can have at most ${max} characters.`
}

function whyMisplaced({ header }: Table, row: TableRow): string | undefined {
  if (row.otherHeader) {
    return `It stands under the header in row ${row.otherHeader}, whose columns differ.`
  }
  if (header.cells.length > 0 && row.cells.findLastIndex(Boolean) >= header.cells.length) {
    return "It has more cells than the header, so its values may be in the wrong columns."
  }
  return undefined
}

function whyNoItem(table: Table, row: TableRow): string | undefined {
  const first = row.cells.find(Boolean) ?? ""
  // Each of Bluebeam's markups is on a page. The line that counts a group of them is not.
  const page = textUnder(table, row, /^page label$/i)

  if (row.isHeading) return "It is a heading, not an item."
  if (TOTAL.test(first) || (page === "" && GROUP_COUNT.test(first))) {
    return "It is a total, not an item."
  }
  if (page !== undefined && textUnder(table, row, /^parent$/i)) {
    return "It is a reply to another markup, or a part of one."
  }
  if (!saysNo(textUnder(table, row, /^deleted( at| on|\?)?$/i) ?? "")) {
    return "It is marked as deleted."
  }
  return undefined
}
