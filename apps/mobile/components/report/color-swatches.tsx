import { View } from "react-native"
import { Icon, Touchable } from "@/components/ui"
import { Check } from "@/components/ui/icons"

const SWATCHES = {
  Navy: "#1e3a5f",
  Blue: "#1d4ed8",
  Teal: "#0f766e",
  Green: "#3f6212",
  Orange: "#c2410c",
  Red: "#9f1239",
}

interface ColorSwatchesProps {
  value: string | null
  onChange: (color: string) => void
}

export function ColorSwatches({ value, onChange }: ColorSwatchesProps) {
  return (
    <View role="radiogroup" className="flex-row flex-wrap gap-2">
      {Object.entries(SWATCHES).map(([name, color]) => (
        <Touchable
          key={name}
          role="radio"
          aria-label={name}
          aria-checked={color === value}
          onPress={() => onChange(color)}
        >
          <View
            className="size-12 items-center justify-center rounded-full"
            style={{ backgroundColor: color }}
          >
            {color === value && <Icon as={Check} className="text-white" />}
          </View>
        </Touchable>
      ))}
    </View>
  )
}
