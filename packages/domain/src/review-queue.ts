import type { Item, Submission } from "./records"

export interface PendingReview<T extends Item = Item> {
  item: T
  submission: Submission
}

/** The work that waits for a decision, longest waiting first. */
export function reviewQueue<T extends Item>(
  items: T[],
  submissions: Submission[],
): PendingReview<T>[] {
  const pending = new Map(
    submissions
      .filter((submission) => submission.decision === "pending")
      .map((submission) => [submission.itemId, submission]),
  )
  return items
    .flatMap((item) => {
      const submission = pending.get(item.id)
      return submission && !item.deletedAt ? [{ item, submission }] : []
    })
    .sort((a, b) => Date.parse(a.submission.submittedAt) - Date.parse(b.submission.submittedAt))
}
