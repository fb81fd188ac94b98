import { PRIORITY_CHOICES } from "@fixvouch/domain"
import { type Ref, useImperativeHandle, useRef, useState } from "react"
import { Field, type InputHandle, PillTabs, TextField } from "@/components/ui"
import type { ItemForm } from "@/hooks/use-item-form"
import type { OpenProject } from "@/hooks/use-project"
import { usedDescriptions, usedLocations } from "@/lib/suggestions"
import { ContractorField } from "./contractor-field"
import { DueDateField } from "./due-date-field"
import { SuggestingField } from "./suggesting-field"

export interface ItemFieldsHandle {
  focus: (field: PropertyKey) => void
}

interface ItemFieldsProps {
  ref: Ref<ItemFieldsHandle>
  project: OpenProject
  form: ItemForm
}

export function ItemFields({ ref, project, form }: ItemFieldsProps) {
  const { item, values, typed, change, errorOf } = form
  // Gathered once, as every letter typed into an existing item changes the project's items.
  const [descriptions] = useState(() => usedDescriptions(project.items))
  const [locations] = useState(() => usedLocations(project.items))
  const description = useRef<InputHandle>(null)
  const location = useRef<InputHandle>(null)
  const notes = useRef<InputHandle>(null)

  // One slip of the thumb must not replace what an item already says.
  const suggests = (field: "description" | "location") => !item || field in typed

  useImperativeHandle(ref, () => ({
    focus(field) {
      if (field === "description") description.current?.focus()
      if (field === "location") location.current?.focus()
      if (field === "notes") notes.current?.focus()
    },
  }))

  return (
    <>
      <SuggestingField
        ref={description}
        label="Description"
        placeholder="What needs fixing?"
        multiline
        className="min-h-18"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => location.current?.focus()}
        phrases={suggests("description") ? descriptions : []}
        value={values.description}
        error={errorOf("description")}
        onChangeText={(text) => change({ description: text })}
      />
      <SuggestingField
        ref={location}
        label="Location"
        placeholder="Such as Level 2, Bathroom 3"
        returnKeyType="done"
        phrases={suggests("location") ? locations : []}
        value={values.location}
        error={errorOf("location")}
        onChangeText={(text) => change({ location: text })}
      />
      <Field label="Priority">
        <PillTabs
          options={PRIORITY_CHOICES}
          value={values.priority}
          onChange={(priority) => change({ priority })}
        />
      </Field>
      <ContractorField
        project={project}
        value={values.contractorId}
        hint={item?.status === "sent" ? "Choosing another takes the item off its link." : undefined}
        onChange={(contractorId) => change({ contractorId })}
      />
      <DueDateField value={values.dueDate} onChange={(dueDate) => change({ dueDate })} />
      <TextField
        ref={notes}
        label="Notes"
        placeholder="Anything else the contractor should know"
        multiline
        value={values.notes ?? ""}
        error={errorOf("notes")}
        onChangeText={(text) => change({ notes: text })}
      />
    </>
  )
}
