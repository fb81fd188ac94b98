import { currentContractors, NO_CONTRACTOR } from "@fixvouch/domain"
import { useState } from "react"
import { View } from "react-native"
import { Button, ChoiceSheet } from "@/components/ui"
import { Pencil, Plus } from "@/components/ui/icons"
import type { OpenProject } from "@/hooks/use-project"
import { ContractorFormSheet } from "./contractor-form-sheet"

interface ContractorSheetProps {
  project: OpenProject
  /** Undefined for several items that differ. */
  value?: string | null
  /** Leaves out the choice of nobody. */
  required?: boolean
  onChange: (contractorId: string | null) => void
  onClose: () => void
}

/** Picks one of the project's contractors, and adds or edits one on the way. */
export function ContractorSheet({ project, required, ...choice }: ContractorSheetProps) {
  const options = currentContractors(project.contractors).map(({ id, name, trade }) => ({
    value: id,
    label: name,
    hint: trade,
  }))
  const [step, setStep] = useState<"choose" | "add" | "edit">(
    project.contractors.length === 0 ? "add" : "choose",
  )
  const [editedId, setEditedId] = useState<string>()
  const edited = project.contractors.find(({ id }) => id === editedId)
  const backToChoice = () => setStep("choose")

  if (edited) {
    return (
      <ContractorFormSheet
        project={project}
        contractor={edited}
        onClose={() => setEditedId(undefined)}
      />
    )
  }
  if (step === "add") {
    return (
      <ContractorFormSheet project={project} onAdded={choice.onChange} onClose={choice.onClose} />
    )
  }
  if (step === "edit") {
    return (
      <ChoiceSheet
        key={step}
        title="Edit which contractor?"
        options={options}
        onChange={setEditedId}
        onClose={backToChoice}
      />
    )
  }

  return (
    <ChoiceSheet
      title="Contractor"
      options={required ? options : [...options, { value: null, label: NO_CONTRACTOR }]}
      {...choice}
    >
      <View className="flex-row gap-2 px-4 py-2">
        <Button
          label="Add contractor"
          icon={Plus}
          variant="secondary"
          className="flex-1"
          onPress={() => setStep("add")}
        />
        {options.length > 0 && (
          <Button
            label="Edit"
            aria-label="Edit a contractor"
            icon={Pencil}
            variant="secondary"
            onPress={() => setStep("edit")}
          />
        )}
      </View>
    </ChoiceSheet>
  )
}
