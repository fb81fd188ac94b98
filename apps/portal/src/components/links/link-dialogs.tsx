import { endpoints, type Link } from "@fixvouch/api"
import {
  countOf,
  extensionsOf,
  formatDay,
  formatInstant,
  itemsAwaiting,
  type LinkDays,
} from "@fixvouch/domain"
import { zodResolver } from "@hookform/resolvers/zod"
import { useState } from "react"
import { useController, useForm } from "react-hook-form"
import { FormDialog, FormInput, Pills } from "@/components/ui"
import { addLinkItems, changeLinkPin, extendLink } from "@/data/links"
import { useProject } from "@/hooks/use-project"
import { useSending } from "@/hooks/use-sending"
import { notify } from "@/lib/notices"
import { ItemChecklist } from "./item-checklist"

const itemsForm = endpoints.addLinkItems.input.pick({ itemIds: true })
const pinForm = endpoints.changeLinkPin.input.pick({ pin: true })

interface LinkDialogProps {
  link: Link
  onClose: () => void
}

export function AddItemsDialog({ link, onClose }: LinkDialogProps) {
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
      <ItemChecklist firstIds={firstIds} />
    </FormDialog>
  )
}

export function ExtendDialog({ link, onClose }: LinkDialogProps) {
  const [extensions] = useState(() => extensionsOf(link, new Date()))
  const form = useForm<{ days: LinkDays }>({ defaultValues: { days: extensions.at(-1)?.days } })
  const { value, onChange } = useController({ control: form.control, name: "days" }).field
  const choices = extensions.map(({ days, until }) => ({ value: days, label: formatDay(until) }))

  async function extend({ days }: { days: LinkDays }) {
    const { expiresAt } = await extendLink(link, days)
    notify(`The link now works until ${formatDay(expiresAt)}`)
    onClose()
  }

  return (
    <FormDialog
      title="Extend link"
      submitLabel="Extend"
      className="w-130"
      form={form}
      onSubmit={extend}
      onClose={onClose}
    >
      <p className="wrap-anywhere text-muted-foreground">
        The link for {link.contractorName} expires on {formatInstant(link.expiresAt)}.
      </p>
      <Pills label="Keep it working until" choices={choices} value={value} onChange={onChange} />
    </FormDialog>
  )
}

export function PinDialog({ link, onClose }: LinkDialogProps) {
  const form = useForm({ resolver: zodResolver(pinForm), defaultValues: { pin: null } })
  const removing = link.hasPin && !form.formState.isDirty

  async function save({ pin }: { pin: string | null }) {
    await changeLinkPin(link, pin)
    notify(pin ? "PIN changed" : "The link has no PIN")
    onClose()
  }

  return (
    <FormDialog
      title="Change PIN"
      submitLabel={removing ? "Remove PIN" : "Save PIN"}
      className="w-96"
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <FormInput
        name="pin"
        label="New PIN"
        inputMode="numeric"
        hint="4 to 6 digits. Every browser that has opened the link is asked for it again."
      />
    </FormDialog>
  )
}
