import type { Logged, People, Project, Role, StatusCounts } from "@fixvouch/domain"
import type { Sql } from "../database/database"
import { fromRow, type LoggedRow } from "./logged-rows"

/** On the server, a project always has an owner. */
export type StoredProject = Project & { ownerId: string }

const PROJECT_COLUMNS = `id, projects.version, owner_type, owner_id, name, site_description,
  false as legacy, created_at, updated_at, deleted_at`

export async function findProject(sql: Sql, projectId: string) {
  const [project] = await sql.query<StoredProject>(
    `select ${PROJECT_COLUMNS} from projects where id = $1`,
    [projectId],
  )
  return project
}

export async function lockProject(sql: Sql, projectId: string) {
  const [row] = await sql.query<LoggedRow<StoredProject>>(
    `select ${PROJECT_COLUMNS}, edit_log from projects where id = $1 for no key update`,
    [projectId],
  )
  return row && fromRow(row)
}

/** Nothing if the project does not exist, and no role if it is not the user's. */
export async function findRole(sql: Sql, projectId: string, userId: string) {
  const [access] = await sql.query<{ role: Role | null }>(
    `select (select role from project_roles where project_id = $1 and user_id = $2)
     from projects where id = $1`,
    [projectId, userId],
  )
  return access
}

interface ListedProject extends StoredProject {
  role: Role
  tag: string
  counts: Partial<StatusCounts> | null
  people: People | null
}

export function findProjectsOf(sql: Sql, userId: string) {
  return sql.query<ListedProject>(
    `select ${PROJECT_COLUMNS}, role,
       (select tag from project_versions
        where project_id = projects.id and version = projects.version),
       (select json_object_agg(status, count) from (
          select status, count(*) from items
          where project_id = projects.id and deleted_at is null group by status
        ) as statuses) as counts,
       (select json_object_agg(users.id, coalesce(display_name, email))
        from project_people join users on users.id = user_id and users.deleted_at is null
        where project_id = projects.id) as people
     from project_roles join projects on projects.id = project_id
     where user_id = $1 order by created_at, id`,
    [userId],
  )
}

/** False if the id is taken. */
export async function insertProject(sql: Sql, { record, log }: Logged<Project>) {
  const inserted = await sql.query(
    `insert into projects (id, owner_user_id, owner_company_id, name, site_description,
       created_at, updated_at, deleted_at, version, edit_log)
     values ($1, $2, $3, $4, $5, $6, $7, $8, 1, $9)
     on conflict do nothing returning id`,
    [
      record.id,
      record.ownerType === "user" ? record.ownerId : null,
      record.ownerType === "company" ? record.ownerId : null,
      record.name,
      record.siteDescription,
      record.createdAt,
      record.updatedAt,
      record.deletedAt,
      JSON.stringify(log),
    ],
  )
  return inserted.length > 0
}

export async function updateProject(sql: Sql, { record, log }: Logged<Project>, version: number) {
  const { id, name, siteDescription, updatedAt, deletedAt } = record
  await sql.query(
    `update projects set name = $2, site_description = $3, updated_at = $4, deleted_at = $5,
       version = $6, edit_log = $7
     where id = $1`,
    [id, name, siteDescription, updatedAt, deletedAt, version, JSON.stringify(log)],
  )
}

/** Makes `version` the project's, unless the write left no row with it. */
export async function raiseVersion(
  sql: Sql,
  projectId: string,
  version: number,
  actorId: string | null,
) {
  await sql.query(
    `with raised as (
       update projects set version = $2
       where id = $1 and (
         version = $2 or exists (select from record_versions where project_id = $1 and version = $2)
       )
       returning id
     ), tagged as (
       insert into project_versions (project_id, version) select id, $2 from raised
     )
     insert into project_people (project_id, user_id)
     select id, $3 from raised where $3::uuid is not null
     on conflict do nothing`,
    [projectId, version, actorId],
  )
}
