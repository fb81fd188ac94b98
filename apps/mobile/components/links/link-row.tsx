import type { Link } from "@fixvouch/api"
import {
  countOf,
  formatInstant,
  isLive,
  LINK_STATE_LABELS,
  LINK_STATE_TONES,
} from "@fixvouch/domain"
import { Pressable, View } from "react-native"
import { Badge, Icon, ProgressBar, Spinner, Text } from "@/components/ui"
import {
  CalendarClock,
  Ellipsis,
  Eye,
  EyeOff,
  KeyRound,
  type LucideIcon,
} from "@/components/ui/icons"
import { cn } from "@/lib/cn"

interface LinkRowProps {
  link: Link
  busy?: boolean
  /** Left out where nothing can be done with the link. */
  onPress?: () => void
}

export function LinkRow({ link, busy, onPress }: LinkRowProps) {
  const { contractorName, state, hasPin, itemCount, doneCount, lastOpenedAt } = link
  const live = isLive(state)
  const ending = live ? "Expires" : LINK_STATE_LABELS[state]

  return (
    <Pressable
      role={onPress && "button"}
      disabled={busy}
      className={cn("gap-2 px-4 py-3.5", onPress && "active:bg-muted")}
      onPress={onPress}
    >
      <View className="flex-row items-center gap-3">
        <Text numberOfLines={2} className="flex-1 font-semibold">
          {contractorName}
        </Text>
        <View>
          <Badge label={LINK_STATE_LABELS[state]} tone={LINK_STATE_TONES[state]} />
        </View>
        {busy ? <Spinner /> : onPress && <Icon as={Ellipsis} className="text-muted-foreground" />}
      </View>
      <View className="flex-row items-center gap-3">
        <Text variant="label">
          {itemCount > 0 ? `${doneCount} of ${countOf(itemCount, "item")} done` : "No items"}
        </Text>
        {live && itemCount > 0 && (
          <View aria-hidden className="flex-1">
            <ProgressBar label="Done" percent={(doneCount * 100) / itemCount} />
          </View>
        )}
      </View>
      <View className="gap-1">
        <Fact
          icon={CalendarClock}
          text={`${ending} ${formatInstant(link.revokedAt ?? link.expiresAt)}`}
        />
        <View className="flex-row flex-wrap gap-x-4 gap-y-1">
          {lastOpenedAt ? (
            <Fact icon={Eye} text={`Last opened ${formatInstant(lastOpenedAt)}`} />
          ) : (
            <Fact icon={EyeOff} text={live ? "Not opened yet" : "Never opened"} />
          )}
          {live && hasPin && <Fact icon={KeyRound} text="PIN" />}
        </View>
      </View>
    </Pressable>
  )
}

interface FactProps {
  icon: LucideIcon
  text: string
}

function Fact({ icon, text }: FactProps) {
  return (
    <View className="shrink flex-row items-center gap-1.5">
      <Icon as={icon} size={14} className="text-muted-foreground" />
      <Text variant="muted" className="shrink">
        {text}
      </Text>
    </View>
  )
}
