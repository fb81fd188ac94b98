import type { ComponentProps } from "react"
import { View } from "react-native"
import { Chip, ChipRow, TextField } from "@/components/ui"
import { type Phrase, suggest } from "@/lib/suggestions"

type SuggestingFieldProps = ComponentProps<typeof TextField> & {
  value: string
  onChangeText: (text: string) => void
  phrases: Phrase[]
}

/** A text field over chips of what has been written in it before. */
export function SuggestingField({ phrases, ...field }: SuggestingFieldProps) {
  const suggestions = suggest(phrases, field.value)
  return (
    <View className="gap-1">
      <TextField {...field} />
      {suggestions.length > 0 && (
        <View className="-mb-2">
          {/* A new best match scrolls the row back to its start. */}
          <ChipRow key={suggestions[0]}>
            {suggestions.map((text) => (
              <Chip
                key={text}
                label={text}
                accessibilityHint={`Fills in the ${field.label.toLowerCase()}`}
                onPress={() => field.onChangeText(text)}
              />
            ))}
          </ChipRow>
        </View>
      )}
    </View>
  )
}
