import { endpoints } from "@fixvouch/api"
import type { PendingReview, Submission } from "@fixvouch/domain"
import { useMutation } from "@tanstack/react-query"
import { haptics } from "@/lib/haptics"
import { notify } from "@/lib/notify"
import { requireSession, useSession } from "./use-session"

type Decision = { decision: "accepted" } | { decision: "returned"; reason: string }

/** A decision goes straight to the server. It is never kept for later. */
export function useDecide(
  { item, submission }: PendingReview,
  onDecided: (made: Submission) => void,
) {
  const session = useSession()
  const key = { projectId: item.projectId, submissionId: submission.id }

  return useMutation({
    mutationFn: (made: Decision) =>
      requireSession(session).api.call(endpoints.decideSubmission, { ...key, ...made }),
    onSuccess(_, made) {
      if (made.decision === "accepted") haptics.success()
      else haptics.warning()
      notify.success(`Item ${item.number} ${made.decision}`)
      onDecided({ ...submission, ...made })
    },
    // After a refusal too: it brings the colleague's decision, or her changed role.
    onSettled: () => void session?.sync.inBackground(),
  })
}
