import type { Item, ItemEvent, Logged } from "@fixvouch/domain"
import { fromRow, type LoggedRow, toRowsJson } from "./logged-rows"
import type { ProjectWrite } from "./write-project"

export const ITEM_COLUMNS = `id, version, project_id, number, reference, description, location,
  priority, contractor_id, due_date, notes, status, return_reason, imported, created_by,
  created_at, updated_at, deleted_at`

export async function findItems({ sql, project }: ProjectWrite, ids: string[]) {
  const rows = await sql.query<LoggedRow<Item>>(
    `select ${ITEM_COLUMNS}, edit_log from items where project_id = $1 and id = any($2)`,
    [project.id, ids],
  )
  return rows.map(fromRow)
}

/** Those of the ids that are items of the project. */
export async function findItemIds({ sql, project }: ProjectWrite, ids: string[]) {
  const rows = await sql.query<{ id: string }>(
    "select id from items where project_id = $1 and id = any($2)",
    [project.id, ids],
  )
  return new Set(rows.map((row) => row.id))
}

export async function countItems({ sql, project }: ProjectWrite): Promise<number> {
  const [row] = await sql.query<{ count: number }>(
    "select count(*) from items where project_id = $1 and deleted_at is null",
    [project.id],
  )
  return row?.count ?? 0
}

/** Those of the wanted numbers that are in use, and the highest in use. */
export async function findTakenNumbers({ sql, project }: ProjectWrite, wanted: number[]) {
  const rows = await sql.query<{ number: number }>(
    `select number from items where project_id = $1 and number = any($2)
     union (select number from items where project_id = $1 order by number desc limit 1)`,
    [project.id, wanted],
  )
  return rows.map((row) => row.number)
}

export async function saveItems({ sql, project, version }: ProjectWrite, items: Logged<Item>[]) {
  await sql.query(
    `insert into items (project_id, version, id, number, reference, description, location,
       priority, contractor_id, due_date, notes, status, return_reason, imported, created_by,
       created_at, updated_at, deleted_at, edit_log)
     select $1, $2, * from json_to_recordset($3) as (id uuid, number integer, reference text,
       description text, location text, priority text, "contractorId" uuid, "dueDate" date,
       notes text, status text, "returnReason" text, imported boolean, "createdBy" uuid,
       "createdAt" timestamptz, "updatedAt" timestamptz, "deletedAt" timestamptz, "editLog" jsonb)
     on conflict (project_id, id) do update set
       description = excluded.description, location = excluded.location,
       priority = excluded.priority, contractor_id = excluded.contractor_id,
       due_date = excluded.due_date, notes = excluded.notes, status = excluded.status,
       return_reason = excluded.return_reason, updated_at = excluded.updated_at,
       deleted_at = excluded.deleted_at, version = excluded.version, edit_log = excluded.edit_log`,
    [project.id, version, toRowsJson(items)],
  )
}

export type NewEvent = Pick<ItemEvent, "itemId" | "kind" | "at" | "contractorName">

export async function insertEvents(write: ProjectWrite, events: NewEvent[]) {
  await write.sql.query(
    `insert into item_events (project_id, version, actor_id, item_id, kind, at, contractor_name)
     select $1, $2, $3, * from json_to_recordset($4)
       as ("itemId" uuid, kind text, at timestamptz, "contractorName" text)`,
    [write.project.id, write.version, write.actorId, JSON.stringify(events)],
  )
}

export async function takeOffLiveLinks({ sql, project }: ProjectWrite, itemIds: string[]) {
  await sql.query("delete from link_items where project_id = $1 and item_id = any($2) and live", [
    project.id,
    itemIds,
  ])
}
