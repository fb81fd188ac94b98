import { countOf, MAX_LINK_ITEMS } from "@fixvouch/domain"
import { View } from "react-native"
import { UploadProgress } from "@/components/sync/upload-progress"
import { Button, Chip, Text } from "@/components/ui"
import { cn } from "@/lib/cn"
import type { DevicePhoto } from "@/store/shown"

interface SendFooterProps {
  label: string
  itemIds: string[]
  /** All of the project's. */
  photos: DevicePhoto[]
  busy: boolean
  /** Set while the items' photos go up. */
  stopWaiting: (() => void) | undefined
  onPress: () => void
}

export function SendFooter({ itemIds, photos, stopWaiting, ...button }: SendFooterProps) {
  const selected = new Set(itemIds)
  const theirs = photos.filter(({ itemId }) => selected.has(itemId))
  const tooMany = itemIds.length > MAX_LINK_ITEMS

  return (
    <>
      {stopWaiting && theirs.some(({ uploadState }) => uploadState !== "uploaded") ? (
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <UploadProgress photos={theirs} />
          </View>
          <Chip label="Don't wait" onPress={() => stopWaiting()} />
        </View>
      ) : (
        <Text variant="muted" className={cn("text-center", tooMany && "text-danger-text")}>
          {countOf(itemIds.length, "item")} selected
          {tooMany && `. A link can hold at most ${MAX_LINK_ITEMS}.`}
        </Text>
      )}
      <Button disabled={itemIds.length === 0 || tooMany} {...button} />
    </>
  )
}
