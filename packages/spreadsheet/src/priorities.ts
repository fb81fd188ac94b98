import type { Priority } from "@fixvouch/domain"
import type { Row } from "./sheet"
import { type Table, textOf } from "./table"
import { wordsOf } from "./words"

const PRIORITY_WORDS: [Priority, RegExp][] = [
  ["critical", /\b(critical|urgent|emergency|immediate|blocker|severe|highest|very high|safety)\b/],
  ["high", /\b(high|major|important|serious)\b/],
  ["medium", /\b(medium|med|mid|normal|moderate|standard|routine)\b/],
  ["low", /\b(low|lowest|minor|cosmetic|trivial|no[tn]? (urgent|critical|important|safety))\b/],
  ["critical", /^(p|priority) 0$/],
  ["high", /^((p|priority) )?[1ah]$/],
  ["medium", /^((p|priority) )?[2bm]$/],
  ["low", /^((p|priority) )?[3cl]$/],
]

/** Undefined for a blank, or for a word that is none of ours. */
export function readPriority(table: Table, row: Row): Priority | undefined {
  // An open Fieldwire task has its priority for a status.
  const status = textOf(table, row, "status")
  const text = textOf(table, row, "priority") || (/priority/i.test(status) ? status : "")
  const words = wordsOf(text.toLowerCase())
  if (words === "c" && usesInitials(table)) return "critical"

  // The first word counts, as in "Low, unless it is a safety risk".
  const [first] = PRIORITY_WORDS.filter(([, pattern]) => pattern.test(words)).sort(
    ([, a], [, b]) => words.search(a) - words.search(b),
  )
  return first?.[0]
}

/** C is the lowest of A, B and C, but the highest of C, H, M and L. */
function usesInitials({ columns }: Table): boolean {
  const { values = [] } = columns.find(({ field }) => field === "priority") ?? {}
  return values.some((value) => /^[hml]$/i.test(value))
}
