import { can, NO_COMPLETION_PHOTOS, type PendingReview } from "@fixvouch/domain"
import { useMutation } from "@tanstack/react-query"
import { Check, Undo2 } from "lucide-react"
import { Banner, Button } from "@/components/ui"
import { decide } from "@/data/review"
import { useProject } from "@/hooks/use-project"
import { useShortcut } from "@/hooks/use-shortcut"
import { notify } from "@/lib/notices"

interface DecisionBarProps {
  review: PendingReview
  onReturn: () => void
}

export function DecisionBar({ review, onReturn }: DecisionBarProps) {
  const { records, role } = useProject()
  const hasPhotos = records.photos.some(({ submissionId }) => submissionId === review.submission.id)
  return (
    <div className="flex shrink-0 flex-col gap-3 border-t px-4 py-3 lg:px-6">
      {!hasPhotos && <Banner tone="warning" title={NO_COMPLETION_PHOTOS} />}
      {can(role, "acceptWork") ? (
        <Decisions review={review} onReturn={onReturn} />
      ) : (
        <p className="py-2 text-muted-foreground">A manager or an admin decides on this work.</p>
      )}
    </div>
  )
}

function Decisions({ review, onReturn }: DecisionBarProps) {
  const { mutate, isPending } = useMutation({
    mutationFn: (accepted: PendingReview) => decide(accepted, { decision: "accepted" }),
    onSuccess: (_, { item }) => notify(`Accepted item #${item.number}`),
  })
  const accept = () => mutate(review)
  useShortcut("a", isPending ? undefined : accept)
  useShortcut("r", isPending ? undefined : onReturn)

  return (
    <div className="flex justify-end gap-2 *:h-11 *:min-w-36">
      <Button icon={Undo2} shortcut="R" disabled={isPending} onClick={onReturn}>
        Return
      </Button>
      <Button
        variant="primary"
        icon={Check}
        shortcut="A"
        busy={isPending}
        // The second half of a double click would accept the next item unseen.
        onClick={(event) => event.detail < 2 && accept()}
      >
        Accept
      </Button>
    </div>
  )
}
