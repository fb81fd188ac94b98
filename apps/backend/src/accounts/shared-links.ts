import type { Caller } from "../context"
import type { Sql } from "../database/database"
import { revokeLinks } from "../links/end-links"
import { withProjectLock } from "../projects/write-project"
import { findSharedLinks, type Sharer } from "./queries"

/** Revokes the live links that a user has shared, inside the caller's transaction. */
export async function revokeSharedLinks({ user, now }: Caller, sql: Sql, sharer: Sharer) {
  for (const { projectId, linkIds } of await findSharedLinks(sql, sharer, now())) {
    await withProjectLock({ sql, actorId: user.id, now }, projectId, (write) =>
      revokeLinks(write, linkIds),
    )
  }
}
