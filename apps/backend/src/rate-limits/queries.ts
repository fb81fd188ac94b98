import type { Sql } from "../database/database"

export async function deleteExpired(sql: Sql, now: Date) {
  await sql.query("delete from rate_limits where expire < $1", [now.getTime()])
}
