import type { Priority } from "@fixvouch/domain"
import { wordsOf } from "./words"

/** The first that fits wins, so a word counts before the number beside it, as in "1 - Low". */
const PRIORITY_WORDS: [Priority, RegExp][] = [
  ["low", /\b(not|non) (urgent|critical|important)\b/],
  ["critical", /\b(critical|urgent|emergency|immediate|blocker|severe|highest|very high|safety)\b/],
  ["high", /\b(high|major|important|serious)\b/],
  ["medium", /\b(medium|med|mid|normal|moderate|standard|routine)\b/],
  ["low", /\b(low|lowest|minor|cosmetic|trivial)\b/],
  ["critical", /^(p|priority) 0$/],
  ["high", /^((p|priority) )?[1ah]$/],
  ["medium", /^((p|priority) )?[2bm]$/],
  ["low", /^((p|priority) )?[3cl]$/],
]

export function readPriority(text: string): Priority | undefined {
  const words = wordsOf(text.toLowerCase())
  return PRIORITY_WORDS.find(([, pattern]) => pattern.test(words))?.[0]
}
