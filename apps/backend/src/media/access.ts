import { ApiError, type UploadTarget } from "@fixvouch/api"
import type { Context } from "../context"
import type { Exchange } from "../http/body"
import { requireAccess, requireOwnerAccess } from "../projects/access"
import { type RateLimit, spend } from "../rate-limits/operations"
import { authenticate, sessionToken } from "../sign-in/sessions"
import { canSeePhoto, visitorOf } from "../visits/visitor"
import { type MediaOwner, userCanSee } from "./queries"

const UPLOADS: RateLimit = { name: "photos today", max: 20_000, minutes: 24 * 60 }

export async function requireUploader(
  context: Context,
  exchange: Exchange,
  target: Exclude<UploadTarget, { linkId: string }>,
): Promise<MediaOwner> {
  const { db, user } = await authenticate(context, exchange)
  if ("projectId" in target) {
    await requireAccess(db, target.projectId, user.id, "edit")
  } else {
    await requireOwnerAccess(db, target.brandOwnerId, user.id, "editBranding")
  }
  await spend(context, UPLOADS, user.id)
  return target
}

/** A key is no permission. Someone else's photo looks like one that does not exist. */
export async function requireViewer(context: Context, exchange: Exchange, key: string) {
  // One browser may hold both a contractor's cookie and a portal session.
  const visitor = visitorOf(context, exchange)
  if (await canSeePhoto(visitor, key)) return
  if (visitor.cookie && !sessionToken(exchange.request)) throw noSuchPhoto()

  const { db, user } = await authenticate(context, exchange)
  if (!(await userCanSee(db, key, user.id))) throw noSuchPhoto()
}

export function noSuchPhoto(): ApiError {
  return new ApiError("not_found", "There is no such photo.")
}
