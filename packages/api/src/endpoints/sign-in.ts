import { emailInput, signInCodeInput } from "@fixvouch/domain"
import { z } from "zod"
import { done, endpoint, id, noInput } from "../endpoint"
import { accountSchema } from "../resources"

export const requestCode = endpoint({
  method: "post",
  path: "/sign-in/codes",
  input: z.object({ email: emailInput }),
  output: done,
})

const credentials = z.object({ email: emailInput, code: signInCodeInput })

/** `formerUserId` is whom the phone last knew by this address. It has no say in who signs in. */
export const signIn = endpoint({
  method: "post",
  path: "/sessions",
  input: credentials.extend({ formerUserId: id.optional() }),
  output: z.object({ token: z.string(), account: accountSchema, formerUserDeleted: z.boolean() }),
})

/** The session goes into an HttpOnly cookie, which `<img>` sends and no script can read. */
export const signInToPortal = endpoint({
  method: "post",
  path: "/sessions/portal",
  input: credentials,
  output: accountSchema,
})

export const signOut = endpoint({
  method: "delete",
  path: "/sessions/current",
  input: noInput,
  output: done,
})
