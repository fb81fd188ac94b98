import type { Item } from "@fixvouch/domain"
import { useState } from "react"
import { haptics } from "@/lib/haptics"
import { useBackButton } from "./use-back-button"

export type ItemSelection = ReturnType<typeof useItemSelection>

/** Only shown items count as selected, so no action reaches one that a filter has hidden. */
export function useItemSelection(shown: Item[]) {
  const [ids, setIds] = useState<ReadonlySet<string> | null>(null)
  const has = (item: Item) => ids?.has(item.id) ?? false
  const end = () => setIds(null)
  useBackButton(ids ? end : undefined)

  /** Selects them all, or none of them if all are selected. */
  function toggle(items: Item[]) {
    const next = new Set(ids)
    const wereSelected = items.every(has)
    for (const { id } of items) {
      if (wereSelected) next.delete(id)
      else next.add(id)
    }
    setIds(next)
    haptics.select()
  }

  return {
    active: ids !== null,
    items: shown.filter(has),
    has,
    toggle,
    begin: () => setIds(new Set()),
    end,
  }
}
