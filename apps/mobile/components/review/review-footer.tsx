import {
  alreadyDecided,
  can,
  NO_COMPLETION_PHOTOS,
  type PendingReview,
  personName,
  STATUS_TONES,
  type Submission,
} from "@fixvouch/domain"
import { Banner, Button } from "@/components/ui"
import { Eye, ImageOff } from "@/components/ui/icons"
import type { OpenProject } from "@/hooks/use-project"
import { evidenceOf } from "@/lib/evidence"
import { DecisionButtons } from "./decision-buttons"

interface ReviewFooterProps {
  project: OpenProject
  review: PendingReview
  onDecided: (made: Submission) => void
  onNext: () => void
}

/** The decision, or why it is not hers to make. */
export function ReviewFooter({ project, review, onDecided, onNext }: ReviewFooterProps) {
  const { item, submission } = review
  const { decision, decidedBy } = submission

  if (decision !== "pending" || item.deletedAt) {
    const who = decidedBy === project.store.userId ? "You" : personName(project.people, decidedBy)
    return (
      <>
        {decision === "pending" ? (
          <Banner title="This item has just been deleted." />
        ) : (
          <Banner tone={STATUS_TONES[decision]} title={alreadyDecided(who, submission)} />
        )}
        <Button label="Next" onPress={() => onNext()} />
      </>
    )
  }

  return (
    <>
      {evidenceOf(project, submission.id).completion.length === 0 && (
        <Banner tone="warning" icon={ImageOff} title={NO_COMPLETION_PHOTOS} />
      )}
      {can(project.role, "acceptWork") ? (
        <DecisionButtons key={submission.id} review={review} onDecided={onDecided} />
      ) : (
        <Banner icon={Eye} title="You are a viewer. An admin or a manager decides." />
      )}
    </>
  )
}
