import { ApiError, type endpoints } from "@fixvouch/api"
import { alreadyDecided, FORMER_MEMBER } from "@fixvouch/domain"
import type { z } from "zod"
import type { Caller } from "../context"
import { findItems, takeOffLiveLinks } from "../projects/item-queries"
import { writeProject } from "../projects/write-project"
import { type Decision, findSubmission, saveDecision, type SubmissionState } from "./queries"
import { saveStep } from "./save-step"

export function decide(
  caller: Caller,
  input: z.output<typeof endpoints.decideSubmission.input>,
): Promise<void> {
  const { projectId, submissionId, decision } = input
  const reason = input.decision === "returned" ? input.reason : null

  return writeProject(caller, projectId, { permission: "acceptWork" }, async (write) => {
    const submission = await findSubmission(write, submissionId)
    if (!submission) throw new ApiError("not_found", "This project has no such submission.")
    if (submission.decision !== "pending") {
      return requireRepeat(submission, write.actorId, { decision, reason })
    }

    const [item] = await findItems(write, [submission.itemId])
    if (!item || item.record.deletedAt) throw new ApiError("deleted", "This item has been deleted.")
    await saveDecision(write, submissionId, { decision, reason })
    const record = { ...item.record, returnReason: reason }
    await saveStep(write, { ...item, record }, decision === "accepted" ? "accept" : "return")

    // After "not my trade", a manager may well pick another contractor before she returns it.
    const reassigned = record.contractorId !== submission.contractorId
    if (decision === "returned" && reassigned) await takeOffLiveLinks(write, [record.id])
  })
}

/** Only one's own decision, sent again after a lost reply, gets past one that is already made. */
function requireRepeat(made: SubmissionState, userId: string, wanted: Decision): void {
  const isOwn = made.decidedBy === userId
  if (isOwn && made.decision === wanted.decision && made.reason === wanted.reason) return

  const who = isOwn ? "You" : (made.deciderName ?? FORMER_MEMBER)
  throw new ApiError("conflict", alreadyDecided(who, made))
}
