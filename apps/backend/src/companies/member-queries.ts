import type { Membership } from "@fixvouch/api"
import type { CompanyRole } from "@fixvouch/domain"
import type { User } from "../context"
import type { Sql } from "../database/database"

export interface MembershipKey {
  companyId: string
  membershipId: string
}

export interface Invitation {
  companyId: string
  email: string
  role: CompanyRole
}

export function findMembers(sql: Sql, companyId: string, now: Date) {
  return sql.query<Membership>(
    `select memberships.id, user_id, coalesce(email, invited_email) as email, display_name, role,
       status,
       (select count(*) from contractor_links as links join projects on projects.id = project_id
        where links.id in (select link_id from link_tokens where shared_by = user_id)
          and owner_id = $1 and revoked_at is null and expires_at > $2
       ) as live_links
     from memberships left join users on users.id = user_id
     where company_id = $1
     order by lower(coalesce(display_name, email, invited_email))`,
    [companyId, now],
  )
}

export async function hasAdmin(sql: Sql, companyId: string): Promise<boolean> {
  const admins = await sql.query(
    "select from memberships where company_id = $1 and role = 'admin' and status = 'active'",
    [companyId],
  )
  return admins.length > 0
}

/** False if the company has no such member. */
export async function updateRole(sql: Sql, key: MembershipKey, role: CompanyRole, now: Date) {
  const updated = await sql.query(
    `update memberships set role = $3, role_since = case when role = $3 then role_since else $4 end
     where company_id = $1 and id = $2 returning id`,
    [key.companyId, key.membershipId, role, now],
  )
  return updated.length > 0
}

/** Returns the user whose membership it was, if it had one. */
export async function deleteMembership(sql: Sql, key: MembershipKey) {
  const [deleted] = await sql.query<{ userId: string | null }>(
    "delete from memberships where company_id = $1 and id = $2 returning user_id",
    [key.companyId, key.membershipId],
  )
  return deleted?.userId
}

/** False if she was no member. */
export async function deleteMembershipOf(sql: Sql, companyId: string, userId: string) {
  const deleted = await sql.query(
    "delete from memberships where company_id = $1 and user_id = $2 returning id",
    [companyId, userId],
  )
  return deleted.length > 0
}

/** Returns the company's name, or nothing if the address is a member's already. */
export async function saveInvitation(sql: Sql, { companyId, email, role }: Invitation, now: Date) {
  const [company] = await sql.query<{ name: string }>(
    `insert into memberships (company_id, invited_email, role, role_since, status)
     select $1, $2, $3, $4, 'invited'
     where not exists (
       select from memberships join users on users.id = user_id where company_id = $1 and email = $2
     )
     on conflict (invited_email, company_id) do update set role = excluded.role
     returning (select name from companies where id = $1)`,
    [companyId, email, role, now],
  )
  return company?.name
}

export async function findInvitation(sql: Sql, invitationId: string, user: User) {
  const [invitation] = await sql.query<{ companyId: string; accepted: boolean }>(
    `select company_id, status = 'active' as accepted from memberships
     where id = $1 and (invited_email = $2 or user_id = $3)`,
    [invitationId, user.email, user.id],
  )
  return invitation
}

/** False if the invitation is no longer open. */
export async function acceptInvitation(sql: Sql, invitationId: string, userId: string, now: Date) {
  const accepted = await sql.query(
    `update memberships set status = 'active', user_id = $2, invited_email = null, role_since = $3
     where id = $1 and status = 'invited' returning id`,
    [invitationId, userId, now],
  )
  return accepted.length > 0
}

export async function deleteInvitation(sql: Sql, invitationId: string, email: string) {
  await sql.query("delete from memberships where id = $1 and invited_email = $2", [
    invitationId,
    email,
  ])
}
