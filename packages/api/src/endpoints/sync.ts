import { MAX_PUSH_CHANGES } from "@fixvouch/domain"
import { z } from "zod"
import { endpoint, id, noInput } from "../endpoint"
import { accountSchema, projectListingSchema, recordPageSchema, refusalSchema } from "../resources"

/**
 * Opaque; left out to start from nothing. One from a state that the server does not have, as after
 * a restore from a backup, gets `cursor_unknown`.
 */
const cursor = z.string().max(200).optional()

/** The account and every project that it can see, deleted ones too. */
export const getOverview = endpoint({
  method: "get",
  path: "/overview",
  input: noInput,
  output: z.object({
    serverTime: z.string(),
    account: accountSchema,
    projects: z.array(projectListingSchema),
  }),
})

/**
 * Why a device's project is not in the overview. It is `withdrawn` if it was deleted or the user was
 * removed. What is lost, the server lacks without anyone's wish, as after a restore from a backup.
 */
export const explainAbsence = endpoint({
  method: "get",
  path: "/projects/:projectId/absence",
  input: z.object({ projectId: id, companyId: id.optional(), cursor }),
  output: z.object({
    reason: z.enum(["none", "withdrawn", "project_lost", "access_lost", "company_lost"]),
  }),
})

export const pull = endpoint({
  method: "get",
  path: "/projects/:projectId/records",
  input: z.object({ projectId: id, cursor }),
  output: recordPageSchema,
})

/** Answers with the page after the cursor, plus the server's copy of every pushed record. */
export const push = endpoint({
  method: "post",
  path: "/projects/:projectId/changes",
  gzip: true,
  input: z.object({
    projectId: id,
    cursor,
    deviceId: z.string().regex(/^[\w-]{1,36}$/),
    sentAt: z.int().min(0),
    // The server checks each against `changeSchema`, so that a bad one does not hold up the rest.
    changes: z
      .array(z.looseObject({ id }))
      .max(MAX_PUSH_CHANGES, `A push can hold at most ${MAX_PUSH_CHANGES} changes.`),
  }),
  output: recordPageSchema.extend({ refusals: z.array(refusalSchema) }),
})
