import type { ReactNode } from "react"
import { ScrollView, View } from "react-native"
import { cn } from "@/lib/cn"
import { Icon } from "./icon"
import { ChevronDown, type LucideIcon } from "./icons"
import { Text } from "./text"
import { Touchable, type TouchableProps } from "./touchable"

interface ChipProps extends Omit<TouchableProps, "children" | "className"> {
  label: string
  icon?: LucideIcon
  selected?: boolean
  /** Marks a chip that opens a choice. */
  opens?: boolean
}

/** A 40 px pill inside a 48 px target. */
export function Chip({ label, icon, selected, opens, ...props }: ChipProps) {
  const ink = selected ? "text-primary-foreground" : "text-foreground"
  return (
    <Touchable
      aria-label={label}
      aria-selected={selected}
      className={cn("max-w-72 py-1", props.disabled && "opacity-40")}
      {...props}
    >
      <View
        className={cn(
          "min-h-10 min-w-12 flex-row items-center justify-center gap-1.5 rounded-full px-3.5",
          selected ? "bg-primary" : "bg-muted",
        )}
      >
        {icon && <Icon as={icon} size={16} className={ink} />}
        <Text variant="label" numberOfLines={1} className={cn("shrink", ink)}>
          {label}
        </Text>
        {opens && <Icon as={ChevronDown} size={14} className={ink} />}
      </View>
    </Touchable>
  )
}

interface ChipRowProps {
  children: ReactNode
  /** Shows every chip, on as many lines as it takes. */
  wrap?: boolean
}

/** Stands inside the 16 px gutter and scrolls out to the screen's edges. */
export function ChipRow({ children, wrap }: ChipRowProps) {
  if (wrap) return <View className="flex-row flex-wrap gap-x-2">{children}</View>
  return (
    <View className="-mx-4">
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerClassName="gap-2 px-4"
      >
        {children}
      </ScrollView>
    </View>
  )
}
