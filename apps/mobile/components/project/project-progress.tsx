import {
  DONE_FIRST,
  progressOf,
  STATUS_LABELS,
  STATUS_TONES,
  type StatusCounts,
  STATUSES,
} from "@fixvouch/domain"
import type { ReactNode } from "react"
import { View } from "react-native"
import { Text, TONES } from "@/components/ui"
import { cn } from "@/lib/cn"

/** Open items are the bar's empty track. */
const BAR_STATUSES = DONE_FIRST.filter((status) => status !== "open")

interface ProjectProgressProps {
  counts: StatusCounts
  /** Beside the percentage. */
  aside: ReactNode
}

export function ProjectProgress({ counts, aside }: ProjectProgressProps) {
  const { percent, total } = progressOf(counts)
  return (
    <View>
      <View className="min-h-12 flex-row flex-wrap items-center justify-between">
        <Text variant="title">
          {percent}%{" "}
          <Text className="font-normal tracking-normal text-muted-foreground">complete</Text>
        </Text>
        {aside}
      </View>
      <View className="h-2 flex-row overflow-hidden rounded-full bg-border">
        {BAR_STATUSES.filter((status) => counts[status] > 0).map((status) => (
          <View
            key={status}
            className={TONES[STATUS_TONES[status]].solid}
            style={{ width: `${(counts[status] * 100) / total}%` }}
          />
        ))}
      </View>
      <View className="flex-row flex-wrap justify-between gap-3 pt-3">
        {STATUSES.map((status) => (
          <View key={status} accessible aria-label={`${STATUS_LABELS[status]}: ${counts[status]}`}>
            <View className="flex-row items-center gap-1.5">
              <View className={cn("size-2 rounded-full", TONES[STATUS_TONES[status]].solid)} />
              <Text className="font-semibold">{counts[status]}</Text>
            </View>
            <Text variant="caption">{STATUS_LABELS[status]}</Text>
          </View>
        ))}
      </View>
    </View>
  )
}
