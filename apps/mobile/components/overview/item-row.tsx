import { formatDay, isOverdue, type Item, PRIORITY_LABELS } from "@fixvouch/domain"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { Badge, Checkbox, StatusBadge, Text } from "@/components/ui"
import { CloudAlert, CloudUpload, Flag } from "@/components/ui/icons"
import type { Unsent } from "@/store/unsent"

const SYNC_BADGES = {
  waiting: { label: "Not synced", tone: "neutral", icon: CloudUpload },
  failed: { label: "Upload failed", tone: "danger", icon: CloudAlert },
  refused: { label: "Can't sync", tone: "danger", icon: CloudAlert },
} as const

interface ItemRowProps {
  item: Item
  thumbnail: ReactNode
  contractorName?: string
  /** The server may still give it another number. */
  provisional: boolean
  unsent?: Unsent["state"]
  today: string
  /** Undefined unless the user is selecting. */
  selected?: boolean
  onPress: () => void
  onLongPress?: () => void
}

export function ItemRow({
  item,
  thumbnail,
  contractorName,
  provisional,
  unsent,
  today,
  selected,
  ...presses
}: ItemRowProps) {
  const { number, description, location, priority, status, dueDate } = item
  const urgent = (priority === "high" || priority === "critical") && status !== "accepted"
  const due = dueDate && status !== "accepted" && `Due ${formatDay(dueDate)}`
  const assignment = [due, contractorName].filter(Boolean).join(" · ")

  return (
    <Pressable
      role={selected === undefined ? "button" : "checkbox"}
      aria-checked={selected}
      className="pl-4 active:bg-muted"
      {...presses}
    >
      <View className="flex-row gap-3 border-b border-border py-3 pr-4">
        {thumbnail}
        <View className="flex-1 gap-0.5">
          <Text numberOfLines={2} className="leading-5 font-semibold">
            {description}
          </Text>
          <Text variant="muted" numberOfLines={2}>
            <Text variant="label">#{number}</Text>
            {provisional && " (provisional)"} · {location}
          </Text>
          <View className="flex-row flex-wrap items-center gap-x-1.5 gap-y-1 pt-1">
            {item.deletedAt ? <Badge label="Deleted" tone="danger" /> : null}
            <StatusBadge status={status} />
            {urgent && (
              <Badge
                icon={Flag}
                label={PRIORITY_LABELS[priority]}
                tone={priority === "critical" ? "danger" : "neutral"}
              />
            )}
            {isOverdue(item, today) && <Badge label="Overdue" tone="danger" />}
            {unsent && <Badge {...SYNC_BADGES[unsent]} />}
            {assignment ? (
              <Text variant="caption" numberOfLines={1} className="max-w-full">
                {assignment}
              </Text>
            ) : null}
          </View>
        </View>
        {selected !== undefined && (
          <View className="justify-center">
            <Checkbox checked={selected} />
          </View>
        )}
      </View>
    </Pressable>
  )
}
