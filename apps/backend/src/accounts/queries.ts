import type { Account, Company } from "@fixvouch/api"
import type { Branding, Role } from "@fixvouch/domain"
import type { Sql } from "../database/database"

const BRANDING = `json_build_object('name', brand_name, 'color', brand_color, 'logoKey', brand_logo_key)`

export async function findProfile(sql: Sql, userId: string, now: Date) {
  const [profile] = await sql.query<Omit<Account, "usage" | "companies" | "invitations">>(
    `select id, email, display_name, submission_emails, pro_renews_at, ${BRANDING} as branding,
       coalesce(pro_renews_at > $2, false) as is_pro,
       case when pro_renews_at <= $2 then 'expired' else pro_state end as pro_state
     from users where id = $1`,
    [userId, now],
  )
  return profile
}

export function findCompanies(sql: Sql, userId: string) {
  return sql.query<Omit<Company, "usage">>(
    `select companies.id, name, role, ${BRANDING} as branding
     from memberships join companies on companies.id = company_id
     where user_id = $1 order by name, companies.id`,
    [userId],
  )
}

export function findInvitations(sql: Sql, email: string) {
  return sql.query<Account["invitations"][number]>(
    `select memberships.id, name as company_name, role
     from memberships join companies on companies.id = company_id
     where invited_email = $1 order by name, memberships.id`,
    [email],
  )
}

/** The user's role towards an owner, which is she herself or a company. */
export async function findOwnerRole(sql: Sql, ownerId: string, userId: string) {
  const [found] = await sql.query<{ role: Role }>(
    `select 'owner' as role where $1::uuid = $2::uuid
     union all
     select role from memberships where company_id = $1 and user_id = $2`,
    [ownerId, userId],
  )
  return found?.role
}

/** False if the account is deleted. */
export async function lockUser(sql: Sql, userId: string): Promise<boolean> {
  const users = await sql.query(
    "select from users where id = $1 and deleted_at is null for no key update",
    [userId],
  )
  return users.length > 0
}

export type ProfileChanges = Partial<Pick<Account, "displayName" | "submissionEmails">>

export async function updateProfile(sql: Sql, userId: string, changes: ProfileChanges) {
  const { displayName, submissionEmails } = changes
  await sql.query(
    `update users set display_name = case when $2 then $3 else display_name end,
       submission_emails = coalesce($4, submission_emails)
     where id = $1`,
    [userId, displayName !== undefined, displayName, submissionEmails],
  )
}

export async function isLogoOf(sql: Sql, ownerId: string, key: string): Promise<boolean> {
  const logos = await sql.query(
    "select from media where key = $1 and brand_owner_id = $2 for key share",
    [key, ownerId],
  )
  return logos.length > 0
}

/** The owner is a user or a company, so one of the two updates finds its row. */
export async function updateBranding(sql: Sql, ownerId: string, branding: Branding) {
  await sql.query(
    `with personal as (
       update users set brand_name = $2, brand_color = $3, brand_logo_key = $4 where id = $1
     )
     update companies set brand_name = $2, brand_color = $3, brand_logo_key = $4 where id = $1`,
    [ownerId, branding.name, branding.color, branding.logoKey],
  )
}

/** Without a company, it means her links in every project. */
export interface Sharer {
  userId: string
  companyId?: string
}

export function findSharedLinks(sql: Sql, { userId, companyId }: Sharer, now: Date) {
  return sql.query<{ projectId: string; linkIds: string[] }>(
    `select project_id, array_agg(links.id) as link_ids
     from contractor_links as links join projects on projects.id = project_id
     where links.id in (select link_id from link_tokens where shared_by = $1)
       and owner_id = coalesce($2, owner_id) and revoked_at is null and expires_at > $3
     group by project_id order by project_id`,
    [userId, companyId, now],
  )
}
