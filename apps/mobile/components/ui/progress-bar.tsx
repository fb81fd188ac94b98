import type { Tone } from "@fixvouch/domain"
import { View } from "react-native"
import { cn } from "@/lib/cn"
import { TONES } from "./tones"

interface ProgressBarProps {
  /** For screen readers. */
  label: string
  percent: number
  tone?: Tone
  className?: string
}

export function ProgressBar({ label, percent, tone = "success", className }: ProgressBarProps) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.floor(percent)}
      className={cn("h-1.5 overflow-hidden rounded-full bg-border", className)}
    >
      <View
        className={cn("h-full rounded-full", TONES[tone].solid)}
        style={{ width: `${percent}%` }}
      />
    </View>
  )
}
