import type { Contractor, Logged } from "@fixvouch/domain"
import { fromRow, type LoggedRow, toRowsJson } from "./logged-rows"
import type { ProjectWrite } from "./write-project"

export const CONTRACTOR_COLUMNS = `id, version, project_id, name, trade, contact_email,
  created_at, updated_at, deleted_at`

export async function findContractors({ sql, project }: ProjectWrite, ids: string[]) {
  const rows = await sql.query<LoggedRow<Contractor>>(
    `select ${CONTRACTOR_COLUMNS}, edit_log from contractors where project_id = $1 and id = any($2)`,
    [project.id, ids],
  )
  return rows.map(fromRow)
}

export async function saveContractors(write: ProjectWrite, contractors: Logged<Contractor>[]) {
  await write.sql.query(
    `insert into contractors (project_id, version, id, name, trade, contact_email,
       created_at, updated_at, deleted_at, edit_log)
     select $1, $2, * from json_to_recordset($3) as (id uuid, name text, trade text,
       "contactEmail" text, "createdAt" timestamptz, "updatedAt" timestamptz,
       "deletedAt" timestamptz, "editLog" jsonb)
     on conflict (project_id, id) do update set
       name = excluded.name, trade = excluded.trade, contact_email = excluded.contact_email,
       updated_at = excluded.updated_at, deleted_at = excluded.deleted_at,
       version = excluded.version, edit_log = excluded.edit_log`,
    [write.project.id, write.version, toRowsJson(contractors)],
  )
}
