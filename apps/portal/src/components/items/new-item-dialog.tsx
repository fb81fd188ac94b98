import { countByStatus, EMPTY_ITEM, itemInput, progressOf } from "@fixvouch/domain"
import { zodResolver } from "@hookform/resolvers/zod"
import { useState } from "react"
import { useForm, useWatch } from "react-hook-form"
import { v4 as uuid } from "uuid"
import type { z } from "zod"
import { FormPhotos, photosForm } from "@/components/photos/form-photos"
import { CheckboxRow, FormDialog } from "@/components/ui"
import { createItem } from "@/data/items"
import { useProject } from "@/hooks/use-project"
import { notify } from "@/lib/notices"
import { limitReached } from "@/lib/plan"
import { ItemFields } from "./item-fields"

const newItemForm = itemInput.extend(photosForm.shape)
type NewItemForm = z.infer<typeof newItemForm>

const BLANK: NewItemForm = { ...EMPTY_ITEM, photos: [] }

export function NewItemDialog({ onClose }: { onClose: () => void }) {
  const { records, usage } = useProject()
  // Chosen beforehand, so that trying again after a lost answer makes no second item.
  const [id, setId] = useState(() => uuid())
  const [another, setAnother] = useState(false)
  const form = useForm({ resolver: zodResolver(newItemForm), defaultValues: BLANK })
  const photoCount = useWatch({ control: form.control, name: "photos" }).length
  const itemCount = progressOf(countByStatus(records.items)).total

  async function create({ photos, ...input }: NewItemForm) {
    await createItem(records, id, input, photos)
    notify("Item added")
    if (!another) return onClose()

    const { location, contractorId, dueDate } = input
    setId(uuid())
    form.setFocus("description")
    form.reset({ ...BLANK, location, contractorId, dueDate }, { keepFieldsRef: true })
  }

  return (
    <FormDialog
      title="New item"
      submitLabel="Add item"
      className="w-140"
      limit={
        limitReached("items", itemCount, usage) ?? limitReached("photos", 0, usage, photoCount)
      }
      aside={
        <CheckboxRow checked={another} onChange={() => setAnother(!another)}>
          Add another
        </CheckboxRow>
      }
      form={form}
      onSubmit={create}
      onClose={onClose}
    >
      <ItemFields />
      <FormPhotos label="Before photos" />
    </FormDialog>
  )
}
