import { useNavigation, usePreventRemove } from "@react-navigation/native"
import { useState } from "react"
import { SharingGate } from "@/components/links/sharing-gate"
import { QueueBar } from "@/components/review/queue-bar"
import { ReviewFooter } from "@/components/review/review-footer"
import { ReviewSummary } from "@/components/review/review-summary"
import { SubmissionView } from "@/components/review/submission-view"
import { Banner, Button, Screen, ScrollScreen } from "@/components/ui"
import { WifiOff } from "@/components/ui/icons"
import type { OpenProject } from "@/hooks/use-project"
import { useReturns } from "@/hooks/use-returns"
import { useReview } from "@/hooks/use-review"
import { useSyncState } from "@/hooks/use-session"
import type { ScreenProps } from "@/navigation/routes"

export function ReviewScreen({ route: { params } }: ScreenProps<"Review">) {
  return (
    <SharingGate projectId={params.projectId} title="Review" readOnly>
      {(project) => <Review project={project} firstItemId={params.itemId} />}
    </SharingGate>
  )
}

interface ReviewProps {
  project: OpenProject
  firstItemId: string | undefined
}

function Review({ project, firstItemId }: ReviewProps) {
  const navigation = useNavigation()
  const offline = useSyncState()?.problem?.code === "offline"
  const { queue, current, decided, show, moveOn, noteDecision } = useReview(project, firstItemId)
  const returns = useReturns(project, decided)
  const header = { title: "Review", subtitle: project.project.name }

  // Leaving early also ends on the summary, if a contractor would not hear of returned work.
  const [stopped, setStopped] = useState(false)
  const hasUntold = returns.some(({ mailed }) => !mailed)
  usePreventRemove(hasUntold && Boolean(current) && !stopped, () => setStopped(true))

  if (!current || stopped) {
    const done = <Button label="Done" variant="secondary" onPress={() => navigation.goBack()} />
    return (
      <ScrollScreen {...header} footer={decided.length > 0 && done}>
        <ReviewSummary
          project={project}
          decided={decided}
          returns={returns}
          waiting={queue.length}
        />
      </ScrollScreen>
    )
  }

  return (
    <Screen
      {...header}
      footer={
        <ReviewFooter project={project} review={current} onDecided={noteDecision} onNext={moveOn} />
      }
    >
      <QueueBar queue={queue} shownId={current.submission.id} onShow={show} />
      {offline && (
        <Banner
          icon={WifiOff}
          title="Offline. A decision needs a connection."
          className="mx-4 my-1"
        />
      )}
      <SubmissionView key={current.submission.id} project={project} review={current} />
    </Screen>
  )
}
