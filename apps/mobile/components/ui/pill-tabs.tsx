import { Pressable, View } from "react-native"
import { cn } from "@/lib/cn"
import { haptics } from "@/lib/haptics"
import { Text } from "./text"

interface PillTabsProps<Value> {
  /** `name` is for screen readers, where the label had to be shortened. */
  options: readonly { value: Value; label: string; name?: string }[]
  value: Value
  onChange: (value: Value) => void
}

/** Two to four choices side by side, of which one holds. */
export function PillTabs<Value>({ options, value, onChange }: PillTabsProps<Value>) {
  return (
    <View role="tablist" className="flex-row rounded-full bg-muted">
      {options.map((option) => {
        const selected = option.value === value
        return (
          <Pressable
            key={option.label}
            role="tab"
            aria-label={option.name}
            aria-selected={selected}
            className="min-h-12 shrink grow p-1"
            onPress={() => {
              haptics.select()
              onChange(option.value)
            }}
          >
            <View
              // A view that Android first draws when it gets a colour comes out square.
              collapsable={false}
              className={cn("grow justify-center rounded-full px-2", selected && "bg-primary")}
            >
              <Text
                variant="label"
                maxFontSizeMultiplier={1.4}
                className={cn(
                  "text-center",
                  selected ? "text-primary-foreground" : "text-muted-foreground",
                )}
              >
                {option.label}
              </Text>
            </View>
          </Pressable>
        )
      })}
    </View>
  )
}
