import type { Link } from "@fixvouch/api"
import { pinInput } from "@fixvouch/domain"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { z } from "zod"
import { FormDialog, FormInput } from "@/components/ui"
import { changeLinkPin } from "@/data/links"
import { notify } from "@/lib/notices"

const pinForm = z.object({ pin: z.string("Enter a PIN.").pipe(pinInput) })

interface PinDialogProps {
  title: string
  link: Link
  onClose: () => void
}

export function PinDialog({ title, link, onClose }: PinDialogProps) {
  const form = useForm({ resolver: zodResolver(pinForm), defaultValues: { pin: "" } })

  async function save({ pin }: z.infer<typeof pinForm>) {
    await changeLinkPin(link, pin)
    notify(link.hasPin ? "PIN changed" : "PIN added")
    onClose()
  }

  return (
    <FormDialog
      title={title}
      submitLabel="Set PIN"
      className="w-96"
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <FormInput
        name="pin"
        label="New PIN"
        inputMode="numeric"
        hint="4 to 6 digits. Every browser that has opened the link is asked for it."
      />
    </FormDialog>
  )
}
