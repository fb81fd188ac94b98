// What the server has said about the link.
import type { Problem, Visit, VisitItem } from "@fixvouch/api"
import { countByStatus, nextStatus } from "@fixvouch/domain"
import { signal } from "@preact/signals"

export const visit = signal<Visit | null>(null)

/** Why the list cannot be shown: the link wants its PIN, is locked, or has ended. */
export const barrier = signal<Problem | null>(null)

/** Why the last request failed, for as long as it waits to be tried again. */
export const trouble = signal<Problem | null>(null)

export function isToDo(item: VisitItem): boolean {
  return nextStatus(item.status, "submit") !== undefined
}

/** Shows the whole list. An unchanged item keeps its object, so its row is not drawn again. */
export function showItems(opened: Visit, fresh: VisitItem[]): void {
  const shown = new Map(visit.value?.items.map((item) => [item.id, item]))
  const items = fresh.map((item) => {
    const old = shown.get(item.id)
    return old === item || (old && JSON.stringify(old) === JSON.stringify(item)) ? old : item
  })
  const counts = countByStatus(items.map(({ status }) => ({ status, deletedAt: null })))
  visit.value = { ...opened, items, counts, more: false }
}

export function showItem(changed: VisitItem): void {
  if (!visit.value) return
  const items = visit.value.items.map((item) => (item.id === changed.id ? changed : item))
  showItems(visit.value, items)
}
