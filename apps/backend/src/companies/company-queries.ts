import type { Sql } from "../database/database"

export async function insertCompany(sql: Sql, name: string, adminId: string, now: Date) {
  await sql.query(
    `with company as (insert into companies (name) values ($1) returning id)
     insert into memberships (company_id, user_id, role, role_since, status)
     select id, $2, 'admin', $3, 'active' from company`,
    [name, adminId, now],
  )
}

export async function companyExists(sql: Sql, companyId: string): Promise<boolean> {
  return (await sql.query("select from companies where id = $1", [companyId])).length > 0
}

export async function updateCompanyName(sql: Sql, companyId: string, name: string) {
  await sql.query("update companies set name = $2 where id = $1", [companyId, name])
}

export async function countProjects(sql: Sql, companyId: string): Promise<number> {
  const projects = await sql.query(
    "select from projects where owner_id = $1 and deleted_at is null",
    [companyId],
  )
  return projects.length
}

export async function deleteCompany(sql: Sql, companyId: string) {
  await sql.query("delete from companies where id = $1", [companyId])
}

export async function giveProjectToCompany(
  sql: Sql,
  projectId: string,
  companyId: string,
  version: number,
) {
  await sql.query(
    "update projects set owner_user_id = null, owner_company_id = $2, version = $3 where id = $1",
    [projectId, companyId, version],
  )
}

/** How many items the project has, and the most before photos that one of them has. */
export async function measureProject(sql: Sql, projectId: string) {
  const [size = { items: 0, photos: 0 }] = await sql.query<{ items: number; photos: number }>(
    `select count(*) as items, coalesce(max((
       select count(*) from photos
       where project_id = $1 and item_id = items.id and kind = 'before' and deleted_at is null
     )), 0) as photos
     from items where project_id = $1 and deleted_at is null`,
    [projectId],
  )
  return size
}
