import { endpoints } from "@fixvouch/api"
import { type Branding, brandingInput } from "@fixvouch/domain"
import { zodResolver } from "@hookform/resolvers/zod"
import { useNavigation } from "@react-navigation/native"
import { useEffect } from "react"
import { useController, useForm, useWatch } from "react-hook-form"
import { Button, Field, FormScreen, FormTextField, TextField } from "@/components/ui"
import { useChangeAccount } from "@/hooks/use-change-account"
import { useDiscardGuard } from "@/hooks/use-discard-guard"
import { useLogoUpload } from "@/hooks/use-logo-upload"
import { notify } from "@/lib/notify"
import { BrandingSample } from "./branding-sample"
import { ColorSwatches } from "./color-swatches"
import { LogoField } from "./logo-field"

interface BrandingFormProps {
  ownerId: string
  saved: Branding
  projectName: string
}

export function BrandingForm({ ownerId, saved, projectName }: BrandingFormProps) {
  const navigation = useNavigation()
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(brandingInput),
    defaultValues: saved,
  })
  const name = useWatch({ control, name: "name" })
  const { field: logo } = useController({ control, name: "logoKey" })
  const { field: color, fieldState: colorState } = useController({ control, name: "color" })
  const upload = useLogoUpload(ownerId, logo.onChange)
  const save = useChangeAccount(endpoints.saveBranding, () => notify.success("Branding saved"))

  useDiscardGuard(formState.isDirty && !save.isSuccess)
  useEffect(() => {
    if (save.isSuccess) navigation.goBack()
  }, [save.isSuccess, navigation])

  const submit = handleSubmit((branding) => save.mutate({ ownerId, ...branding }))
  return (
    <FormScreen
      title="Branding"
      footer={
        <Button
          label="Save"
          busy={save.isPending}
          disabled={upload.isPending}
          onPress={() => void submit()}
        />
      }
    >
      <BrandingSample
        name={name}
        color={brandingInput.shape.color.safeParse(color.value).data ?? null}
        logoKey={logo.value}
        projectName={projectName}
      />
      <LogoField
        hasLogo={logo.value !== null}
        busy={upload.isPending}
        onChoose={() => upload.mutate()}
        onRemove={() => logo.onChange(null)}
      />
      <FormTextField control={control} name="name" label="Company name" autoCapitalize="words" />
      <Field label="Colour">
        <ColorSwatches value={color.value} onChange={color.onChange} />
      </Field>
      <TextField
        label="Colour code"
        hint="Type your own, or leave it empty for black."
        autoCapitalize="none"
        autoCorrect={false}
        value={color.value ?? ""}
        error={colorState.error?.message}
        onChangeText={(text) => color.onChange(text.trim() || null)}
      />
    </FormScreen>
  )
}
