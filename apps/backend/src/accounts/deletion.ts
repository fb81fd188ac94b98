import { ApiError } from "@fixvouch/api"
import { subHours } from "date-fns"
import type { Caller, Context } from "../context"
import type { Sql } from "../database/database"
import { revokeLinks } from "../links/end-links"
import { withProjectLock } from "../projects/write-project"
import * as queries from "./deletion-queries"
import { lockAccount } from "./lock-account"
import { revokeSharedLinks } from "./shared-links"

/** Long enough for any upload that was under way to end, so that the purge misses no file. */
const PURGE_AFTER_HOURS = 24

/** Ends all access at once. The rows go with the purge, and their files with the next sweep. */
export function deleteAccount(caller: Caller): Promise<void> {
  const { db, user, now } = caller
  return db.transaction(async (sql) => {
    await queries.lockCompaniesOf(sql, user)
    await lockAccount(sql, user.id)

    const companies = await queries.findWhoIsLeft(sql, user.id)
    const leaderless = companies.find(({ members, admins }) => members > 0 && admins === 0)
    if (leaderless) {
      throw new ApiError(
        "conflict",
        `You are the only admin of ${leaderless.name}. Make someone else an admin first.`,
      )
    }

    const closingIds = companies.filter(({ members }) => members === 0).map(({ id }) => id)
    await revokeSharedLinks(caller, sql, { userId: user.id })
    await closeProjects(caller, sql, [user.id, ...closingIds])
    await queries.deleteMemberships(sql, user, closingIds)
    await queries.markUserDeleted(sql, user, now())
  })
}

/** Their links end too, whoever shared them. */
async function closeProjects({ user, now }: Caller, sql: Sql, ownerIds: string[]) {
  for (const { id } of await queries.markProjectsDeleted(sql, ownerIds, now())) {
    await withProjectLock({ sql, actorId: user.id, now }, id, revokeLinks)
  }
}

export function purgeDeletedAccounts({ db, now }: Context): Promise<void> {
  return queries.purgeUsers(db, subHours(now(), PURGE_AFTER_HOURS))
}
