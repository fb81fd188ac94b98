import type { Logged, Photo } from "@fixvouch/domain"
import { fromRow, type LoggedRow, toRowsJson } from "./logged-rows"
import type { ProjectWrite } from "./write-project"

export const PHOTO_COLUMNS = `id, version, item_id, kind, remote_key, markup, width, height,
  submission_id, created_at, updated_at, deleted_at`

export async function findPhotos({ sql, project }: ProjectWrite, ids: string[]) {
  const rows = await sql.query<LoggedRow<Photo>>(
    `select ${PHOTO_COLUMNS}, edit_log from photos where project_id = $1 and id = any($2)`,
    [project.id, ids],
  )
  return rows.map(fromRow)
}

export async function countBeforePhotos({ sql, project }: ProjectWrite, itemIds: string[]) {
  const rows = await sql.query<{ itemId: string; count: number }>(
    `select item_id, count(*) from photos
     where project_id = $1 and item_id = any($2) and kind = 'before' and deleted_at is null
     group by item_id`,
    [project.id, itemIds],
  )
  return new Map(rows.map((row) => [row.itemId, row.count]))
}

export async function savePhotos({ sql, project, version }: ProjectWrite, photos: Logged<Photo>[]) {
  await sql.query(
    `insert into photos (project_id, version, id, item_id, kind, remote_key, markup, width, height,
       submission_id, created_at, updated_at, deleted_at, edit_log)
     select $1, $2, * from json_to_recordset($3) as (id uuid, "itemId" uuid, kind text,
       "remoteKey" uuid, markup jsonb, width integer, height integer, "submissionId" uuid,
       "createdAt" timestamptz, "updatedAt" timestamptz, "deletedAt" timestamptz, "editLog" jsonb)
     on conflict (project_id, id) do update set
       remote_key = excluded.remote_key, markup = excluded.markup,
       updated_at = excluded.updated_at, deleted_at = excluded.deleted_at,
       version = excluded.version, edit_log = excluded.edit_log`,
    [project.id, version, toRowsJson(photos)],
  )
}
