// A contractor has no account. His browser holds one cookie, and each link that it has opened
// keeps that cookie's hash.
import { ApiError } from "@fixvouch/api"
import type { Context } from "../context"
import type { Sql } from "../database/database"
import type { Exchange } from "../http/body"
import { readCookie } from "../http/cookies"
import { linkInactive } from "../links/link-inactive"
import { projectTransaction, type ProjectWrite, withProjectLock } from "../projects/write-project"
import { hashToken } from "../secrets"
import { findLiveLink, visitorCanSee } from "./access-queries"

export const VISITOR_COOKIE = "fixvouch_visitor"

/** The context of a request from the contractor page. */
export interface Visitor extends Context {
  /** Empty until the browser has opened a link. */
  cookie: string
}

export function visitorOf(context: Context, { request }: Exchange): Visitor {
  return { ...context, cookie: readCookie(request, VISITOR_COOKIE) ?? "" }
}

export async function requireLiveLink(visitor: Visitor, linkId?: string, sql: Sql = visitor.db) {
  const link = linkId && (await findLiveLink(sql, linkId, hashToken(visitor.cookie), visitor.now()))
  if (!link) throw linkInactive()
  return link
}

/** A lock stops only the PIN prompt, so a stranger's guesses cannot throw the contractor out. */
export async function requireAdmitted(visitor: Visitor, linkId: string, sql?: Sql) {
  const link = await requireLiveLink(visitor, linkId, sql)
  if (!link.admitted) throw pinNeeded()
  return link
}

/** A contractor's write. Access is checked again under the lock, as a revoke may have come first. */
export async function writeThroughLink<T>(
  visitor: Visitor,
  linkId: string,
  work: (write: ProjectWrite) => Promise<T>,
): Promise<T> {
  const { projectId } = await requireAdmitted(visitor, linkId)
  return projectTransaction(visitor.db, projectId, (sql) =>
    withProjectLock({ sql, actorId: null, now: visitor.now }, projectId, async (write) => {
      await requireAdmitted(visitor, linkId, sql)
      return work(write)
    }),
  )
}

export async function canSeePhoto({ db, cookie, now }: Visitor, key: string): Promise<boolean> {
  return cookie !== "" && visitorCanSee(db, key, hashToken(cookie), now())
}

export function pinNeeded(): ApiError {
  return new ApiError("pin_needed", "Enter the PIN to open this link.")
}
