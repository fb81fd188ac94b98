import { countOf, type Item, type ItemValues } from "@fixvouch/domain"
import { useMutation } from "@tanstack/react-query"
import { updateItems } from "@/data/items"
import { notify } from "@/lib/notices"
import { useProject } from "./use-project"

interface Action {
  items: Item[]
  values: ItemValues
  /** "Deleted", for the notice. */
  done: string
  undo?: () => void
}

/** Changes to one item or many that take a single click. */
export function useItemActions() {
  const { project } = useProject()
  const { mutate, isPending } = useMutation({
    mutationFn: ({ items, values }: Action) => updateItems(project.id, items, values),
    onSuccess: (_, { items, done, undo }) =>
      notify(`${done} ${countOf(items.length, "item")}`, undo),
  })

  const restore = (items: Item[]) =>
    mutate({ items, values: { deletedAt: null }, done: "Restored" })

  return {
    busy: isPending,
    restore,
    update: (items: Item[], values: ItemValues) => mutate({ items, values, done: "Updated" }),
    reopen: (items: Item[]) => mutate({ items, values: { closed: false }, done: "Reopened" }),
    remove(items: Item[]) {
      const values = { deletedAt: new Date().toISOString() }
      mutate({ items, values, done: "Deleted", undo: () => restore(items) })
    },
  }
}
