import { View } from "react-native"
import { Button } from "./button"
import { Icon } from "./icon"
import type { LucideIcon } from "./icons"
import { Text } from "./text"

interface EmptyStateProps {
  icon: LucideIcon
  title: string
  message: string
  action?: { label: string; onPress: () => void }
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps) {
  return (
    <View className="grow items-center justify-center gap-2 px-8 py-10">
      <View className="mb-2 size-18 items-center justify-center rounded-full bg-muted">
        <Icon as={icon} size={32} className="text-muted-foreground" />
      </View>
      <Text variant="heading" className="text-center">
        {title}
      </Text>
      <Text className="max-w-80 text-center text-muted-foreground">{message}</Text>
      {action && (
        <Button label={action.label} onPress={() => action.onPress()} className="mt-4 px-6" />
      )}
    </View>
  )
}
