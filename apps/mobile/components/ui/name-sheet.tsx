import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { z } from "zod"
import { Button } from "./button"
import { Sheet, type SheetProps } from "./sheet"
import { FormTextField } from "./text-field"

interface NameSheetProps extends Omit<SheetProps, "children"> {
  label: string
  hint?: string
  name: string
  schema: z.ZodType<unknown, string | null>
  saveLabel: string
  busy: boolean
  onSave: (name: string) => void
}

/** Asks for one name. It stays open until the caller has saved it. */
export function NameSheet(props: NameSheetProps) {
  const { label, hint, name, schema, saveLabel, busy, onSave, ...sheet } = props
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(z.object({ name: schema }), undefined, { raw: true }),
    defaultValues: { name },
  })
  const submit = handleSubmit((values) => onSave(values.name ?? ""))

  return (
    <Sheet {...sheet}>
      <View className="gap-5 px-4 pt-2">
        <FormTextField
          control={control}
          name="name"
          label={label}
          hint={hint}
          autoCapitalize="words"
          returnKeyType="done"
          onSubmitEditing={() => submit()}
        />
        <Button label={saveLabel} busy={busy} onPress={() => submit()} />
      </View>
    </Sheet>
  )
}
