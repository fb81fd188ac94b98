import { pinInput } from "@fixvouch/domain"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { z } from "zod"
import { Button, FormTextField, Sheet } from "@/components/ui"

const pinForm = z.object({ pin: pinInput })

interface PinSheetProps {
  title: string
  hint: string
  value?: string | null
  /** Whether there is a PIN to remove. */
  removable: boolean
  onChange: (pin: string | null) => void
  onClose: () => void
}

export function PinSheet({ title, hint, value, removable, onChange, onClose }: PinSheetProps) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(pinForm),
    defaultValues: { pin: value ?? "" },
  })

  function finish(pin: string | null) {
    onClose()
    onChange(pin)
  }
  const save = handleSubmit(({ pin }) => finish(pin))

  return (
    <Sheet title={title} onClose={onClose}>
      <View className="gap-4 px-4 pt-1">
        <FormTextField
          control={control}
          name="pin"
          label="PIN, 4 to 6 digits"
          hint={hint}
          inputMode="numeric"
          maxLength={6}
          autoComplete="off"
          autoFocus
          onSubmitEditing={save}
        />
        <View className="flex-row gap-2">
          {removable && (
            <Button
              label="Remove PIN"
              variant="secondary"
              className="flex-1"
              onPress={() => finish(null)}
            />
          )}
          <Button label="Set PIN" className="flex-1" onPress={save} />
        </View>
      </View>
    </Sheet>
  )
}
