// The overview's bars. Each carries the filter that finds its items in the register.
import {
  filterItems,
  foldText,
  groupBy,
  groupByContractor,
  groupByLocation,
  isOverdue,
  type Item,
  type ItemFilter,
  placesOf,
  type ProjectRecords,
  STATUSES,
} from "@fixvouch/domain"

export const OUTSTANDING: ItemFilter = {
  statuses: STATUSES.filter((status) => status !== "accepted"),
}

export interface Workload {
  title: string
  filter: ItemFilter
  outstanding: number
  overdue: number
}

function workloadOf(title: string, filter: ItemFilter, items: Item[], today: string): Workload {
  const overdue = items.filter((item) => isOverdue(item, today)).length
  return { title, filter, outstanding: items.length, overdue }
}

function mostFirst(a: Workload, b: Workload): number {
  return b.outstanding - a.outstanding
}

export function workloadByContractor(
  { items, contractors }: Pick<ProjectRecords, "items" | "contractors">,
  today: string,
): Workload[] {
  return groupByContractor(filterItems(items, OUTSTANDING, today), contractors)
    .map(({ key, title, items: own }) =>
      workloadOf(title, { contractorIds: [key || null] }, own, today),
    )
    .sort(mostFirst)
}

/** By outermost place or, where all the work is inside one building, by the places within it. */
export function workloadByLocation(items: Item[], today: string): Workload[] {
  const locations = groupByLocation(filterItems(items, OUTSTANDING, today)).map((group) => ({
    ...group,
    paths: placesOf([group.title]).map(({ path }) => path),
  }))
  const placesAt = (level: number) =>
    groupBy(locations, ({ paths }) => foldText(paths[level] ?? ""))

  let depth = 0
  while (placesAt(depth).size === 1 && locations.every(({ paths }) => paths[depth + 1])) depth += 1

  return [...placesAt(depth).values()]
    .map((inside) => {
      const place = inside[0]?.paths[depth] ?? inside[0]?.title ?? ""
      return workloadOf(
        place,
        { place },
        inside.flatMap((group) => group.items),
        today,
      )
    })
    .sort(mostFirst)
}
