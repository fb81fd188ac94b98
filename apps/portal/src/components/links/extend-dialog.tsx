import type { Link } from "@fixvouch/api"
import { countOf, extensionsOf, formatDay, formatInstant, linkDaysInput } from "@fixvouch/domain"
import { zodResolver } from "@hookform/resolvers/zod"
import { useState } from "react"
import { useForm } from "react-hook-form"
import { z } from "zod"
import { FormDialog, FormSelect } from "@/components/ui"
import { extendLink } from "@/data/links"
import { notify } from "@/lib/notices"

const extendForm = z.object({
  days: z
    .string()
    .min(1, "This link already lasts as long as one can.")
    .transform(Number)
    .pipe(linkDaysInput),
})

export function ExtendDialog({ link, onClose }: { link: Link; onClose: () => void }) {
  const [choices] = useState(() =>
    extensionsOf(link, new Date()).map(({ days, until }) => ({
      value: String(days),
      label: `${formatDay(until)} (${countOf(days, "day")} from now)`,
    })),
  )
  const form = useForm({
    resolver: zodResolver(extendForm),
    defaultValues: { days: choices.at(-1)?.value ?? "" },
  })

  async function extend({ days }: z.infer<typeof extendForm>) {
    const { expiresAt } = await extendLink(link, days)
    notify(`The link now works until ${formatDay(expiresAt)}`)
    onClose()
  }

  return (
    <FormDialog
      title="Extend link"
      submitLabel="Extend"
      form={form}
      onSubmit={extend}
      onClose={onClose}
    >
      <p className="wrap-anywhere text-muted-foreground">
        The link for {link.contractorName} expires on {formatInstant(link.expiresAt)}.
      </p>
      <FormSelect name="days" label="Keep it working until" choices={choices} />
    </FormDialog>
  )
}
