import type { Sql } from "../database/database"

interface Subscription {
  id: string
  userId: string
  /** A grant has none. */
  receipt: string | null
  endsAt: Date
  state: "renewing" | "cancelled" | "granted"
}

/** False if it is another user's. The transaction must hold the user's lock. */
export async function saveSubscription(sql: Sql, subscription: Subscription): Promise<boolean> {
  const { id, userId, receipt, endsAt, state } = subscription
  const saved = await sql.query(
    `insert into subscriptions (id, user_id, receipt, ends_at, state) values ($1, $2, $3, $4, $5)
     on conflict (id) do update set receipt = $3, ends_at = $4, state = $5
       where subscriptions.user_id = $2
     returning id`,
    [id, userId, receipt, endsAt, state],
  )
  await sql.query(
    `update users set (pro_renews_at, pro_state) = (
       select ends_at, state from subscriptions where user_id = $1 order by ends_at desc limit 1
     )
     where id = $1`,
    [userId],
  )
  return saved.length > 0
}

export function findReceipts(sql: Sql, endingAfter: Date) {
  return sql.query<{ userId: string; receipt: string }>(
    "select user_id, receipt from subscriptions where receipt is not null and ends_at > $1",
    [endingAfter],
  )
}

export async function findOrInsertUser(sql: Sql, email: string, now: Date) {
  const [user] = await sql.query<{ id: string }>(
    `insert into users (email, created_at) values ($1, $2)
     on conflict (email) where deleted_at is null do update set email = excluded.email
     returning id`,
    [email, now],
  )
  if (!user) throw new Error("PostgreSQL returned no row for an upsert.")
  return user
}
