import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import Toast, { type ToastConfigParams } from "react-native-toast-message"
import { cn } from "@/lib/cn"
import type { Notice } from "@/lib/notify"
import { Button } from "./button"
import { Icon } from "./icon"
import { Text } from "./text"
import { TONES } from "./tones"

const HEADER_HEIGHT = 56

function renderNotice({ props, isVisible, hide }: ToastConfigParams<Notice>) {
  const { tone, message, action } = props
  const ink = tone === "danger" ? "text-background" : "text-primary-foreground"
  return (
    // With nothing to press, it lets touches through to the screen below.
    <View
      aria-hidden={!isVisible}
      className={cn("max-w-full px-4", !action && "pointer-events-none")}
    >
      <View
        className={cn(
          "min-h-12 flex-row items-center rounded-lg pl-3 shadow-lg",
          tone === "danger" ? "bg-danger-text" : "bg-primary",
        )}
      >
        <Icon as={TONES[tone].icon} className={ink} />
        <Text variant="label" className={cn("shrink py-3 pr-4 pl-2.5", ink)}>
          {message}
        </Text>
        {action && (
          <Button
            label={action.label}
            onPress={() => {
              hide()
              action.onPress()
            }}
          />
        )}
      </View>
    </View>
  )
}

/** Where `notify` shows its notices: under the header, where no keyboard covers them. */
export function Notices() {
  const { top } = useSafeAreaInsets()
  return <Toast config={{ notice: renderNotice }} topOffset={top + HEADER_HEIGHT} />
}
