import { Pressable, View } from "react-native"
import { Checkbox, ProgressBar, Text } from "@/components/ui"
import type { ItemSelection } from "@/hooks/use-item-selection"
import type { GroupRow } from "@/lib/overview-rows"

interface GroupHeadingProps {
  group: GroupRow
  selection: ItemSelection
}

/** While the user is selecting, a press on it selects the whole group. */
export function GroupHeading({ group, selection }: GroupHeadingProps) {
  const { total, outstanding, percent } = group.progress
  const checked = selection.active ? group.shownItems.every(selection.has) : undefined
  const tally = `${total - outstanding} of ${total}`
  return (
    <Pressable
      role={selection.active ? "checkbox" : "heading"}
      aria-label={`${group.title}, ${tally} accepted`}
      aria-checked={checked}
      onPress={selection.active ? () => selection.toggle(group.shownItems) : undefined}
      className="min-h-12 flex-row items-center gap-3 bg-muted px-4 py-2"
    >
      <Text numberOfLines={2} className="flex-1 text-sm font-bold">
        {group.title}
      </Text>
      {total > 0 && (
        <View className="flex-row items-center gap-2">
          <Text variant="caption">{tally}</Text>
          <ProgressBar label="Progress" percent={percent} className="w-12" />
        </View>
      )}
      {checked !== undefined && <Checkbox checked={checked} />}
    </Pressable>
  )
}
