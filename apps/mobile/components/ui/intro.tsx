import { View } from "react-native"
import { Icon } from "./icon"
import type { LucideIcon } from "./icons"
import { Text } from "./text"

interface IntroProps {
  icon: LucideIcon
  title: string
  message: string
}

/** Opens a screen that asks for one thing. It is low enough to leave room for a keyboard. */
export function Intro({ icon, title, message }: IntroProps) {
  return (
    <View className="gap-3">
      <View className="flex-row items-center gap-3">
        <View className="size-12 items-center justify-center rounded-full bg-muted">
          <Icon as={icon} size={24} />
        </View>
        <Text variant="title" className="flex-1 leading-7">
          {title}
        </Text>
      </View>
      <Text className="text-muted-foreground">{message}</Text>
    </View>
  )
}
