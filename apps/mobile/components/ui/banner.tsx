import type { Tone } from "@fixvouch/domain"
import { View } from "react-native"
import { cn } from "@/lib/cn"
import { Icon } from "./icon"
import type { LucideIcon } from "./icons"
import { Text } from "./text"
import { TONES } from "./tones"
import { Touchable } from "./touchable"

interface BannerProps {
  title: string
  message?: string | null
  tone?: Tone
  icon?: LucideIcon
  action?: { label: string; onPress: () => void }
  className?: string
}

export function Banner({ title, message, tone = "neutral", icon, action, className }: BannerProps) {
  const { tint, text, icon: toneIcon } = TONES[tone]
  return (
    <View className={cn("min-h-12 flex-row items-center rounded-lg pl-3", tint, className)}>
      <Icon as={icon ?? toneIcon} className={text} />
      <View accessible className="flex-1 gap-0.5 p-3">
        <Text className={cn("text-sm font-semibold", text)}>{title}</Text>
        {message ? <Text className={cn("text-sm", text)}>{message}</Text> : null}
      </View>
      {action && (
        <Touchable
          className="min-h-12 max-w-[40%] justify-center pr-4 pl-2"
          onPress={() => action.onPress()}
        >
          <Text className={cn("text-sm font-bold underline", text)}>{action.label}</Text>
        </Touchable>
      )}
    </View>
  )
}
