import type { Sql } from "../database/database"
import type { ProjectWrite } from "../projects/write-project"

export async function findProjectsWithExpiredItems(sql: Sql, now: Date) {
  const rows = await sql.query<{ projectId: string }>(
    `select distinct project_id from contractor_links as links
     where expires_at <= $1 and exists (select from link_items where link_id = links.id and live)`,
    [now],
  )
  return rows.map((row) => row.projectId)
}

/** A link that has ended already keeps the way it ended. */
export async function markRevoked({ sql, project, now }: ProjectWrite, linkIds?: string[]) {
  await sql.query(
    `update contractor_links set revoked_at = $2
     where project_id = $1 and revoked_at is null and expires_at > $2
       and ($3::uuid[] is null or id = any($3))`,
    [project.id, now, linkIds],
  )
}

/** Frees the items of the project's revoked and expired links, and returns their ids. */
export async function freeItems(write: ProjectWrite, ended: "revoked" | "expired") {
  const rows = await write.sql.query<{ itemId: string }>(
    `update link_items set live = false from contractor_links as links
     where links.project_id = $1 and link_id = links.id and live
       and case $2 when 'revoked' then revoked_at is not null else expires_at <= $3 end
     returning item_id`,
    [write.project.id, ended, write.now],
  )
  return rows.map((row) => row.itemId)
}
