import { ApiError } from "@fixvouch/api"
import type { Request } from "express"
import { accountDeleted } from "../accounts/lock-account"
import type { Caller, Context } from "../context"
import type { Exchange } from "../http/body"
import { readCookie } from "../http/cookies"
import { hashToken } from "../secrets"
import { findSession } from "./queries"

export const SESSION_COOKIE = "fixvouch_session"

/** The phone's bearer token, or the portal's cookie. */
export function sessionToken(request: Request): string {
  const bearer = request.get("Authorization")?.match(/^Bearer (.+)$/i)?.[1]
  return bearer ?? readCookie(request, SESSION_COOKIE) ?? ""
}

export async function authenticate(context: Context, { request }: Exchange): Promise<Caller> {
  const session = await findSession(context.db, hashToken(sessionToken(request)), context.now())
  if (!session) throw new ApiError("signed_out", "Sign in to carry on.")
  if (!session.user) throw accountDeleted()
  return { ...context, user: session.user }
}
