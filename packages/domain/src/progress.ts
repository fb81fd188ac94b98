import type { Item } from "./records"
import { type Status, STATUSES } from "./vocabulary"

export type StatusCounts = Record<Status, number>

/** A bar fills from the left as work nears acceptance. */
export const DONE_FIRST: Status[] = ["accepted", "awaiting_review", "returned", "sent", "open"]

export interface Progress {
  total: number
  /** Everything that is not accepted yet. */
  outstanding: number
  /** Rounded down, so that 100 means done. */
  percent: number
}

export function countByStatus(items: Iterable<Pick<Item, "status" | "deletedAt">>): StatusCounts {
  const counts = { open: 0, sent: 0, awaiting_review: 0, returned: 0, accepted: 0 }
  for (const item of items) if (!item.deletedAt) counts[item.status] += 1
  return counts
}

export function progressOf(counts: StatusCounts): Progress {
  const total = STATUSES.reduce((sum, status) => sum + counts[status], 0)
  const percent = total === 0 ? 0 : Math.floor((counts.accepted * 100) / total)
  return { total, outstanding: total - counts.accepted, percent }
}

export function isOverdue(item: Pick<Item, "status" | "dueDate">, today: string): boolean {
  return item.dueDate !== null && item.dueDate < today && item.status !== "accepted"
}
