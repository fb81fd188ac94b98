import { countOf, type Item } from "@fixvouch/domain"
import { useForm } from "react-hook-form"
import { FormPhotos, type PhotosForm } from "@/components/photos/form-photos"
import { FormDialog } from "@/components/ui"
import { closeItems } from "@/data/items"
import { useProject } from "@/hooks/use-project"
import { notify } from "@/lib/notices"

export function CloseDialog({ items, onClose }: { items: Item[]; onClose: () => void }) {
  const { project } = useProject()
  const form = useForm<PhotosForm>({ defaultValues: { photos: [] } })
  const only = items.length === 1 ? items[0] : undefined
  const subject = only ? `item #${only.number}` : countOf(items.length, "item")

  async function close({ photos }: PhotosForm) {
    await closeItems(project.id, items, photos)
    notify(`Closed ${subject}`)
    onClose()
  }

  return (
    <FormDialog
      title={`Close ${subject}?`}
      submitLabel="Close on site"
      form={form}
      onSubmit={close}
      onClose={onClose}
    >
      <p className="text-muted-foreground">
        For work that has been checked in person. It counts as accepted, under your name, and can be
        reopened.
      </p>
      {only && <FormPhotos label="Completion photos (optional)" />}
    </FormDialog>
  )
}
