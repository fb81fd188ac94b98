import { MAX_LINK_ITEMS } from "./input-limits"

export const LINK_FULL_MESSAGE = `A link can hold at most ${MAX_LINK_ITEMS} items.`

export const LINK_DAYS = [1, 7, 14, 30] as const
export type LinkDays = (typeof LINK_DAYS)[number]

export const LINK_STATES = ["active", "locked", "expired", "revoked"] as const
export type LinkState = (typeof LINK_STATES)[number]

export const LINK_STATE_LABELS: Record<LinkState, string> = {
  active: "Active",
  locked: "PIN locked",
  expired: "Expired",
  revoked: "Revoked",
}

interface LinkTimes {
  expiresAt: string
  revokedAt: string | null
  lockedUntil: string | null
}

export function linkState(link: LinkTimes, now: string): LinkState {
  if (link.revokedAt) return "revoked"
  if (link.expiresAt <= now) return "expired"
  return link.lockedUntil && link.lockedUntil > now ? "locked" : "active"
}

/** A locked link is still live: its items stay on it, and it counts against the plan. */
export function isLive(state: LinkState): boolean {
  return state === "active" || state === "locked"
}
