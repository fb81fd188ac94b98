import { returnReasonInput } from "@fixvouch/domain"
import { z } from "zod"
import { done, endpoint, id } from "../endpoint"

const oneSubmission = z.object({ projectId: id, submissionId: id })

/** Whoever decides second gets `conflict`, with a message that says who decided what. */
export const decideSubmission = endpoint({
  method: "put",
  path: "/projects/:projectId/submissions/:submissionId/decision",
  input: z.discriminatedUnion("decision", [
    oneSubmission.extend({ decision: z.literal("accepted") }),
    oneSubmission.extend({ decision: z.literal("returned"), reason: returnReasonInput }),
  ]),
  output: done,
})
