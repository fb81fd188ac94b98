import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { IconButton } from "./button"
import type { LucideIcon } from "./icons"

interface MainActionProps {
  label: string
  icon: LucideIcon
  onPress: () => void
}

/** The round button at the bottom right. */
export function MainAction(props: MainActionProps) {
  const { bottom } = useSafeAreaInsets()
  return (
    <View className="absolute right-4 bottom-4" style={{ marginBottom: bottom }}>
      <IconButton variant="primary" className="size-14 shadow-lg" {...props} />
    </View>
  )
}

/** Ends a list, so that its last row can scroll clear of the round button. */
export function MainActionSpacer() {
  const { bottom } = useSafeAreaInsets()
  return <View className="h-22" style={{ marginBottom: bottom }} />
}
