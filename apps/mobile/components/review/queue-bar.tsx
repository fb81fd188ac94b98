import type { PendingReview } from "@fixvouch/domain"
import { useState } from "react"
import { View } from "react-native"
import { Chip, ChoiceSheet, IconButton } from "@/components/ui"
import { ChevronLeft, ChevronRight } from "@/components/ui/icons"

interface QueueBarProps {
  queue: PendingReview[]
  shownId: string
  onShow: (submissionId: string | undefined) => void
}

/** Steps through what is waiting, or lists it to jump ahead. */
export function QueueBar({ queue, shownId, onShow }: QueueBarProps) {
  const [listing, setListing] = useState(false)
  const ids = queue.map(({ submission }) => submission.id)
  const place = ids.indexOf(shownId)
  const [previous, next] = [ids[place - 1], ids[place + 1]]
  if (!previous && !next) return null

  return (
    <View className="flex-row items-center justify-center gap-2">
      <IconButton
        icon={ChevronLeft}
        label="Previous item"
        disabled={!previous}
        onPress={() => onShow(previous)}
      />
      <Chip
        opens
        label={place < 0 ? `${ids.length} waiting` : `${place + 1} of ${ids.length} waiting`}
        onPress={() => setListing(true)}
      />
      <IconButton
        icon={ChevronRight}
        label="Next item"
        disabled={!next}
        onPress={() => onShow(next)}
      />
      {listing && (
        <ChoiceSheet
          title="Awaiting review"
          value={shownId}
          options={queue.map(({ item, submission: { id, snapshot, contractorName } }) => ({
            value: id,
            label: `#${item.number} ${snapshot.description}`,
            hint: `${snapshot.location} · ${contractorName}`,
          }))}
          onChange={onShow}
          onClose={() => setListing(false)}
        />
      )}
    </View>
  )
}
