import { endpoints } from "@fixvouch/api"
import { countOf, DEFAULT_LINK_DAYS, type Item, itemsAwaiting, LINK_DAYS } from "@fixvouch/domain"
import { zodResolver } from "@hookform/resolvers/zod"
import { useState } from "react"
import { Controller, useForm, useWatch } from "react-hook-form"
import { v4 as uuid, v5 as uuidFrom } from "uuid"
import { z } from "zod"
import { ContractorField } from "@/components/contractors/contractor-field"
import { FormDialog, FormInput, Pills } from "@/components/ui"
import { createLink, type SharedLink } from "@/data/links"
import { useProject } from "@/hooks/use-project"
import { useSending } from "@/hooks/use-sending"
import { limitReached } from "@/lib/plan"
import { ItemChecklist } from "./item-checklist"
import { ShareDialog } from "./share-dialog"

const EXPIRY_CHOICES = LINK_DAYS.map((value) => ({ value, label: countOf(value, "day") }))

const sendForm = endpoints.createLink.input
  .pick({ itemIds: true, days: true, pin: true })
  .extend({ contractorId: z.string("Choose a contractor.") })

interface SendDialogProps {
  /** Items that are chosen already. Without them, choosing a contractor ticks his. */
  items?: Item[]
  contractorId?: string
  onClose: () => void
}

export function SendDialog(props: SendDialogProps) {
  const [shared, setShared] = useState<SharedLink>()
  return shared ? (
    <ShareDialog shared={shared} onClose={props.onClose} />
  ) : (
    <SendForm {...props} onCreated={setShared} />
  )
}

/** The contractor whom all the items have, if they have the same. */
function commonContractorId([first, ...others]: Item[] = []): string | undefined {
  const id = first?.contractorId ?? undefined
  return others.every((item) => item.contractorId === id) ? id : undefined
}

interface SendFormProps extends SendDialogProps {
  onCreated: (shared: SharedLink) => void
}

function SendForm({
  items,
  contractorId = commonContractorId(items),
  onCreated,
  onClose,
}: SendFormProps) {
  const { project, records, usage } = useProject()
  const askAndSend = useSending()
  const idsFor = (id?: string | null) =>
    (items ?? itemsAwaiting(id ?? "", records.items)).map((item) => item.id)
  const [firstIds, setFirstIds] = useState(() => idsFor(contractorId))
  const [formId] = useState(() => uuid())
  const form = useForm({
    resolver: zodResolver(sendForm),
    defaultValues: { contractorId, itemIds: firstIds, days: DEFAULT_LINK_DAYS, pin: null },
  })
  const chosenId = useWatch({ control: form.control, name: "contractorId" })

  function tickItemsOf(id: string | null) {
    if (form.getFieldState("itemIds").isDirty) return
    setFirstIds(idsFor(id))
    form.resetField("itemIds", { defaultValue: idsFor(id) })
  }

  async function create(values: z.infer<typeof sendForm>) {
    // The same choices give the same id, so trying again after a lost answer makes no second link.
    const link = {
      ...values,
      projectId: project.id,
      linkId: uuidFrom(JSON.stringify(values), formId),
    }
    const shared = await askAndSend(values.itemIds, (confirmed) =>
      createLink({ ...link, confirmed }),
    )
    if (shared) onCreated(shared)
  }

  return (
    <FormDialog
      title="Send link"
      submitLabel="Create link"
      className="w-160"
      limit={limitReached("links", usage.links, usage)}
      form={form}
      onSubmit={create}
      onClose={onClose}
    >
      <ContractorField emptyLabel="Choose a contractor" onChoose={tickItemsOf} />
      <ItemChecklist firstIds={firstIds} contractorId={chosenId} />
      <div className="grid gap-4 sm:grid-cols-[3fr_2fr]">
        <Controller
          control={form.control}
          name="days"
          render={({ field }) => (
            <Pills
              label="Expires after"
              choices={EXPIRY_CHOICES}
              value={field.value}
              onChange={field.onChange}
            />
          )}
        />
        <FormInput name="pin" label="PIN" inputMode="numeric" hint="Optional, 4 to 6 digits." />
      </div>
    </FormDialog>
  )
}
