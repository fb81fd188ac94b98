// Which column becomes which field, judged by its heading, its values and its neighbours.
import type { ImportChoices, ImportField } from "@fixvouch/domain"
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
const MARKUP_TOOL =
  /^(arrow|callout|cloud\+?|ellipse|highlight|line|note|pen|poly(gon|line)|rectangle|stamp|text( box)?)$/i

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
  return withDrawingAsLocation(asMarkupList(columns))
    .filter((column) => column.values.length > 0)
    .sort((a, b) => a.rank - b.rank)
    .map((column, _, ranked) => {
      const corrected = corrections[column.letter]
      return { ...column, field: corrected === undefined ? fieldAmong(ranked, column) : corrected }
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

/**
 * In Bluebeam's list of markups, Area is a measurement. Unless someone has filled it in, Subject
 * only names the drawing tool, and the defect is in Comments.
 */
function asMarkupList(columns: Column[]): Column[] {
  const headed = (words: string) => columns.find(({ heading }) => wordsOf(heading) === words)
  const subject = headed("subject")
  const namesTools = subject && areMostly(subject.values, MARKUP_TOOL)
  const comments = namesTools ? headed("comments") : undefined
  const area = headed("page label") && headed("area")
  return columns.map((column) => {
    if (column === comments) return { ...column, field: "description" }
    if (column === area || (comments && column === subject)) return { ...column, field: null }
    return column
  })
}

/** In a list without locations, the drawing that an item is pinned on is the nearest thing. */
function withDrawingAsLocation(columns: Column[]): Column[] {
  if (columns.some(({ field }) => field === "location")) return columns
  return columns.map((column) =>
    DRAWING.test(wordsOf(column.heading)) ? { ...column, field: "location" } : column,
  )
}

/** A location and notes take many columns. Other fields take their best; a second text is a note. */
function fieldAmong(ranked: Column[], column: Column): ImportField | null {
  const { field } = column
  if (field === "location" || field === "notes") return field
  if (ranked.find((other) => other.field === field) === column) return field
  return field === "description" ? "notes" : null
}

function areMostly(values: string[], pattern: RegExp): boolean {
  return values.filter((value) => pattern.test(value)).length > values.length / 2
}
