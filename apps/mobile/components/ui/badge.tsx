import { type Status, STATUS_LABELS, STATUS_TONES, type Tone } from "@fixvouch/domain"
import { View } from "react-native"
import { cn } from "@/lib/cn"
import { Icon } from "./icon"
import type { LucideIcon } from "./icons"
import { Text } from "./text"
import { TONES } from "./tones"

interface BadgeProps {
  label: string
  tone?: Tone
  icon?: LucideIcon
}

export function Badge({ label, tone = "neutral", icon }: BadgeProps) {
  const { tint, text } = TONES[tone]
  return (
    // The outer row keeps the pill from stretching, whichever way its parent runs.
    <View className="shrink flex-row">
      <View className={cn("shrink flex-row items-center gap-1 rounded-full px-2 py-0.75", tint)}>
        {icon && <Icon as={icon} size={12} className={text} />}
        <Text numberOfLines={1} className={cn("shrink text-xs font-semibold", text)}>
          {label}
        </Text>
      </View>
    </View>
  )
}

export function StatusBadge({ status }: { status: Status }) {
  return <Badge label={STATUS_LABELS[status]} tone={STATUS_TONES[status]} />
}
