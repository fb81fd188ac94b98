import type { Link } from "@fixvouch/api"
import type { Sql } from "../database/database"
import type { ProjectWrite } from "../projects/write-project"

export type StoredLink = Omit<Link, "state"> & { lockedUntil: string | null }

/** Newest first. Work that was done after a link ended, through another, is not that link's. */
export function findLinks(sql: Sql, projectId: string, onlyId?: string) {
  return sql.query<StoredLink>(
    `select links.id, links.project_id, contractor_id, contractors.name as contractor_name,
       pin_hash is not null as has_pin, item_count, done_count, created_by, links.created_at,
       expires_at, revoked_at, locked_until, last_opened_at
     from contractor_links as links
     join contractors on (contractors.project_id, contractors.id) = (links.project_id, contractor_id)
     cross join lateral (
       select count(*) as item_count, count(*) filter (
         where status in ('awaiting_review', 'accepted') and (live or exists (
           select from submissions
           where link_id = links.id and item_id = items.id and decision <> 'returned'
         ))
       ) as done_count
       from link_items join items on (items.project_id, items.id) = (link_items.project_id, item_id)
       where link_id = links.id and items.deleted_at is null
     ) as counts
     where links.project_id = $1 and ($2::uuid is null or links.id = $2)
     order by links.created_at desc, links.id`,
    [projectId, onlyId],
  )
}

interface NewLink {
  id: string
  contractorId: string
  pinHash: string | null
  expiresAt: Date
}

/** False if the id is taken by a link to someone else. A repeat sets its PIN and expiry anew. */
export async function saveLink({ sql, project, actorId, now }: ProjectWrite, link: NewLink) {
  const saved = await sql.query(
    `insert into contractor_links as links
       (id, project_id, contractor_id, pin_hash, expires_at, created_by, created_at)
     values ($1, $2, $3, $4, $5, $6, $7)
     on conflict (id) do update set pin_hash = $4, expires_at = $5
       where (links.project_id, links.contractor_id) = ($2, $3)
     returning id`,
    [link.id, project.id, link.contractorId, link.pinHash, link.expiresAt, actorId, now],
  )
  return saved.length > 0
}

export async function insertToken(sql: Sql, linkId: string, tokenHash: string, sharedBy?: string) {
  await sql.query("insert into link_tokens (token_hash, link_id, shared_by) values ($1, $2, $3)", [
    tokenHash,
    linkId,
    sharedBy,
  ])
}

export async function postponeExpiry(sql: Sql, linkId: string, expiresAt: Date) {
  await sql.query(
    "update contractor_links set expires_at = greatest(expires_at, $2) where id = $1",
    [linkId, expiresAt],
  )
}

/** Lifts a lock, and forgets the browsers that were let in. */
export async function replacePin(sql: Sql, linkId: string, pinHash: string | null) {
  await sql.query(
    "update contractor_links set pin_hash = $2, pin_tries = 0, locked_until = null where id = $1",
    [linkId, pinHash],
  )
  await sql.query("delete from link_visitors where link_id = $1", [linkId])
}

/** The live link of each of the items that is on one, by item id. */
export async function findLinksOfItems({ sql, project }: ProjectWrite, itemIds: string[]) {
  const rows = await sql.query<{ itemId: string; linkId: string }>(
    "select item_id, link_id from link_items where project_id = $1 and item_id = any($2) and live",
    [project.id, itemIds],
  )
  return new Map(rows.map((row) => [row.itemId, row.linkId]))
}

export async function putOnLink({ sql, project }: ProjectWrite, linkId: string, itemIds: string[]) {
  await sql.query(
    "insert into link_items (project_id, link_id, item_id) select $1, $2, unnest($3::uuid[])",
    [project.id, linkId, itemIds],
  )
}
