import { type PendingReview, reviewQueue } from "@fixvouch/domain"
import { useSearchParams } from "react-router"
import { useProject } from "./use-project"

/** The queue, and the place in it that the address names. */
export function useReviewQueue() {
  const { items, submissions } = useProject().records
  const [params, setParams] = useSearchParams()
  const queue = reviewQueue(items, submissions)
  const itemId = params.get("item")

  // Once the named item is decided, the one that was submitted after it takes its place.
  const rounds = submissions.filter((submission) => submission.itemId === itemId)
  const current =
    queue.find(({ item }) => item.id === itemId) ??
    queue.find(({ submission }) =>
      rounds.every((round) => round.submittedAt <= submission.submittedAt),
    ) ??
    queue[0]
  const index = current ? queue.indexOf(current) : 0

  const show = ({ item }: PendingReview) =>
    setParams({ item: item.id }, { replace: true, flushSync: true })

  function stepTo(offset: number) {
    const neighbour = queue[index + offset]
    return neighbour && (() => show(neighbour))
  }

  return { queue, current, index, show, previous: stepTo(-1), next: stepTo(1) }
}
