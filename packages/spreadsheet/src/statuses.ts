import { DATE_ORDERS, type SheetItem } from "@fixvouch/domain"
import { readDay } from "./dates"
import type { Cell, Table } from "./table"
import { isPlaceholder, wordsOf } from "./words"

type ImportedStatus = SheetItem["status"]

/** `done` is the contractor's word for it, which some lists follow with a check. */
type Stage = ImportedStatus | "done"

/** The first that fits wins: "Closed, not a defect" is closed, and "Work not accepted" is open. */
const STAGE_WORDS: [Stage, RegExp][] = [
  ["accepted", /^closed\b/],
  ["open", /\b(not|open|reopened|ready|awaiting|waiting|pending|to be|part|partly|partial(ly)?)\b/],
  ["accepted", /\b(closed|accepted|verified|approved|signed off|passed)\b/],
  ["done", /\b(completed?|done|fixed|resolved|rectified|corrected|repaired|finished)\b/],
  ["open", /\b(new|draft|initiated|raised|issued|sent|assigned|scheduled|started|active|to ?do)\b/],
  ["open", /\b(progress|wip|ongoing|outstanding|incomplete|unresolved|overdue|required|hold)\b/],
  ["open", /\b(review|submitted|answered|returned|rejected|failed|disputed?|blocked|deferred)\b/],
  ["open", /^(p|priority) \d$/],
]

const TICK = /^(y|yes|true|x|1|[✓✔☑✅]\uFE0F?)$/iu
const NO_TICK = /^(n|no|false|0|☐)$/i

/** Undefined for a word that says neither. */
export function readStatus(cell: Cell, { header }: Table): ImportedStatus | undefined {
  const stage = stageOf(cell)
  if (stage !== "done") return stage
  // Fieldwire's tasks are completed by the contractor, and closed only once they are verified.
  return header.cells.some((heading) => /^verified\b/i.test(heading)) ? "open" : "accepted"
}

function stageOf({ heading, text }: Cell): Stage | undefined {
  if (isPlaceholder(text) || NO_TICK.test(text)) return "open"
  // A tick or a date says what its heading says, such as "Done" or "Date closed".
  const ticked = TICK.test(text) || DATE_ORDERS.some((order) => readDay(text, order))
  // Bluebeam writes "Accepted set by Ana on 3/1/2027".
  const words = wordsOf(ticked ? heading : text).replace(/ set by .*/, "")
  return STAGE_WORDS.find(([, pattern]) => pattern.test(words))?.[0]
}
