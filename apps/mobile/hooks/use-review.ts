import { reviewQueue, type Submission } from "@fixvouch/domain"
import { useEffect, useState } from "react"
import type { OpenProject } from "./use-project"
import { useSession } from "./use-session"

/** The reviewer's place in the queue, and what she has decided since she opened it. */
export function useReview(project: OpenProject, firstItemId?: string) {
  const session = useSession()
  useEffect(() => void session?.sync.inBackground(), [session])

  // Her decisions count at once here, although the records follow only with the next pull.
  const [decided, setDecided] = useState<Submission[]>([])
  const queue = reviewQueue(project.items, project.submissions).filter(
    ({ submission }) => !decided.some(({ id }) => id === submission.id),
  )

  // Only she turns the page. If sync did, her tap could accept work that she has not seen.
  const [shownId, show] = useState<string>()
  const submission = project.submissions.find(({ id }) => id === shownId)
  const item = project.items.find(({ id }) => id === submission?.itemId)
  const current = submission && item && { item, submission }
  const first = queue.find((waiting) => waiting.item.id === firstItemId) ?? queue[0]
  if (!current && first) show(first.submission.id)

  function moveOn() {
    const place = queue.findIndex((waiting) => waiting.submission.id === shownId)
    const next = queue[place + 1] ?? queue.find((waiting) => waiting.submission.id !== shownId)
    // She may have turned the page herself while a slow decision was on its way.
    show((now) => (now === shownId ? next?.submission.id : now))
  }

  function noteDecision(made: Submission) {
    setDecided((earlier) => [...earlier, made])
    moveOn()
  }

  return { queue, current, decided, show, moveOn, noteDecision }
}
