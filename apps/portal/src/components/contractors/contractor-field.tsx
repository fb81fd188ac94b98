import { Plus } from "lucide-react"
import { useState } from "react"
import { useController } from "react-hook-form"
import { Field, IconButton, Select } from "@/components/ui"
import { useProject } from "@/hooks/use-project"
import { contractorChoices } from "@/lib/choices"
import { ContractorDialog } from "./contractor-dialog"

interface ContractorFieldProps {
  emptyLabel: string
  onChoose?: (contractorId: string | null) => void
}

/** A form's `contractorId`: one of the project's, or one added in place. */
export function ContractorField({ emptyLabel, onChoose }: ContractorFieldProps) {
  const { contractors } = useProject().records
  const { field, fieldState } = useController<{ contractorId: string | null }>({
    name: "contractorId",
  })
  const [adding, setAdding] = useState(false)
  const choices = [
    { value: "", label: emptyLabel },
    ...contractorChoices(contractors, [field.value]),
  ]

  function choose(id: string | null) {
    field.onChange(id)
    onChoose?.(id)
  }

  return (
    <Field label="Contractor" error={fieldState.error?.message}>
      {(control) => (
        <div className="flex gap-2">
          <Select
            {...control}
            {...field}
            choices={choices}
            value={field.value ?? ""}
            onChange={({ target }) => choose(target.value || null)}
            className="flex-1"
          />
          <IconButton
            variant="secondary"
            icon={Plus}
            label="New contractor"
            onClick={() => setAdding(true)}
          />
          {adding && <ContractorDialog onAdded={choose} onClose={() => setAdding(false)} />}
        </div>
      )}
    </Field>
  )
}
