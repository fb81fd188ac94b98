// What the register shows is kept in its address, so a view can be bookmarked or sent on.
import { GROUPINGS, type Grouping, type ItemFilter, PRIORITIES, STATUSES } from "@fixvouch/domain"

const SORT_KEYS = [
  "number",
  "description",
  "location",
  "contractor",
  "priority",
  "dueDate",
  "status",
] as const
export type SortKey = (typeof SORT_KEYS)[number]

const UNASSIGNED = "none"

export interface RegisterView {
  filter: ItemFilter
  sort: SortKey
  descending: boolean
  grouping: Grouping
  /** The item that is open in the panel. */
  itemId?: string
}

/** Whatever the address gets wrong is left out. */
export function readView(params: URLSearchParams): RegisterView {
  const chosen = <T extends string>(name: string, choices: readonly T[]) =>
    choices.filter((choice) => params.getAll(name).includes(choice))

  return {
    filter: {
      search: params.get("q") ?? undefined,
      statuses: chosen("status", STATUSES),
      priorities: chosen("priority", PRIORITIES),
      contractorIds: params.getAll("contractor").map((id) => (id === UNASSIGNED ? null : id)),
      place: params.get("place") ?? undefined,
      overdue: params.has("overdue"),
      deleted: params.has("deleted"),
    },
    sort: chosen("sort", SORT_KEYS)[0] ?? "number",
    descending: params.get("order") === "desc",
    grouping: chosen("group", GROUPINGS)[0] ?? "none",
    itemId: params.get("item") ?? undefined,
  }
}

export function writeView({ filter = {}, ...view }: Partial<RegisterView>): URLSearchParams {
  const parts = {
    q: filter.search,
    status: filter.statuses,
    priority: filter.priorities,
    contractor: filter.contractorIds?.map((id) => id ?? UNASSIGNED),
    place: filter.place,
    overdue: filter.overdue && "yes",
    deleted: filter.deleted && "yes",
    sort: view.sort !== "number" && view.sort,
    order: view.descending && "desc",
    group: view.grouping !== "none" && view.grouping,
    item: view.itemId,
  }
  const params = new URLSearchParams()
  for (const [name, values] of Object.entries(parts)) {
    for (const value of [values].flat()) if (value) params.append(name, value)
  }
  return params
}

export function isFiltered(filter: ItemFilter): boolean {
  return writeView({ filter }).toString() !== ""
}

export function registerPath(projectId: string, view: Partial<RegisterView>): string {
  return `/projects/${projectId}/register?${writeView(view).toString()}`
}
