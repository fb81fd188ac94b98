import { type ProjectInput, projectInput } from "@fixvouch/domain"
import { zodResolver } from "@hookform/resolvers/zod"
import type { ReactNode } from "react"
import { useForm, useFormState } from "react-hook-form"
import { Button, FormScreen, FormTextField } from "@/components/ui"
import { useDiscardGuard } from "@/hooks/use-discard-guard"

const BLANK: ProjectInput = { name: "", siteDescription: null }

interface ProjectFormProps {
  title: string
  submitLabel: string
  initial?: ProjectInput
  /** True from the press until the screen has gone. */
  saving: boolean
  /** `changes` leaves out an untouched field, which a colleague may have edited meanwhile. */
  onSubmit: (input: ProjectInput, changes: Partial<ProjectInput>) => void
  /** Below the two fields. */
  children?: ReactNode
}

export function ProjectForm({
  title,
  submitLabel,
  initial = BLANK,
  saving,
  onSubmit,
  children,
}: ProjectFormProps) {
  const { control, handleSubmit, setFocus } = useForm({
    resolver: zodResolver(projectInput),
    defaultValues: { name: initial.name, siteDescription: initial.siteDescription ?? "" },
  })
  const { isDirty, dirtyFields } = useFormState({ control })
  useDiscardGuard(isDirty && !saving)

  const submit = handleSubmit((input) =>
    onSubmit(input, {
      ...(dirtyFields.name && { name: input.name }),
      ...(dirtyFields.siteDescription && { siteDescription: input.siteDescription }),
    }),
  )

  return (
    <FormScreen
      title={title}
      footer={<Button label={submitLabel} busy={saving} onPress={submit} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Project name"
        autoFocus={!initial.name}
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus("siteDescription")}
      />
      <FormTextField
        control={control}
        name="siteDescription"
        label="Site description"
        hint="Optional. Usually the address. Contractors and reports show it."
        multiline
      />
      {children}
    </FormScreen>
  )
}
