// A link's items as the contractor sees them.
import { groupByLocation, type ItemGroup } from "./groups"
import { MAX_SUBMISSION_PHOTOS } from "./input-limits"
import type { Item } from "./records"

/** An open item is on no link. */
export const WORK_STATUSES = ["sent", "returned", "awaiting_review", "accepted"] as const

export const TOO_MANY_PHOTOS_MESSAGE = `An item can have at most ${MAX_SUBMISSION_PHOTOS} photos.`
export const PHOTO_MISSING_MESSAGE = "A photo is missing. Check the photos and submit again."

export interface WorkSection<T> {
  status: (typeof WORK_STATUSES)[number]
  groups: ItemGroup<T>[]
}

/** By status, then by location, then by number. */
export function workSections<T extends Pick<Item, "status" | "location" | "number">>(
  items: T[],
): WorkSection<T>[] {
  const byNumber = [...items].sort((a, b) => a.number - b.number)
  return WORK_STATUSES.map((status) => ({
    status,
    groups: groupByLocation(byNumber.filter((item) => item.status === status)),
  })).filter((section) => section.groups.length > 0)
}

/** The items in the order of their sections. */
export function inWorkOrder<T extends Pick<Item, "status" | "location" | "number">>(items: T[]) {
  return workSections(items).flatMap(({ groups }) => groups.flatMap((group) => group.items))
}
