import type { User } from "../context"
import type { Sql } from "../database/database"

/** Those that she is in or invited to, in one order, so that two deletions cannot deadlock. */
export async function lockCompaniesOf(sql: Sql, user: User) {
  await sql.query(
    `select from companies
     where id in (select company_id from memberships where user_id = $1 or invited_email = $2)
     order by id for no key update`,
    [user.id, user.email],
  )
}

/** Her companies, each with how many members and admins it has besides her. */
export function findWhoIsLeft(sql: Sql, userId: string) {
  return sql.query<{ id: string; name: string; members: number; admins: number }>(
    `select companies.id, name,
       count(*) filter (where user_id <> $1) as members,
       count(*) filter (where user_id <> $1 and role = 'admin') as admins
     from companies join memberships on company_id = companies.id
     where companies.id in (select company_id from memberships where user_id = $1)
     group by companies.id order by name`,
    [userId],
  )
}

/** She stays in the companies that go with her, so that they are purged when she is. */
export async function deleteMemberships(sql: Sql, user: User, closingCompanyIds: string[]) {
  await sql.query(
    `delete from memberships
     where invited_email = $2
       or (user_id = $1 and company_id <> all($3))
       or (status = 'invited' and company_id = any($3))`,
    [user.id, user.email, closingCompanyIds],
  )
}

export function markProjectsDeleted(sql: Sql, ownerIds: string[], now: Date) {
  return sql.query<{ id: string }>(
    "update projects set deleted_at = $2 where owner_id = any($1) returning id",
    [ownerIds, now],
  )
}

/** It frees her address and her store subscription for another account. */
export async function markUserDeleted(sql: Sql, user: User, now: Date) {
  await sql.query("update users set deleted_at = $2 where id = $1", [user.id, now])
  await sql.query("update sessions set user_id = null where user_id = $1", [user.id])
  await sql.query("delete from subscriptions where user_id = $1", [user.id])
  await sql.query("delete from sign_in_codes where email = $1", [user.email])
}

/** Foreign keys take all that a user or a company owns with it. */
export async function purgeUsers(sql: Sql, deletedBefore: Date) {
  await sql.query("delete from users where deleted_at < $1", [deletedBefore])
  await sql.query(
    `delete from companies
     where not exists (select from memberships where company_id = companies.id)`,
  )
}

/** Whether the id is that of a deleted user, company or project, be it purged by now or not. */
export async function wasDeleted(sql: Sql, id: string): Promise<boolean> {
  const found = await sql.query(
    `select from users where id = $1 and deleted_at is not null
     union all select from projects where id = $1 and deleted_at is not null
     union all select from purged_ids where id_hash = sha256(uuid_send($1))`,
    [id],
  )
  return found.length > 0
}
