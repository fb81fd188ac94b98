// Which column becomes which field, judged by its heading, its values and its neighbours.
import type { ImportChoices, ImportField } from "@fixvouch/domain"
import { GROUP_COUNT, MARKUP_TOOL, TRADE } from "./bluebeam"
import { mayBeNumbered, meaningOf } from "./headings"
import { columnLetter, type Row } from "./sheet"
import { wordsOf } from "./words"

export interface Column {
  index: number
  letter: string
  heading: string
  /** Its first few different values. */
  values: string[]
  field: ImportField | null
  /** Of a field's columns, the one with the lowest rank is read first. */
  rank: number
}

const VALUES_LOOKED_AT = 30
const UNKNOWN = { field: null, rank: 1000 }

export const ITEM_NUMBER = /^#?([a-z]{1,4}[-.]?)?\d[\d.\-/]*[a-z]?$/i
const MEASURE = /^(ea|each|nr|no|item|count|pcs?|ls|l?m[23²³]?|[sl]f|(sq )?ft)\.?$/i
const DRAWING = /^(page label|plan|sheet|drawing)( name)?$/

/** The columns that hold a value, by rank. */
export function mapColumns(
  headings: string[],
  rows: Row[],
  corrections: ImportChoices["fields"] = {},
): Column[] {
  const width = rows.reduce((widest, row) => Math.max(widest, row.cells.length), 0)
  const columns = Array.from({ length: width }, (_, index) =>
    columnAt(index, headings[index] ?? "", rows),
  )
  const ranked = withDrawingAsLocation(withoutMeasuredArea(columns))
    .filter((column) => column.values.length > 0)
    .sort((a, b) => a.rank - b.rank)

  const chosen = { ...markupListFields(ranked), ...corrections }
  const taken = new Set(ranked.map(({ letter }) => chosen[letter]))
  return ranked.map((column) => {
    const choice = chosen[column.letter]
    if (choice !== undefined) return { ...column, field: choice }
    const field = taken.has(column.field) ? asFurtherColumn(column.field) : column.field
    taken.add(field)
    return { ...column, field }
  })
}

function columnAt(index: number, heading: string, rows: Row[]): Column {
  const found = new Set<string>()
  for (const { cells } of rows) {
    const cell = cells[index]
    if (cell && found.add(cell).size === VALUES_LOOKED_AT) break
  }
  const values = [...found]
  const column = {
    index,
    letter: columnLetter(index),
    heading,
    values,
    ...(meaningOf(heading) ?? UNKNOWN),
  }
  if (mayBeNumbered(heading) && areMostly(values, ITEM_NUMBER))
    return { ...column, field: "reference" }
  // Beside a quantity, Unit is no flat.
  if (wordsOf(heading) === "unit" && areMostly(values, MEASURE)) return { ...column, ...UNKNOWN }
  return column
}

function headed(columns: Column[], words: string): Column | undefined {
  return columns.find(({ heading }) => wordsOf(heading) === words)
}

/** In Bluebeam's list of markups, Area is a measurement. */
function withoutMeasuredArea(columns: Column[]): Column[] {
  const area = headed(columns, "page label") && headed(columns, "area")
  return columns.map((column) => (column === area ? { ...column, field: null } : column))
}

/**
 * Unless someone has filled it in, Bluebeam's Subject names the drawing tool, or a punch key's
 * trade. The defect is then in Comments.
 */
function markupListFields(columns: Column[]): ImportChoices["fields"] {
  const subject = headed(columns, "subject")
  const text =
    columns.find((column) => column.field === "description" && column !== subject) ??
    headed(columns, "comments")
  if (!subject || !text) return {}

  const subjects = subject.values.filter((value) => !GROUP_COUNT.test(value))
  if (subjects.some((value) => MARKUP_TOOL.test(value))) {
    return { [subject.letter]: "description", [text.letter]: "description" }
  }
  if (!areMostly(subjects, TRADE)) return {}
  const assigned = columns.some(({ field }) => field === "contractor")
  return { [subject.letter]: assigned ? "notes" : "contractor", [text.letter]: "description" }
}

/** In a list without locations, the drawing that an item is pinned on is the nearest thing. */
function withDrawingAsLocation(columns: Column[]): Column[] {
  if (columns.some(({ field }) => field === "location")) return columns
  return columns.map((column) =>
    DRAWING.test(wordsOf(column.heading)) ? { ...column, field: "location" } : column,
  )
}

/** A location, a status and notes take many columns. A second text is a note. */
function asFurtherColumn(field: ImportField | null): ImportField | null {
  if (field === "location" || field === "status" || field === "notes") return field
  return field === "description" ? "notes" : null
}

function areMostly(values: string[], pattern: RegExp): boolean {
  return values.filter((value) => pattern.test(value)).length > values.length / 2
}
