import { View } from "react-native"
import { cn } from "@/lib/cn"
import { Text } from "./text"

interface AvatarProps {
  /** A name or an e-mail address. */
  name: string
  large?: boolean
}

export function Avatar({ name, large }: AvatarProps) {
  const words = name.replace(/@.*/, "").match(/[^\s._&(-]+/g) ?? []
  const initials = words.slice(0, 2).map(([letter]) => letter)
  return (
    <View
      aria-hidden
      className={cn(
        "items-center justify-center rounded-full bg-muted",
        large ? "size-20" : "size-10",
      )}
    >
      <Text
        allowFontScaling={false}
        className={cn("font-semibold", large ? "text-2xl" : "text-sm")}
      >
        {initials.join("").toUpperCase()}
      </Text>
    </View>
  )
}
