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
export async function discardUnnamedMedia(sql: Sql, uploadedBefore: Date, now: Date) {
  await sql.query(
    `with unnamed as (
       select key from media
       where created_at < $1 or project_id is null
         and not exists (select from users where id = brand_owner_id)
         and not exists (select from companies where id = brand_owner_id)
       except
       select key from media join contractor_links as links on links.id = link_id
       where upload_id is not null and revoked_at is null and expires_at > $2
       except
       select key from named_media
     ), deleted as (
       delete from media where key = any(array(select key from unnamed)) returning key
     )
     insert into discarded_media select key from deleted`,
    [uploadedBefore, now],
  )
}

export async function findSomeDiscarded(sql: Sql): Promise<string[]> {
  const rows = await sql.query<{ key: string }>("select key from discarded_media limit 1000")
  return rows.map((row) => row.key)
}

export async function forgetDiscarded(sql: Sql, keys: string[]) {
  await sql.query("delete from discarded_media where key = any($1)", [keys])
}
