// Choosing items for a link, and what is said about links, on the phone and in the portal alike.
import { addHours } from "date-fns"
import { formatDay } from "./days"
import { LINK_DAYS, type LinkDays, type LinkState } from "./links"
import { photosByItem } from "./photos"
import type { Item, Photo } from "./records"
import { allows } from "./status"
import { countOf, type Tone } from "./vocabulary"

/** What the sender of a link chooses. */
export interface LinkChoices {
  contractorId: string
  itemIds: string[]
  days: LinkDays
  pin: string | null
}

export const DEFAULT_LINK_DAYS: LinkDays = 7

export const LINK_STATE_TONES: Record<LinkState, Tone> = {
  active: "success",
  locked: "warning",
  expired: "neutral",
  revoked: "neutral",
}

/** Open and returned items. One that is already out on a link is only ever ticked by hand. */
export function awaitsSending(item: Item): boolean {
  return allows(item, "send") && item.status !== "sent"
}

/** What choosing a contractor ticks. */
export function itemsAwaiting(contractorId: string, items: Item[]): Item[] {
  return items.filter((item) => item.contractorId === contractorId && awaitsSending(item))
}

/** The items with a photo or a markup whose file has not reached the server. */
export function itemsWithStuckPhotos(items: Item[], photos: Photo[]): Item[] {
  const stuck = photos.filter((photo) => !photo.remoteKey || photo.markup?.remoteKey === null)
  const stuckByItem = photosByItem(stuck, "before")
  return items.filter((item) => stuckByItem.has(item.id))
}

const MOST_NAMED = 5
const LONGEST_NAME = 60

export function stuckPhotosQuestion(items: Item[]) {
  const lines = items.slice(0, MOST_NAMED).map(({ number, description }) => {
    const letters = Array.from(description.replace(/\s+/g, " "))
    const ending = letters.length > LONGEST_NAME ? "…" : ""
    return `#${number} ${letters.slice(0, LONGEST_NAME).join("")}${ending}`
  })
  if (items.length > MOST_NAMED) lines.push(`and ${items.length - MOST_NAMED} more`)
  return {
    title: "Not every photo is uploaded",
    message: `${lines.join("\n")}\n\nA photo is still on the phone that took it, perhaps a colleague's. The contractor sees a placeholder until it arrives.`,
    confirmLabel: "Send anyway",
  }
}

/** Asked before items are taken from another contractor or link. The server words the message. */
export const MOVE_QUESTION = { title: "Move these items?", confirmLabel: "Move and send" }

/** In hours, so that time zones and their clock changes play no part. */
export function expiryAfter(now: Date, days: LinkDays): Date {
  return addHours(now, days * 24)
}

/** The choices that would make a link last longer than it does. */
export function extensionsOf(link: { expiresAt: string }, now: Date) {
  return LINK_DAYS.map((days) => ({ days, until: expiryAfter(now, days).toISOString() })).filter(
    ({ until }) => until > link.expiresAt,
  )
}

interface SharedLink {
  link: { itemCount: number; expiresAt: string; hasPin: boolean }
  url: string
}

/**
 * The address comes last, where chat apps make it a link. The PIN travels another way. `returned`
 * is how many items a review has just sent back.
 */
export function shareText(projectName: string, { link, url }: SharedLink, returned = 0): string {
  const sentences = [
    returned > 0
      ? `${projectName}: ${countOf(returned, "item")} returned to you, with the reason.`
      : `${projectName}: ${countOf(link.itemCount, "item")} for you.`,
    `Open the link to see the work and send your photos by ${formatDay(link.expiresAt)}.`,
  ]
  if (link.hasPin) sentences.push("I'll give you the PIN separately.")
  return `${sentences.join(" ")}\n${url}`
}

export function revokeWarning(contractorName: string): string {
  return `${contractorName} can no longer open it. Items that are not submitted go back to open, and submitted work stays.`
}
