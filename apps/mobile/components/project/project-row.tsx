import { progressOf } from "@fixvouch/domain"
import { Pressable, View } from "react-native"
import { Badge, Icon, ProgressBar, Text } from "@/components/ui"
import { ChevronRight, CloudAlert } from "@/components/ui/icons"
import { useAccount } from "@/hooks/use-session"
import type { ProjectSummary } from "@/store/summary"

interface ProjectRowProps {
  summary: ProjectSummary
  onPress: () => void
}

export function ProjectRow({ summary, onPress }: ProjectRowProps) {
  const { project, counts, unsent } = summary
  const { total, outstanding, percent } = progressOf(counts)
  const company = useAccount()?.companies.find(({ id }) => id === project.ownerId)
  const tally = total === 0 ? "No items yet" : `${outstanding} open of ${total}`

  return (
    <Pressable role="button" className="min-h-20 gap-2 p-4 active:bg-muted" onPress={onPress}>
      <View className="flex-row items-center gap-2">
        <View className="flex-1">
          {company && (
            <Text variant="caption" numberOfLines={1} className="font-medium">
              {company.name}
            </Text>
          )}
          <Text numberOfLines={2} className="py-0.5 text-lg leading-6 font-semibold">
            {project.name}
          </Text>
          {project.siteDescription ? (
            <Text variant="muted" numberOfLines={1}>
              {project.siteDescription}
            </Text>
          ) : null}
        </View>
        <Icon as={ChevronRight} className="text-muted-foreground" />
      </View>
      <ProgressBar label="Progress" percent={percent} className="mt-1" />
      <View className="min-h-6 flex-row flex-wrap items-center gap-2">
        <Text variant="label">{summary.arriving ? "Downloading…" : tally}</Text>
        {counts.awaiting_review > 0 && (
          <Badge tone="warning" label={`${counts.awaiting_review} to review`} />
        )}
        {unsent.refused + unsent.failed > 0 && (
          <Badge tone="danger" icon={CloudAlert} label="Not synced" />
        )}
        <Text variant="muted" className="grow text-right">
          {percent}%
        </Text>
      </View>
    </Pressable>
  )
}
