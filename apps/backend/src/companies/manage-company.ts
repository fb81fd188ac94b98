import type { Caller } from "../context"
import type { Sql } from "../database/database"
import { lockOwner } from "../plans/queries"
import { requireOwnerAccess } from "../projects/access"

/** An admin's write. Her role is read under the lock, so two admins cannot remove each other. */
export function manageCompany<T>(
  { db, user }: Caller,
  companyId: string,
  work: (sql: Sql) => Promise<T>,
): Promise<T> {
  return db.transaction(async (sql) => {
    await lockOwner(sql, companyId)
    await requireOwnerAccess(sql, companyId, user.id, "manageCompany")
    return work(sql)
  })
}
