import { compareNaturally, NO_CONTRACTOR, PRIORITY_CHOICES } from "@fixvouch/domain"
import { useId, useMemo } from "react"
import { ContractorField } from "@/components/contractors/contractor-field"
import { FormInput, FormSelect, FormTextarea } from "@/components/ui"
import { useProject } from "@/hooks/use-project"

export function ItemFields() {
  const { items } = useProject().records
  const listId = useId()
  const usedLocations = useMemo(
    () =>
      [...new Set(items.map(({ location }) => location))]
        .sort(compareNaturally)
        .map((location) => <option key={location} value={location} />),
    [items],
  )

  return (
    <>
      <FormTextarea name="description" label="Description" />
      <FormInput
        name="location"
        label="Location"
        placeholder="e.g. Level 2, Bathroom 3"
        list={listId}
      />
      <datalist id={listId}>{usedLocations}</datalist>
      <ContractorField emptyLabel={NO_CONTRACTOR} />
      <div className="grid grid-cols-2 gap-3">
        <FormSelect name="priority" label="Priority" choices={PRIORITY_CHOICES} />
        <FormInput name="dueDate" label="Due date" type="date" />
      </div>
      <FormTextarea name="notes" label="Notes" />
    </>
  )
}
