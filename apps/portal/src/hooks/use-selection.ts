import type { Item } from "@fixvouch/domain"
import { useState } from "react"

export type Selection = ReturnType<typeof useSelection>

/** Only the items in sight count as selected, so no change reaches one that a filter hides. */
export function useSelection(items: Item[]) {
  const [ids, setIds] = useState<ReadonlySet<string>>(new Set())
  const [anchorId, setAnchorId] = useState<string>()
  const selected = items.filter(({ id }) => ids.has(id))
  const clear = () => setIds(new Set())

  /** With `range`, all the items since the one ticked last follow. */
  function toggle(item: Item, range: boolean) {
    const to = items.indexOf(item)
    const from = range ? items.findIndex(({ id }) => id === anchorId) : -1
    const changed = from < 0 ? [item] : items.slice(Math.min(from, to), Math.max(from, to) + 1)
    const next = new Set(ids)
    for (const { id } of changed) {
      if (ids.has(item.id)) next.delete(id)
      else next.add(id)
    }
    setIds(next)
    setAnchorId(item.id)
  }

  const isAll = selected.length === items.length
  const toggleAll = () => (isAll ? clear() : setIds(new Set(items.map(({ id }) => id))))

  return { ids, selected, isAll, toggle, toggleAll, clear }
}
