import { DATE_ORDERS, type SheetItem } from "@fixvouch/domain"
import { readDay } from "./dates"
import type { Row } from "./sheet"
import { type Cell, cellsOf, type Table, textUnder } from "./table"
import { saysNo, wordsOf } from "./words"

type ImportedStatus = SheetItem["status"]

/** `done` is the contractor's word for it, which some lists follow with a check. */
type Stage = ImportedStatus | "done"

const CHECKED = "closed( out)?|accepted|verified|approved|signed off|passed"
const DONE = "completed?|done|fixed|resolved|rectified|corrected|repaired|finished"
const CLOSING_WORD = new RegExp(`\\b(${CHECKED}|${DONE})\\b`)
const LEAD = `((${CHECKED}|${DONE}|and|work|item|fully|100|architect|client|owner) )*`
const WHEN = "( on .+|( \\d+){2,})?"

/**
 * The first that fits wins. A defect that is closed by mistake is never fixed, so only a label that
 * says nothing else closes it: "Almost done" and "Approved for repair" don't.
 */
const STAGE_WORDS: [Stage | undefined, RegExp][] = [
  ["open", /\b(re ?)?open(ed)?\b/],
  ["accepted", /^closed\b(?! (pending|awaiting|subject|if|when|once)\b)/],
  ["open", /\b(not|ready|awaiting|waiting|pending|to be|part|partly|partial(ly)?)\b/],
  ["accepted", new RegExp(`^${LEAD}(${CHECKED})( by .+|${WHEN})$`)],
  ["done", new RegExp(`^${LEAD}(${DONE})${WHEN}$`)],
  [undefined, CLOSING_WORD],
  ["open", /\b(new|draft|initiated|raised|issued|sent|assigned|scheduled|started|active|to ?do)\b/],
  ["open", /\b(progress|wip|ongoing|outstanding|incomplete|unresolved|overdue|required|hold)\b/],
  ["open", /\b(review|submitted|answered|returned|rejected|failed|disputed?|blocked|deferred)\b/],
  ["open", /^(p|priority) \d$/],
]

const TICK = /^(y|yes|true|x|1|100 ?%?|[✓✔☑✅]\uFE0F?)$/iu
const PART_DONE = /^(\d\d? ?%|0[.,]\d+)$/
/** Bluebeam writes "Accepted set by Ana on 3/1/2027", with a line for each status so far. */
const SET_BY = / set by .*/

/** From the best status column that the row fills in. Undefined for a word that says neither. */
export function readStatus(table: Table, row: Row): ImportedStatus | undefined {
  const [{ heading, text } = { heading: "", text: "" }] = cellsOf(table, row, "status")
  // Fieldwire's tasks are completed by the contractor, and closed only once they are verified.
  const verified = textUnder(table, row, /^verified\b/i)
  const unverified = verified !== undefined && stageOf({ heading: "", text: verified }) === "open"
  const whenDone = unverified ? "open" : "accepted"

  const lines = SET_BY.test(text) ? text.split("\n") : [text]
  const stages = lines.map((line) => stageOf({ heading, text: line }))
  const statuses = stages.map((stage) => (stage === "done" ? whenDone : stage))
  return new Set(statuses).size === 1 ? statuses[0] : undefined
}

function stageOf({ heading, text }: Cell): Stage | undefined {
  if (saysNo(text) || PART_DONE.test(text)) return "open"
  if (text.includes("?")) return undefined
  const ticked = TICK.test(text) || DATE_ORDERS.some((order) => readDay(text, order))
  const words = ticked ? labelIn(heading) : wordsOf(text.replace(SET_BY, ""))
  return STAGE_WORDS.find(([, pattern]) => pattern.test(words))?.[0]
}

/** What a tick or a date says under a heading such as "Done? (Y/N)" or "Date closed". */
function labelIn(heading: string): string {
  return wordsOf(heading.replace(/\(.*/s, ""))
    .replace(/^date | (date|on|at|y n)$/g, "")
    .replace("sign off", "signed off")
}
