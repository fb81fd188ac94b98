import type { Account, Company } from "@fixvouch/api"
import type { Role } from "@fixvouch/domain"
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
