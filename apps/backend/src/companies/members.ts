import { ApiError } from "@fixvouch/api"
import { can, type CompanyRole } from "@fixvouch/domain"
import { findOwnerRole } from "../accounts/queries"
import { revokeSharedLinks } from "../accounts/shared-links"
import type { Caller } from "../context"
import type { Sql } from "../database/database"
import { lockOwner } from "../plans/queries"
import { manageCompany } from "./manage-company"
import * as queries from "./member-queries"

export async function listMembers({ db, user, now }: Caller, { companyId }: { companyId: string }) {
  const role = await findOwnerRole(db, companyId, user.id)
  if (!role) throw new ApiError("forbidden", "You are not a member of this company.")

  const members = await queries.findMembers(db, companyId, now())
  return members.filter((member) => member.status === "active" || can(role, "manageCompany"))
}

export function changeRole(caller: Caller, change: queries.MembershipKey & { role: CompanyRole }) {
  return manageCompany(caller, change.companyId, async (sql) => {
    const found = await queries.updateRole(sql, change, change.role, caller.now())
    if (!found) throw new ApiError("not_found", "That person is no longer in the company.")
    await requireAdminLeft(sql, change.companyId)
  })
}

export function removeMember(
  caller: Caller,
  removal: queries.MembershipKey & { revokeLinks: boolean },
) {
  const { companyId } = removal
  return manageCompany(caller, companyId, async (sql) => {
    const userId = await queries.deleteMembership(sql, removal)
    await requireAdminLeft(sql, companyId)
    if (userId && removal.revokeLinks) await revokeSharedLinks(caller, sql, { userId, companyId })
  })
}

export function leaveCompany({ db, user }: Caller, { companyId }: { companyId: string }) {
  return db.transaction(async (sql) => {
    await lockOwner(sql, companyId)
    const wasMember = await queries.deleteMembershipOf(sql, companyId, user.id)
    if (wasMember) await requireAdminLeft(sql, companyId)
  })
}

/** Asked after the change, which the refusal then rolls back. */
async function requireAdminLeft(sql: Sql, companyId: string): Promise<void> {
  if (await queries.hasAdmin(sql, companyId)) return
  throw new ApiError("conflict", "A company needs an admin. Make someone else an admin first.")
}
