import { filterItems } from "@fixvouch/domain"
import { useMemo } from "react"
import { useSearchParams } from "react-router"
import { isItem, rowsOf, sortItems } from "@/lib/register-rows"
import { readView, type RegisterView, writeView } from "@/lib/register-view"
import { useProject } from "./use-project"
import { useToday } from "./use-today"

/** The view in the address, and the rows that it shows. */
export function useRegister() {
  const { items: all, contractors } = useProject().records
  const today = useToday()
  const [params, setParams] = useSearchParams()
  const view = useMemo(() => readView(params), [params])
  const { filter, sort, descending, grouping } = view

  // Sorted first, so that a keystroke in the search has only to filter.
  const sorted = useMemo(
    () => sortItems(all, sort, descending, contractors),
    [all, sort, descending, contractors],
  )
  const rows = useMemo(
    () => rowsOf(filterItems(sorted, filter, today), grouping, contractors),
    [sorted, filter, today, grouping, contractors],
  )
  const items = useMemo(() => rows.filter(isItem), [rows])

  function changeView(change: Partial<RegisterView>) {
    // Only opening the panel is a step in the history, so Back closes it.
    const replace = Boolean(view.itemId) || !change.itemId
    setParams(writeView({ ...view, ...change }), { replace, flushSync: true })
  }

  return { view, changeView, rows, items }
}
