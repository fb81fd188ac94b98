// A project's unsent work as the Sync screen tells it: by what holds it up, then by item.
import type { Problem } from "@fixvouch/api"
import { countOf, groupBy, type Item, type Project } from "@fixvouch/domain"
import type { ProjectLists } from "@/store/project-rows"
import type { Unsent } from "@/store/unsent"

/** Those that need the user come first. */
const CAUSES = ["limit", "deleted", "role", "invalid", "fileGone", "failed", "waiting"] as const
export type Cause = (typeof CAUSES)[number]

/** An item with its photos, a contractor, or the project's own details. */
export interface UnsentWork {
  id: string
  title: string
  /** Such as "New item, 2 photos". */
  detail: string
  item?: Item
  recordIds: string[]
}

export interface Holdup {
  key: string
  cause: Cause
  problem?: Problem
  work: UnsentWork[]
}

type Records = ProjectLists & { project: Project }

export function holdupsOf(records: Records): Holdup[] {
  return CAUSES.flatMap((cause) => {
    const held = records.unsent.filter((unsent) => causeOf(unsent) === cause)
    return [...groupBy(held, ({ problem }) => `${cause} ${problem?.message}`)].map(
      ([key, same]) => ({ key, cause, problem: same[0]?.problem, work: workOf(records, same) }),
    )
  })
}

function causeOf({ state, problem }: Unsent): Cause {
  if (problem?.code === "file_missing") return "fileGone"
  if (problem?.code === "plan_limit") return "limit"
  if (problem?.code === "forbidden") return "role"
  if (problem?.code === "deleted") return "deleted"
  return state === "refused" ? "invalid" : state
}

export function workOf(records: Records, unsent: Unsent[]): UnsentWork[] {
  const items = new Map(records.items.map((item) => [item.id, item]))

  return [...groupBy(unsent, ({ id, itemId }) => itemId ?? id)]
    .map(([id, parts]) => {
      const item = items.get(id)
      const other =
        records.contractors.find((contractor) => contractor.id === id) ?? records.project
      const itself = parts.find(({ type }) => type !== "photo")
      const photos = parts.length - (itself ? 1 : 0)
      const details = [
        itself && changeTo(item ?? other, itself.type),
        photos > 0 && countOf(photos, "photo"),
      ]
      return {
        id,
        item,
        title: item ? `#${item.number} ${item.description}` : other.name,
        detail: details.filter(Boolean).join(", "),
        recordIds: parts.map((part) => part.id),
      }
    })
    .sort((a, b) => (a.item?.number ?? 0) - (b.item?.number ?? 0))
}

function changeTo({ version }: { version: number }, type: Unsent["type"]): string {
  return version === 0 ? `New ${type}` : `Changes to the ${type}`
}
