import { brandingInput, deletionInput, displayNameInput } from "@fixvouch/domain"
import { z } from "zod"
import { done, endpoint, id } from "../endpoint"
import { accountSchema } from "../resources"

export const updateAccount = endpoint({
  method: "patch",
  path: "/account",
  input: z.object({ displayName: displayNameInput, submissionEmails: z.boolean() }).partial(),
  output: accountSchema,
})

/** The owner is the caller or one of her companies. On the free plan it gets `plan_limit`. */
export const saveBranding = endpoint({
  method: "put",
  path: "/branding/:ownerId",
  input: brandingInput.extend({ ownerId: id }),
  output: accountSchema,
})

/** Sent after a purchase or a restore, and again whenever the store reports a change. */
export const submitReceipt = endpoint({
  method: "put",
  path: "/account/receipt",
  input: z.object({
    receipt: z.string().regex(/^[ -~]{1,200000}$/, "The receipt must be the store's own text."),
  }),
  output: accountSchema,
})

/** The last admin of a company with other members gets `conflict`, which names the company. */
export const deleteAccount = endpoint({
  method: "post",
  path: "/account/deletion",
  input: deletionInput,
  output: done,
})
