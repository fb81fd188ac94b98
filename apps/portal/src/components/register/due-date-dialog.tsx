import { countOf, type Item, type ItemInput, itemInput } from "@fixvouch/domain"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { FormDialog, FormInput } from "@/components/ui"
import { updateItems } from "@/data/items"
import { useProject } from "@/hooks/use-project"
import { notify } from "@/lib/notices"

const dueDateForm = itemInput.pick({ dueDate: true })

export function DueDateDialog({ items, onClose }: { items: Item[]; onClose: () => void }) {
  const { project } = useProject()
  const form = useForm({ resolver: zodResolver(dueDateForm), defaultValues: { dueDate: null } })
  const subject = countOf(items.length, "item")

  async function save(values: Pick<ItemInput, "dueDate">) {
    await updateItems(project.id, items, values)
    notify(`Updated ${subject}`)
    onClose()
  }

  return (
    <FormDialog
      title={`Reschedule ${subject}`}
      submitLabel="Save"
      className="w-96"
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <FormInput
        name="dueDate"
        label="Due date"
        type="date"
        hint="Leave it empty for no due date."
      />
    </FormDialog>
  )
}
