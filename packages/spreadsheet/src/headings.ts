// What a column's heading means, in the words of Procore, Fieldwire, Bluebeam, PlanGrid and
// hand-made lists.
import type { ImportField } from "@fixvouch/domain"
import { wordsOf } from "./words"

const DEFECT = "(defect|snag|issue|deficiency|problem|fault|observation|finding|task|punch)s?"
const ITEM = `(${DEFECT}( list)?( items?)?|items?|punchlist( item)?|snagging item)`
const NUMBER = "(no|nr|num|number|id|ref|reference)"
const NAMED = `( (${NUMBER}|name))?`
const FIRM = "(contractor|sub ?contractor|sub|subbie|company|vendor|supplier|organi[sz]ation)"
const NEEDED = "(required|needed|to be (done|taken|completed))"
const PLANNED = "(target|planned|required|expected|agreed|scheduled|estimated|est)"

/** Within a field, the best heading comes first. For a location, the outermost place does. */
const HEADINGS: [ImportField, string][] = [
  ["reference", `((${ITEM}|s|sl|sr|serial|line) )?(no|nr|num|number)|s n`],
  ["reference", `(${ITEM} )?(id|ref|reference)( ${NUMBER})?`],

  ["description", `(${ITEM} )?(title|subject|summary)|${ITEM} name`],
  ["description", `${DEFECT}( list)?( items?| found| noted| identified)?`],
  ["description", `((${ITEM}|work|short|brief) )?(description|desc)|(description|details) of .+`],
  ["description", `(${ITEM} )?details?|${ITEM}|name|work item|to do`],
  ["description", `((corrective|remedial|required) )?(action|work|repair)s?( ${NEEDED})?`],

  ["location", `(building|bldg|block|tower|plot|lot|house)${NAMED}`],
  ["location", `(wing|core)${NAMED}`],
  ["location", `(floor|level|floor level|storey|story)${NAMED}`],
  ["location", `(zone|unit|flat|apartment|apt|suite)${NAMED}`],
  ["location", `(${ITEM} )?(location|area)s?( path| name)?|where|place`],
  ["location", "(location )?(tier|level|location) \\d+"],
  ["location", `(room|rm|space)${NAMED}|sub ?(location|area)`],
  ["location", "location (details?|description)|(exact|specific) location"],

  [
    "contractor",
    `((assignee|assigned|assigned to|responsible|trade) )?${FIRM}( name| responsible)?`,
  ],
  ["contractor", "assignees?( name)?|assigned( to)?|responsib(le|ility)( party| person)?"],
  ["contractor", "(person|party) responsible|action by|by whom|who"],
  ["contractor", "(responsible )?trades?( responsible)?"],
  ["contractor", "discipline|ball in court|owner"],

  ["priority", `(${ITEM} )?(priority|severity|urgency|importance|criticality)( level| rating)?`],

  ["dueDate", "due( date| by| on| at)?|date due|duedate|deadline( date)?"],
  ["dueDate", `${PLANNED} ((completion|finish|fix|close ?out)( date)?|date)|target`],
  ["dueDate", `date ${NEEDED}|(${NEEDED}|complete|fix|rectify|resolve|need) by( date)?|by when`],
  ["dueDate", "(end|finish) date"],

  ["status", `((${ITEM}|current|workflow) )?(status|state)|open closed`],
  ["status", "(date )?(closed( out)?|verified|accepted|signed off|sign off)( date| on| at)?"],
  ["status", "(date )?(completed?|done|fixed|resolved|rectified)( date| on| at)?"],

  ["notes", "(\\w+ (s )?)?(notes?|comments?|remarks?)( \\d+)?|message( \\d+)?|instructions"],
]

const MEANINGS = HEADINGS.map(([field, pattern], rank) => ({
  field,
  rank,
  pattern: new RegExp(`^(${pattern})$`),
}))

interface Meaning {
  field: ImportField
  /** Lower is better. */
  rank: number
}

/** "Room / area" means what its first known part does, and "Due (dd/mm)" what "Due" does. */
export function meaningOf(heading: string): Meaning | undefined {
  const plain = heading.slice(0, 200).replace(/\(.*?\)|\[.*?\]/gs, "")
  for (const part of new Set([heading, plain, ...plain.split(/[/&\n]| (?:or|and|-) /i)])) {
    const words = wordsOf(part)
    const meaning = MEANINGS.find(({ pattern }) => pattern.test(words))
    if (!meaning) continue
    // Tier 1 comes before Tier 2, wherever the two stand.
    const tier = Number(/\d+$/.exec(words)?.[0] ?? 0)
    return { field: meaning.field, rank: meaning.rank + tier / 1000 }
  }
  return undefined
}

/** A heading such as "Item" or "Snag", which stands over numbers as often as over text. */
export function mayBeNumbered(heading: string): boolean {
  return new RegExp(`^${ITEM}$`).test(wordsOf(heading))
}
