import { endpoints, type Link } from "@fixvouch/api"
import { countOf, itemsAwaiting } from "@fixvouch/domain"
import { zodResolver } from "@hookform/resolvers/zod"
import { useState } from "react"
import { useForm } from "react-hook-form"
import { FormDialog } from "@/components/ui"
import { addLinkItems } from "@/data/links"
import { useProject } from "@/hooks/use-project"
import { useSending } from "@/hooks/use-sending"
import { notify } from "@/lib/notices"
import { ItemChecklist } from "./item-checklist"

const itemsForm = endpoints.addLinkItems.input.pick({ itemIds: true })

export function AddItemsDialog({ link, onClose }: { link: Link; onClose: () => void }) {
  const { items } = useProject().records
  const askAndSend = useSending()
  const [firstIds] = useState(() => itemsAwaiting(link.contractorId, items).map(({ id }) => id))
  const form = useForm({ resolver: zodResolver(itemsForm), defaultValues: { itemIds: firstIds } })

  async function add({ itemIds }: { itemIds: string[] }) {
    if (!(await askAndSend(itemIds, (confirmed) => addLinkItems(link, itemIds, confirmed)))) return
    notify(`Added ${countOf(itemIds.length, "item")} to the link`)
    onClose()
  }

  return (
    <FormDialog
      title={`Add items for ${link.contractorName}`}
      submitLabel="Add to link"
      className="w-160"
      form={form}
      onSubmit={add}
      onClose={onClose}
    >
      <ItemChecklist firstIds={firstIds} contractorId={link.contractorId} />
    </FormDialog>
  )
}
