import type { Sql } from "../database/database"

/** A link that is neither revoked nor expired, as one browser stands towards it. */
export interface LiveLink {
  id: string
  projectId: string
  pinHash: string | null
  lockedUntil: string | null
  admitted: boolean
}

export async function findLinkIdOfToken(sql: Sql, tokenHash: string) {
  const [token] = await sql.query<{ linkId: string }>(
    "select link_id from link_tokens where token_hash = $1",
    [tokenHash],
  )
  return token?.linkId
}

export async function findLiveLink(sql: Sql, linkId: string, cookieHash: string, now: Date) {
  const [link] = await sql.query<LiveLink>(
    `select id, project_id, pin_hash,
       case when locked_until > $3 then locked_until end as locked_until,
       exists (select from link_visitors where link_id = $1 and cookie_hash = $2) as admitted
     from contractor_links where id = $1 and revoked_at is null and expires_at > $3`,
    [linkId, cookieHash, now],
  )
  return link
}

interface PinTry {
  maxTries: number
  now: Date
  lockUntil: Date
}

/**
 * Counts a try before the PIN is compared, so guesses sent at once get no extra ones. The last try
 * locks the link. Returns the tries that are left, or nothing if it was locked already.
 */
export async function takePinTry(sql: Sql, linkId: string, { maxTries, now, lockUntil }: PinTry) {
  const [taken] = await sql.query<{ pinTries: number }>(
    `update contractor_links
     set pin_tries = pin_tries % $2 + 1,
       locked_until = case when pin_tries + 1 = $2 then $4::timestamptz end
     where id = $1 and (locked_until is null or locked_until <= $3)
     returning pin_tries`,
    [linkId, maxTries, now, lockUntil],
  )
  return taken && maxTries - taken.pinTries
}

export async function clearPinTries(sql: Sql, link: LiveLink) {
  await sql.query(
    "update contractor_links set pin_tries = 0, locked_until = null where id = $1 and pin_hash = $2",
    [link.id, link.pinHash],
  )
}

export async function isKnownBrowser(sql: Sql, cookieHash: string): Promise<boolean> {
  const found = await sql.query("select from link_visitors where cookie_hash = $1 limit 1", [
    cookieHash,
  ])
  return found.length > 0
}

/** Lets a browser in and notes the opening. False if the PIN has changed since it was read. */
export async function admit(sql: Sql, link: LiveLink, cookieHash: string, now: Date) {
  const opened = await sql.query(
    `with opened as (
       update contractor_links set last_opened_at = $4
       where id = $1 and pin_hash is not distinct from $2
       returning id
     ), admitted as (
       insert into link_visitors (cookie_hash, link_id) select $3, id from opened
       on conflict do nothing
     )
     select from opened`,
    [link.id, link.pinHash, cookieHash, now],
  )
  return opened.length > 0
}

/** A link shows its items' before photos, and what was uploaded through it for those items. */
export async function visitorCanSee(sql: Sql, key: string, cookieHash: string, now: Date) {
  const found = await sql.query(
    `with uses as (
       select project_id, item_id, null::uuid as only_link_id from photos
       where (remote_key = $1 or markup_key = $1) and kind = 'before' and deleted_at is null
       union all
       select project_id, item_id, link_id from media
       where key = $1 and link_id is not null
         and (upload_id is not null or exists (select from photos where remote_key = $1))
     )
     select from uses
     join linked_items as items on (items.project_id, items.id) = (uses.project_id, uses.item_id)
     join contractor_links as links on links.id = items.link_id
     join link_visitors as visitors on visitors.link_id = links.id
     where cookie_hash = $2 and revoked_at is null and expires_at > $3
       and links.id = coalesce(only_link_id, links.id)`,
    [key, cookieHash, now],
  )
  return found.length > 0
}
