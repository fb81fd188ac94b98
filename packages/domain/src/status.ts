import type { Item } from "./records"
import type { Status } from "./vocabulary"

/** The one table of an item's life. Nothing else sets a status. */
const TRANSITIONS = {
  send: { open: "sent", returned: "sent", sent: "sent" },
  submit: { sent: "awaiting_review", returned: "awaiting_review" },
  accept: { awaiting_review: "accepted" },
  return: { awaiting_review: "returned" },
  /** Its link was revoked or expired, or it got another contractor. */
  withdraw: { sent: "open" },
  edit: { returned: "open" },
  close: { open: "accepted", sent: "accepted", returned: "accepted" },
  reopen: { accepted: "open" },
} satisfies Record<string, Partial<Record<Status, Status>>>

export type Transition = keyof typeof TRANSITIONS

/** The status that follows, or undefined where the table has no such step. */
export function nextStatus(status: Status, transition: Transition): Status | undefined {
  const row: Partial<Record<Status, Status>> = TRANSITIONS[transition]
  return row[status]
}

export function allows(item: Pick<Item, "status" | "deletedAt">, transition: Transition): boolean {
  return item.deletedAt === null && nextStatus(item.status, transition) !== undefined
}

/**
 * The item after a step, or the same item where the table has no such step. The reason for a
 * return stays with the item until the work is submitted again or accepted.
 */
export function advance<T extends Pick<Item, "status" | "returnReason">>(
  item: T,
  transition: Transition,
): T {
  const status = nextStatus(item.status, transition)
  if (!status) return item
  const answered = status === "awaiting_review" || status === "accepted"
  return { ...item, status, returnReason: answered ? null : item.returnReason }
}
