import { View } from "react-native"
import { ProgressBar, Text } from "@/components/ui"

interface StepProgressProps {
  label: string
  done: number
  total: number
}

/** What is under way, over a bar. */
export function StepProgress({ label, done, total }: StepProgressProps) {
  const percent = Math.floor((done * 100) / total)
  return (
    <View className="gap-1.5">
      <View aria-hidden className="flex-row gap-2">
        <Text variant="label" className="flex-1">
          {label}
        </Text>
        <Text variant="muted">{percent}%</Text>
      </View>
      <ProgressBar label={label} percent={percent} tone="info" />
    </View>
  )
}
