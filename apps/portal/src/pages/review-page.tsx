import type { PendingReview } from "@fixvouch/domain"
import { ClipboardCheck } from "lucide-react"
import { useState } from "react"
import { ItemStepper } from "@/components/items/item-stepper"
import { DecisionBar } from "@/components/review/decision-bar"
import { Evidence } from "@/components/review/evidence"
import { ReturnDialog } from "@/components/review/return-dialog"
import { ReviewQueue } from "@/components/review/review-queue"
import { TellContractors } from "@/components/review/tell-contractors"
import { EmptyState, Page } from "@/components/ui"
import { useReviewQueue } from "@/hooks/use-review-queue"

export function ReviewPage() {
  const { queue, current, index, show, previous, next } = useReviewQueue()
  const [returning, setReturning] = useState<PendingReview>()
  const [returnedLinkIds, setReturnedLinkIds] = useState<string[]>([])

  return (
    <Page
      title="Review"
      subtitle={current && `${index + 1} of ${queue.length}`}
      actions={current && <ItemStepper onPrevious={previous} onNext={next} />}
    >
      {current ? (
        <div className="flex min-h-0 flex-1">
          <ReviewQueue queue={queue} current={current} onChoose={show} />
          <div className="flex min-w-0 flex-1 flex-col">
            <Evidence key={current.submission.id} review={current} />
            <DecisionBar review={current} onReturn={() => setReturning(current)} />
          </div>
        </div>
      ) : (
        <EmptyState
          icon={ClipboardCheck}
          title="Nothing to review"
          message="Work that contractors submit through their links waits here for a decision."
        >
          {returnedLinkIds.length > 0 && <TellContractors linkIds={returnedLinkIds} />}
        </EmptyState>
      )}
      {returning && (
        <ReturnDialog
          review={returning}
          onReturned={() => setReturnedLinkIds([...returnedLinkIds, returning.submission.linkId])}
          onClose={() => setReturning(undefined)}
        />
      )}
    </Page>
  )
}
