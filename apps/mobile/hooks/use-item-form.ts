import { EMPTY_ITEM, itemInput, type ItemInput } from "@fixvouch/domain"
import { useMutation } from "@tanstack/react-query"
import { useState } from "react"
import type { CaptureParams } from "@/navigation/routes"
import { editItems, finishDraft, saveDraft } from "@/store/item-actions"
import type { OpenProject } from "./use-project"

type Typed = Partial<ItemInput>

export type ItemForm = ReturnType<typeof useItemForm>

/**
 * The editor's fields, each saved as it changes: to the item, or to its draft while it is new.
 * A field that she has not touched follows the stored record, so a colleague's edit to it stands.
 */
export function useItemForm(project: OpenProject, { itemId, carried }: CaptureParams) {
  const item = project.items.find(({ id }) => id === itemId)
  const draft = project.drafts.find(({ id }) => id === itemId)
  const stored: ItemInput = item ?? draft ?? { ...EMPTY_ITEM, ...carried }

  const [opened] = useState(stored)
  const [typed, setTyped] = useState<Typed>({})
  const [checked, setChecked] = useState(false)
  const [failure, setFailure] = useState<Error | null>(null)
  const values = { ...stored, ...typed }
  const issues = itemInput.safeParse(values).error?.issues ?? []

  const write = (fields: Typed) =>
    item
      ? editItems(project, [itemId], validOrAsOpened(fields, opened))
      : saveDraft(project, itemId, { ...stored, ...fields })
  const outcome = {
    onSuccess: () => setFailure(null),
    onError: (error: Error) => setFailure(error),
  }

  const keep = useMutation({ mutationFn: write, ...outcome })
  const finish = useMutation({
    async mutationFn() {
      await write(typed)
      if (!item) await finishDraft(project, itemId)
    },
    ...outcome,
  })

  function change(fields: Typed) {
    const next = { ...typed, ...fields }
    setTyped(next)
    keep.mutate(next)
  }

  function errorOf(field: keyof ItemInput): string | undefined {
    if (!checked && !(field in typed)) return undefined
    return issues.find(({ path }) => path[0] === field)?.message
  }

  /** Shows every error, and returns the name of the first field that has one. */
  function check() {
    setChecked(true)
    return issues[0]?.path[0]
  }

  const unsaved = failure !== null || (item !== undefined && issues.length > 0)
  return { item, draft, values, typed, failure, unsaved, finish, change, errorOf, check }
}

/** Clearing a description letter by letter must not leave its first letter saved. */
function validOrAsOpened(typed: Typed, opened: ItemInput): Typed {
  const fields = itemInput.keyof().options.filter((field) => field in typed)
  return Object.fromEntries(
    fields.map((field) => {
      const parsed = itemInput.shape[field].safeParse(typed[field])
      return [field, parsed.success ? parsed.data : opened[field]]
    }),
  )
}
