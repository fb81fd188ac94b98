import { View } from "react-native"
import { Button, Field } from "@/components/ui"
import { ImagePlus } from "@/components/ui/icons"

interface LogoFieldProps {
  hasLogo: boolean
  busy: boolean
  onChoose: () => void
  onRemove: () => void
}

export function LogoField({ hasLogo, busy, onChoose, onRemove }: LogoFieldProps) {
  return (
    <Field label="Logo">
      <View className="flex-row gap-2">
        <Button
          label={hasLogo ? "Change logo" : "Choose logo"}
          icon={ImagePlus}
          variant="secondary"
          className="flex-1"
          busy={busy}
          onPress={onChoose}
        />
        {hasLogo && (
          <Button label="Remove" aria-label="Remove logo" variant="secondary" onPress={onRemove} />
        )}
      </View>
    </Field>
  )
}
