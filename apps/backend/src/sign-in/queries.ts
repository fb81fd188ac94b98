import type { User } from "../context"
import type { Sql } from "../database/database"

/** A new code replaces the address's earlier one. */
export async function saveCode(sql: Sql, email: string, codeHash: string, expiresAt: Date) {
  await sql.query(
    `insert into sign_in_codes (email, code_hash, expires_at) values ($1, $2, $3)
     on conflict (email) do update set code_hash = $2, expires_at = $3, tries = 0`,
    [email, codeHash, expiresAt],
  )
}

/** Counts a try before the code is compared, so guesses sent at once get no extra ones. */
export async function takeTry(sql: Sql, email: string, maxTries: number, now: Date) {
  const [code] = await sql.query<{ codeHash: string }>(
    `update sign_in_codes set tries = tries + 1
     where email = $1 and tries < $2 and expires_at > $3
     returning code_hash`,
    [email, maxTries, now],
  )
  return code?.codeHash
}

/** Uses the code up and returns the address's user, made if new. A second caller gets nothing. */
export async function redeemCode(sql: Sql, email: string, codeHash: string, now: Date) {
  const [user] = await sql.query<User>(
    `with redeemed as (
       delete from sign_in_codes where email = $1 and code_hash = $2 returning email
     )
     insert into users (email, created_at) select email, $3 from redeemed
     on conflict (email) where deleted_at is null do update set email = excluded.email
     returning id, email, display_name`,
    [email, codeHash, now],
  )
  return user
}

export async function insertSession(
  sql: Sql,
  tokenHash: string,
  userId: string,
  ends: Date | null,
) {
  await sql.query("insert into sessions (token_hash, user_id, expires_at) values ($1, $2, $3)", [
    tokenHash,
    userId,
    ends,
  ])
}

/** A session whose account is deleted has no user. */
export async function findSession(sql: Sql, tokenHash: string, now: Date) {
  const [user] = await sql.query<User | { id: null }>(
    `select users.id, email, display_name
     from sessions
     left join users on users.id = sessions.user_id and users.deleted_at is null
     where token_hash = $1 and (expires_at is null or expires_at > $2)`,
    [tokenHash, now],
  )
  return user && { user: user.id === null ? null : user }
}

export async function deleteSession(sql: Sql, tokenHash: string) {
  await sql.query("delete from sessions where token_hash = $1", [tokenHash])
}

export async function deleteExpired(sql: Sql, now: Date) {
  await sql.query("delete from sign_in_codes where expires_at <= $1", [now])
  await sql.query("delete from sessions where expires_at <= $1", [now])
}
