import type { Sql } from "../database/database"

/** What a stored image was uploaded for. */
export interface MediaOwner {
  projectId?: string | null
  linkId?: string | null
  itemId?: string | null
  brandOwnerId?: string | null
}

interface NewMedia extends MediaOwner {
  key: string
  width: number
  height: number
}

export async function insertMedia(sql: Sql, media: NewMedia, now: Date) {
  const { key, projectId, linkId, itemId, brandOwnerId, width, height } = media
  await sql.query(
    `insert into media (key, project_id, link_id, item_id, brand_owner_id, width, height, created_at)
     values ($1, $2, $3, $4, $5, $6, $7, $8)`,
    [key, projectId, linkId, itemId, brandOwnerId, width, height, now],
  )
}

/** Those of the keys that the project's own members uploaded for it. */
export async function findProjectUploads(sql: Sql, projectId: string, keys: (string | null)[]) {
  const rows = await sql.query<{ key: string }>(
    "select key from media where project_id = $1 and key = any($2) and link_id is null for key share",
    [projectId, keys],
  )
  return new Set(rows.map((row) => row.key))
}

export async function userCanSee(sql: Sql, key: string, userId: string): Promise<boolean> {
  const found = await sql.query(
    `select from media where key = $1 and (
       exists (select from project_roles where project_id = media.project_id and user_id = $2)
       or brand_owner_id = $2
       or exists (select from memberships where company_id = brand_owner_id and user_id = $2)
     )`,
    [key, userId],
  )
  return found.length > 0
}

/**
 * Images that no record names, if they are old or their owner is gone. A contractor's upload is
 * kept for as long as he can still submit it.
 */
export async function deleteUnnamedMedia(sql: Sql, uploadedBefore: Date, now: Date) {
  const rows = await sql.query<{ key: string }>(
    `delete from media
     where not exists (select from named_media where named_media.key = media.key)
       and not exists (
         select from contractor_links
         where id = media.link_id and upload_id is not null and revoked_at is null and expires_at > $2
       )
       and (
         created_at < $1
         or project_id is null and not exists (select from plans where owner_id = brand_owner_id)
       )
     returning key`,
    [uploadedBefore, now],
  )
  return rows.map((row) => row.key)
}
