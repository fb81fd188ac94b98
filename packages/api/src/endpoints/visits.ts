// The contractor's side of a link. Each call answers `link_inactive` once the link has ended, and
// `pin_needed` to a browser that has to open it first.
import { pinInput } from "@fixvouch/domain"
import { z } from "zod"
import { done, endpoint, id } from "../endpoint"
import { visitItemSchema, visitSchema, workSchema } from "../visits"

/** Gives the browser the HttpOnly cookie that the other calls, uploads and photos need. */
export const openLink = endpoint({
  method: "post",
  path: "/visits",
  input: z.object({ token: z.string(), pin: pinInput.optional() }),
  output: visitSchema,
})

export const listVisitItems = endpoint({
  method: "get",
  path: "/visits/:linkId/items",
  input: z.object({ linkId: id }),
  output: z.array(visitItemSchema),
})

export const removeUpload = endpoint({
  method: "delete",
  path: "/visits/:linkId/uploads/:uploadId",
  input: z.object({ linkId: id, uploadId: id }),
  output: done,
})

/** The caller chooses the id, so a repeat after a lost reply makes no second submission. */
export const submitWork = endpoint({
  method: "post",
  path: "/visits/:linkId/submissions",
  input: workSchema,
  output: visitItemSchema,
})
