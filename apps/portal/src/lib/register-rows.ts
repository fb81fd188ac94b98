import {
  compareNaturally,
  type Contractor,
  type Grouping,
  groupsOf,
  type Item,
  type ItemGroup,
  PRIORITIES,
  STATUSES,
} from "@fixvouch/domain"
import type { SortKey } from "./register-view"

export type RegisterRow = Item | ItemGroup<Item>

/** Items without a value come last in both directions, and ties go by number. */
export function sortItems(
  items: Item[],
  key: SortKey,
  descending: boolean,
  contractors: Contractor[],
): Item[] {
  const names = new Map<string | null, string>(contractors.map(({ id, name }) => [id, name]))

  function valueOf(item: Item): string | null {
    if (key === "contractor") return names.get(item.contractorId) ?? null
    if (key === "priority") return String(PRIORITIES.indexOf(item.priority))
    if (key === "status") return String(STATUSES.indexOf(item.status))
    return key === "number" ? String(item.number) : item[key]
  }

  function compare(a: string | null, b: string | null): number {
    if (a === null || b === null) return Number(a === null) - Number(b === null)
    return descending ? compareNaturally(b, a) : compareNaturally(a, b)
  }

  return items
    .map((item) => ({ item, value: valueOf(item) }))
    .sort((a, b) => compare(a.value, b.value) || a.item.number - b.item.number)
    .map(({ item }) => item)
}

/** The items, each group of them after its heading. */
export function rowsOf(
  items: Item[],
  grouping: Grouping,
  contractors: Contractor[],
): RegisterRow[] {
  return (
    groupsOf(items, contractors, grouping)?.flatMap((group) => [group, ...group.items]) ?? items
  )
}

export function isItem(row: RegisterRow): row is Item {
  return "id" in row
}
