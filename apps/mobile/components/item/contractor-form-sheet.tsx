import { type Contractor, type ContractorInput, contractorInput, foldText } from "@fixvouch/domain"
import { zodResolver } from "@hookform/resolvers/zod"
import { useMutation } from "@tanstack/react-query"
import { useForm, useFormState } from "react-hook-form"
import { View } from "react-native"
import { Button, FormTextField, Sheet, useConfirm } from "@/components/ui"
import type { OpenProject } from "@/hooks/use-project"
import { addContractor, deleteContractor, editContractor } from "@/store/project-actions"

interface ContractorFormProps {
  project: OpenProject
  /** The one to edit. Without it the form adds one. */
  contractor?: Contractor
  onAdded?: (contractorId: string) => void
  onClose: () => void
}

export function ContractorFormSheet(props: ContractorFormProps) {
  return (
    <Sheet title={props.contractor ? "Edit contractor" : "New contractor"} onClose={props.onClose}>
      <ContractorForm {...props} />
    </Sheet>
  )
}

/** Two contractors of one name could not be told apart in a list or a report. */
function unlikeOthers(others: Contractor[]) {
  const taken = others.filter((other) => !other.deletedAt).map((other) => foldText(other.name))
  return contractorInput.refine(({ name }) => !taken.includes(foldText(name)), {
    path: ["name"],
    error: "This project already has a contractor with that name.",
  })
}

function ContractorForm({ project, contractor, onAdded, onClose }: ContractorFormProps) {
  const confirm = useConfirm()
  const others = project.contractors.filter(({ name }) => name !== contractor?.name)
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(unlikeOthers(others)),
    defaultValues: contractor ?? { name: "", trade: null, contactEmail: null },
  })
  const { dirtyFields } = useFormState({ control })

  const save = useMutation({
    async mutationFn(input: ContractorInput) {
      // A colleague may have changed the other fields since the form opened.
      const typed = Object.entries(input).filter(([field]) => field in dirtyFields)
      if (contractor) return editContractor(project, contractor.id, Object.fromEntries(typed))
      const id = await addContractor(project, input)
      onAdded?.(id)
    },
    onSuccess: () => onClose(),
  })
  const submit = handleSubmit((input) => save.mutate(input))

  const remove = useMutation({
    async mutationFn({ id, name }: Contractor) {
      const confirmed = await confirm({
        title: `Remove ${name}?`,
        message: "Their items and links stay as they are. They are no longer offered for new work.",
        confirmLabel: "Remove",
        destructive: true,
      })
      if (!confirmed) return
      await deleteContractor(project, id)
      onClose()
    },
  })

  return (
    <View className="gap-4 px-4 pt-1">
      <FormTextField
        control={control}
        name="name"
        label="Contractor name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("trade")}
      />
      <FormTextField
        control={control}
        name="trade"
        label="Trade (optional)"
        placeholder="Such as plumbing"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("contactEmail")}
      />
      <FormTextField
        control={control}
        name="contactEmail"
        label="E-mail address (optional)"
        inputMode="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        onSubmitEditing={() => void submit()}
      />
      <View className="flex-row gap-2">
        {contractor && (
          <Button label="Remove" variant="destructive" onPress={() => remove.mutate(contractor)} />
        )}
        <Button
          label="Save contractor"
          className="flex-1"
          busy={save.isPending}
          onPress={() => void submit()}
        />
      </View>
    </View>
  )
}
