import { View } from "react-native"
import { useResolveClassNames } from "uniwind"
import type { LucideIcon } from "./icons"

interface IconProps {
  as: LucideIcon
  size?: number
  /** A text colour, such as `text-muted-foreground`. */
  className?: string
}

/** Screen readers skip it: the control around an icon carries the label. */
export function Icon({ as: Glyph, size = 20, className }: IconProps) {
  const { color } = useResolveClassNames(className || "text-foreground")
  return (
    <View aria-hidden>
      <Glyph size={size} color={color} />
    </View>
  )
}
