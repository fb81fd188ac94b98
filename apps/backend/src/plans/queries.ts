import type { Usage } from "@fixvouch/api"
import type { Sql } from "../database/database"

/**
 * Holds a user's or company's counts and members still until the transaction ends. Locks are
 * always taken in one order: companies, then users, then projects.
 */
export async function lockOwner(sql: Sql, ownerId: string): Promise<void> {
  await lockCompany(sql, ownerId)
  await sql.query(
    `select from users where id = (select holder_id from plans where owner_id = $1)
     for no key update`,
    [ownerId],
  )
}

/** For a write that goes on to lock some other user. None locks two, as two such could deadlock. */
export async function lockCompany(sql: Sql, companyId: string): Promise<void> {
  await sql.query("select from companies where id = $1 for no key update", [companyId])
}

export async function isUnlimited(sql: Sql, ownerId: string, now: Date): Promise<boolean> {
  const paid = await sql.query("select from plans where owner_id = $1 and pro_renews_at > $2", [
    ownerId,
    now,
  ])
  return paid.length > 0
}

/** Nothing is counted against a plan that has no limits. */
export async function findUsage(sql: Sql, ownerId: string, now: Date): Promise<Usage> {
  if (await isUnlimited(sql, ownerId, now)) return { unlimited: true, projects: 0, links: 0 }

  const projects = await sql.query<{ links: number }>(
    `with holder as (select holder_id as id from plans where owner_id = $1),
     owners as (
       select id from holder
       union all
       select company_id from holder join memberships on user_id = holder.id
       where holder.id = (
         select holder_id from plans
         where owner_id = company_id and (pro_renews_at is null or pro_renews_at <= $2)
       )
     )
     select (
       select count(*) from contractor_links
       where project_id = projects.id and revoked_at is null and expires_at > $2
     ) as links
     from projects where owner_id in (select id from owners) and deleted_at is null`,
    [ownerId, now],
  )
  const links = projects.reduce((sum, project) => sum + project.links, 0)
  return { unlimited: false, projects: projects.length, links }
}
