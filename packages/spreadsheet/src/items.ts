// A table's rows as items, with every row that could not be taken as it stands.
import {
  type DateOrder,
  IMPORT_FIELD_LABELS,
  MAX_LENGTH,
  type RowProblem,
  type SheetItem,
} from "@fixvouch/domain"
import { readDay } from "./dates"
import { isExportHeader } from "./export"
import { meaningOf } from "./headings"
import { readLocation } from "./locations"
import { readPriority } from "./priorities"
import type { Row } from "./sheet"
import { readStatus } from "./statuses"
import { cellsOf, type Table, textOf } from "./table"
import { excerpt, isPlaceholder, textKey } from "./words"

const TEXT_LIMITS = [
  ["reference", MAX_LENGTH.reference],
  ["description", MAX_LENGTH.description],
  ["location", MAX_LENGTH.location],
  ["contractor", MAX_LENGTH.contractorName],
  ["notes", MAX_LENGTH.notes],
] as const

const NOBODY = /^(unassigned|not assigned|tb[acd])$/i

export function readItems(table: Table, order: DateOrder) {
  const items: SheetItem[] = []
  const problems: RowProblem[] = []
  for (const row of table.rows) {
    const { doubts, ...values } = readValues(table, row, order)
    const item = { row: row.number, ...readTexts(table, row), ...values }
    const fault = faultOf(table, row, item)
    if (!fault) items.push(item)
    const message = fault ?? doubts.join(" ")
    if (message) problems.push({ row: row.number, message, leftOut: Boolean(fault) })
  }
  return { items: withOneSpelling(items), problems }
}

/** "Décor Frères" and "decor freres" are one contractor, named as the file first has it. */
function withOneSpelling(items: SheetItem[]): SheetItem[] {
  const spellings = new Map<string, string | null>()
  return items.map((item) => {
    const key = textKey(item.contractor ?? "")
    const contractor = spellings.get(key) ?? item.contractor
    spellings.set(key, contractor)
    return { ...item, contractor }
  })
}

function readTexts(table: Table, row: Row) {
  const titles = cellsOf(table, row, "description")
  const notes = cellsOf(table, row, "notes")
  // Where a list has both a title and a description, a row may fill in only the second.
  if (titles.length === 0 && notes[0] && meaningOf(notes[0].heading)?.field === "description") {
    titles.push(...notes.splice(0, 1))
  }
  const contractor = textOf(table, row, "contractor")
  // In an export of ours, every text is as its author typed it, even "TBC".
  const exact = isExportHeader(table.header.cells)
  const nobody = !exact && (isPlaceholder(contractor) || NOBODY.test(contractor))
  const places = cellsOf(table, row, "location")
  return {
    reference: textOf(table, row, "reference") || null,
    description: titles.map(({ text }) => text).join(": "),
    location: (exact && places.length === 1 && places[0]?.text) || readLocation(places),
    contractor: nobody ? null : contractor || null,
    notes:
      notes
        .map(({ heading, text }) => (notes.length > 1 && heading ? `${heading}: ${text}` : text))
        .join("\n") || null,
  }
}

/** `doubts` names each value that could not be read, and says what the item gets instead. */
function readValues(table: Table, row: Row, order: DateOrder) {
  const doubts: string[] = []
  function read<T>(text: string, value: T | undefined, doubt: string): T | undefined {
    if (value === undefined && !isPlaceholder(text)) doubts.push(`“${excerpt(text)}” ${doubt}`)
    return value
  }

  const urgency = textOf(table, row, "priority")
  const due = textOf(table, row, "dueDate")
  const [state = { heading: "", text: "" }] = cellsOf(table, row, "status")
  const priority = read(
    urgency,
    // An open Fieldwire task has its priority for a status.
    readPriority(urgency || (/priority/i.test(state.text) ? state.text : "")),
    "is not a known priority, so the item comes in as Medium.",
  )
  const dueDate = read(due, readDay(due, order), "is not a date, so the item has no due date.")
  const status = read(
    state.text,
    readStatus(state, table),
    "is not a known status, so the item comes in as Open.",
  )
  return {
    priority: priority ?? "medium",
    dueDate: dueDate ?? null,
    status: status ?? "open",
    doubts,
  }
}

/** Why a row has to be left out. */
function faultOf({ header }: Table, row: Row, item: SheetItem): string | undefined {
  if (header.cells.length > 0 && row.cells.findLastIndex(Boolean) >= header.cells.length) {
    return "It has more cells than the header, so its values may be in the wrong columns."
  }
  if (!item.description) return "It has no description."
  if (
    /^(grand |sub-?)?totals?( (items|snags|defects))?[:\s\d]*$/i.test(row.cells.find(Boolean) ?? "")
  ) {
    return "It is a total, not an item."
  }
  for (const [field, max] of TEXT_LIMITS) {
    if ((item[field]?.length ?? 0) > max) {
      return `${IMPORT_FIELD_LABELS[field]} can have at most ${max} characters.`
    }
  }
  return undefined
}
