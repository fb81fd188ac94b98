import { type Contractor, type ContractorInput, contractorInput } from "@fixvouch/domain"
import { zodResolver } from "@hookform/resolvers/zod"
import { useState } from "react"
import { useForm } from "react-hook-form"
import { v4 as uuid } from "uuid"
import { FormDialog, FormInput } from "@/components/ui"
import { createContractor, updateContractor } from "@/data/contractors"
import { useProject } from "@/hooks/use-project"
import { changedFields } from "@/lib/changed-fields"

const BLANK: ContractorInput = { name: "", trade: null, contactEmail: null }

interface ContractorDialogProps {
  /** Left out to add one. */
  contractor?: Contractor
  onAdded?: (id: string) => void
  onClose: () => void
}

export function ContractorDialog({ contractor, onAdded, onClose }: ContractorDialogProps) {
  const { project } = useProject()
  const [newId] = useState(() => uuid())
  const { name, trade, contactEmail } = contractor ?? BLANK
  const form = useForm({
    resolver: zodResolver(contractorInput),
    defaultValues: { name, trade, contactEmail },
  })
  const { dirtyFields } = form.formState

  async function save(input: ContractorInput) {
    if (contractor) {
      await updateContractor(contractor, changedFields(input, dirtyFields))
    } else {
      await createContractor(project.id, newId, input)
      onAdded?.(newId)
    }
    onClose()
  }

  return (
    <FormDialog
      title={contractor ? "Edit contractor" : "New contractor"}
      submitLabel={contractor ? "Save" : "Add contractor"}
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <FormInput name="name" label="Name" />
      <FormInput name="trade" label="Trade" hint="Optional." />
      <FormInput
        name="contactEmail"
        label="E-mail address"
        type="email"
        hint="Optional. The reasons for returned work are sent here."
      />
    </FormDialog>
  )
}
