import { groupBy } from "./group-by"
import { locationKey } from "./locations"
import type { Contractor, Item } from "./records"
import { compareNaturally } from "./text"
import { NO_CONTRACTOR } from "./vocabulary"

export const GROUPINGS = ["none", "location", "contractor"] as const
export type Grouping = (typeof GROUPINGS)[number]

/** Items keep their order within a group. */
export interface ItemGroup<T> {
  key: string
  title: string
  items: T[]
}

export function groupByLocation<T extends Pick<Item, "location">>(items: T[]): ItemGroup<T>[] {
  const locations = new Set(items.map((item) => item.location))
  const keys = new Map([...locations].map((location) => [location, locationKey(location)]))
  return [...groupBy(items, (item) => keys.get(item.location) ?? "")]
    .map(([key, group]) => ({ key, title: group[0]?.location ?? "", items: group }))
    .sort((a, b) => compareNaturally(a.key, b.key))
}

/** By name, with the unassigned items last, under an empty key. */
export function groupByContractor<T extends Pick<Item, "contractorId">>(
  items: T[],
  contractors: Pick<Contractor, "id" | "name">[],
): ItemGroup<T>[] {
  const names = new Map(contractors.map(({ id, name }) => [id, name]))
  return [...groupBy(items, (item) => item.contractorId ?? "")]
    .map(([key, group]) => ({ key, title: names.get(key) ?? NO_CONTRACTOR, items: group }))
    .sort((a, b) => Number(!a.key) - Number(!b.key) || compareNaturally(a.title, b.title))
}

/** Null without a grouping. */
export function groupsOf(items: Item[], contractors: Contractor[], grouping: Grouping) {
  if (grouping === "none") return null
  return grouping === "location" ? groupByLocation(items) : groupByContractor(items, contractors)
}
