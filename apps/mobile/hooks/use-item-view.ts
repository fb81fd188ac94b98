import { filterItems, type Grouping, groupsOf, type ItemFilter } from "@fixvouch/domain"
import { useDeferredValue, useMemo, useState } from "react"
import { itemRows } from "@/lib/overview-rows"
import type { OpenProject } from "./use-project"
import { useToday } from "./use-today"

export type ItemView = ReturnType<typeof useItemView>

/** A project's items as the user has searched, filtered and grouped them, newest first. */
export function useItemView({ items, contractors }: OpenProject) {
  const today = useToday()
  const [filter, setFilter] = useState<ItemFilter>({})
  const [grouping, setGrouping] = useState<Grouping>("none")

  // Among thousands of items, a keystroke repeats only the last two steps, and shows before them.
  const settledFilter = useDeferredValue(filter)
  const sorted = useMemo(() => [...items].sort((a, b) => b.number - a.number), [items])
  const groups = useMemo(
    () => groupsOf(sorted, contractors, grouping),
    [sorted, contractors, grouping],
  )
  const shown = useMemo(
    () => filterItems(sorted, settledFilter, today),
    [sorted, settledFilter, today],
  )
  const rows = useMemo(() => itemRows(shown, groups), [shown, groups])

  return {
    today,
    shown,
    rows,
    grouping,
    setGrouping,
    filter,
    isFiltered: Object.values(settledFilter)
      .flat()
      .some((part) => part === null || Boolean(part)),
    changeFilter: (change: ItemFilter) => setFilter((current) => ({ ...current, ...change })),
    clearFilter: () => setFilter({}),
  }
}
