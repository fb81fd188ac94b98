import { type Item, type ItemInput, itemInput } from "@fixvouch/domain"
import { zodResolver } from "@hookform/resolvers/zod"
import { useState } from "react"
import { useForm } from "react-hook-form"
import { useBeforeUnload, useBlocker } from "react-router"
import {
  Button,
  ConfirmDialog,
  DISCARD_QUESTION,
  Form,
  FormError,
  SubmitButton,
} from "@/components/ui"
import { updateItems } from "@/data/items"
import { changedFields } from "@/lib/changed-fields"
import { notify } from "@/lib/notices"
import { readView } from "@/lib/register-view"
import { ItemFacts } from "./item-facts"
import { ItemFields } from "./item-fields"

/** Each save or discard ends a draft, and the next starts from the server's copy. */
export function ItemForm({ item }: { item: Item }) {
  const [draft, setDraft] = useState(0)
  return <ItemDraft key={draft} item={item} onEnd={() => setDraft(draft + 1)} />
}

/** A colleague's edit arrives in the fields that the user has not touched. */
function ItemDraft({ item, onEnd }: { item: Item; onEnd: () => void }) {
  const { description, location, priority, contractorId, dueDate, notes } = item
  const saved = { description, location, priority, contractorId, dueDate, notes }
  const form = useForm({
    resolver: zodResolver(itemInput),
    values: saved,
    resetOptions: { keepDirtyValues: true },
  })
  const { dirtyFields } = form.formState
  const unsaved = Object.keys(dirtyFields).length > 0

  async function save(input: ItemInput) {
    const changed = changedFields(input, dirtyFields)
    const values = item.deletedAt ? { ...changed, deletedAt: null } : changed
    await updateItems(item.projectId, [item], values)
    notify(`Saved item #${item.number}`)
    onEnd()
  }

  // Text that was typed before a colleague deleted the item stays in sight.
  if (item.deletedAt && !unsaved) return <ItemFacts item={item} />
  return (
    <Form form={form} onSubmit={save} className="flex flex-col gap-4">
      <ItemFields />
      {unsaved && (
        <div className="absolute inset-x-0 bottom-0 z-10 flex flex-wrap items-center gap-2 border-t bg-card px-5 py-3">
          <FormError />
          <p className="flex-1 text-muted-foreground">Unsaved changes</p>
          <Button onClick={onEnd}>Discard</Button>
          <SubmitButton>{item.deletedAt ? "Restore and save" : "Save"}</SubmitButton>
          <LeaveGuard itemId={item.id} />
        </div>
      )}
    </Form>
  )
}

function LeaveGuard({ itemId }: { itemId: string }) {
  useBeforeUnload((event) => event.preventDefault())
  const blocker = useBlocker(
    ({ currentLocation, nextLocation: { pathname, search } }) =>
      pathname !== currentLocation.pathname ||
      readView(new URLSearchParams(search)).itemId !== itemId,
  )
  if (blocker.state !== "blocked") return null
  return (
    <ConfirmDialog
      {...DISCARD_QUESTION}
      onAnswer={(discard) => (discard ? blocker.proceed() : blocker.reset())}
    />
  )
}
