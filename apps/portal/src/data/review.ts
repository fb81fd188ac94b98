import { endpoints } from "@fixvouch/api"
import type { PendingReview } from "@fixvouch/domain"
import { api } from "@/lib/api"
import { thenRefresh } from "./records"

type Decision = { decision: "accepted" } | { decision: "returned"; reason: string }

export function decide({ item: { projectId }, submission }: PendingReview, decision: Decision) {
  const input = { projectId, submissionId: submission.id, ...decision }
  return thenRefresh(projectId, api.call(endpoints.decideSubmission, input))
}
