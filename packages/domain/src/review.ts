// What a reviewer has to know besides the evidence, on the phone and in the portal alike.
import { isLive, type LinkState } from "./links"
import type { Contractor, Item, Submission } from "./records"

export const COMMON_RETURN_REASONS = [
  "Not finished",
  "Please send a photo",
  "The photo doesn't show the repair",
  "Needs cleaning up",
]

export function isEditedSince({ snapshot }: Submission, item: Item): boolean {
  return (
    item.description !== snapshot.description ||
    item.location !== snapshot.location ||
    item.notes !== snapshot.notes
  )
}

/** The rounds of the same item that were returned before this one, latest first. */
export function earlierReturns(current: Submission, submissions: Submission[]): Submission[] {
  return submissions
    .filter(({ itemId, decision }) => itemId === current.itemId && decision === "returned")
    .filter(({ submittedAt }) => submittedAt < current.submittedAt)
    .sort((a, b) => Date.parse(b.submittedAt) - Date.parse(a.submittedAt))
}

/** For whoever decides second. */
export function alreadyDecided(who: string, made: Pick<Submission, "decision" | "reason">): string {
  const ending = made.reason ? `: “${made.reason}”` : "."
  return `${who} already ${made.decision} this work${ending}`
}

/** Whether an e-mail tells the link's contractor of returned work, with a way to submit it again. */
export function hearsOfReturns(
  link: { contractorId: string; state: LinkState },
  contractors: Contractor[],
): boolean {
  const contractor = contractors.find(({ id }) => id === link.contractorId)
  return isLive(link.state) && Boolean(contractor?.contactEmail) && !contractor?.deletedAt
}
