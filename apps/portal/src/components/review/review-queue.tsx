import { type PendingReview, shownKey } from "@fixvouch/domain"
import { useEffect } from "react"
import { PhotoImage } from "@/components/photos/photo-image"
import { useVirtualRows } from "@/hooks/use-virtual-rows"

interface ReviewQueueProps {
  queue: PendingReview[]
  current: PendingReview
  onChoose: (review: PendingReview) => void
}

export function ReviewQueue({ queue, current, onChoose }: ReviewQueueProps) {
  const { scroller, bodyStyle, inSight, scrollToIndex } = useVirtualRows(queue, { row: 64 })
  const index = queue.indexOf(current)
  useEffect(() => scrollToIndex(index), [scrollToIndex, index])

  return (
    <div
      ref={scroller}
      className="w-64 shrink-0 overflow-y-auto border-r [overflow-anchor:none] max-xl:hidden"
    >
      <ul aria-label="Awaiting review" style={bodyStyle}>
        {inSight.map(({ row: review }) => {
          const { id, snapshot, contractorName } = review.submission
          const [picture] = snapshot.photos
          return (
            <li key={id} className="border-b">
              <button
                type="button"
                aria-current={review === current}
                onClick={() => onChoose(review)}
                className="flex size-full items-center gap-3 px-3 text-left -outline-offset-2 hover:bg-muted/50 aria-[current=true]:bg-muted"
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
    </div>
  )
}
