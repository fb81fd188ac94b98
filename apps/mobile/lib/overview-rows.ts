import {
  countByStatus,
  type Item,
  type ItemGroup,
  type Progress,
  progressOf,
} from "@fixvouch/domain"
import type { Draft } from "@/store/rows"
import type { Unsent } from "@/store/unsent"

export interface GroupRow {
  type: "group"
  key: string
  title: string
  /** Of the whole group, whatever the filter hides. */
  progress: Progress
  shownItems: Item[]
}

export type OverviewRow =
  | GroupRow
  | { type: "item"; key: string; item: Item }
  | { type: "draft"; key: string; draft: Draft }

/** The shown items, each group under its heading. A group with nothing to show is left out. */
export function itemRows(shown: Item[], groups: ItemGroup<Item>[] | null): OverviewRow[] {
  if (!groups) return shown.map((item) => ({ type: "item", key: item.id, item }))

  const isShown = new Set(shown)
  return groups.flatMap(({ key, title, items }) => {
    const shownItems = items.filter((item) => isShown.has(item))
    if (shownItems.length === 0) return []
    const progress = progressOf(countByStatus(items))
    return [
      { type: "group", key: `group ${key}`, title, progress, shownItems },
      ...itemRows(shownItems, null),
    ]
  })
}

export function draftRows(drafts: Draft[]): OverviewRow[] {
  return [...drafts]
    .sort((a, b) => Date.parse(b.createdAt) - Date.parse(a.createdAt))
    .map((draft) => ({ type: "draft", key: `draft ${draft.id}`, draft }))
}

const MILDEST_FIRST = ["waiting", "failed", "refused"] as const

/** For each item that the server lacks a part of, the worst state among the item and its photos. */
export function unsentByItem(unsent: Unsent[]): Map<string | null, Unsent["state"]> {
  const ordered = MILDEST_FIRST.flatMap((state) => unsent.filter((part) => part.state === state))
  return new Map(ordered.map(({ itemId, state }) => [itemId, state]))
}
