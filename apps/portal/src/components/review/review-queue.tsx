import { type PendingReview, shownKey } from "@fixvouch/domain"
import { PhotoImage } from "@/components/photos/photo-image"

interface ReviewQueueProps {
  queue: PendingReview[]
  current: PendingReview
  onChoose: (review: PendingReview) => void
}

function keepInSight(row: HTMLElement | null) {
  row?.scrollIntoView({ block: "nearest" })
}

export function ReviewQueue({ queue, current, onChoose }: ReviewQueueProps) {
  return (
    <ul
      aria-label="Waiting for review"
      className="w-64 shrink-0 overflow-y-auto border-r p-2 max-xl:hidden"
    >
      {queue.map((review) => {
        const { id, snapshot, contractorName } = review.submission
        const [picture] = snapshot.photos
        return (
          <li key={id} ref={review === current ? keepInSight : undefined}>
            <button
              type="button"
              aria-current={review === current}
              onClick={() => onChoose(review)}
              className="flex w-full items-center gap-3 rounded-lg p-2 text-left hover:bg-muted/50 aria-[current=true]:bg-muted"
            >
              <span className="size-10 shrink-0 overflow-hidden rounded-md bg-foreground/5">
                {picture && <PhotoImage remoteKey={shownKey(picture)} size="thumb" alt="" />}
              </span>
              <span className="min-w-0 *:block *:truncate">
                <span className="font-medium">
                  #{review.item.number} {snapshot.description}
                </span>
                <span className="text-xs text-muted-foreground">{contractorName}</span>
              </span>
            </button>
          </li>
        )
      })}
    </ul>
  )
}
