import type { Sql } from "../database/database"

/** True for the one process that gets to run the job this time. */
export async function claimJob(sql: Sql, name: string, now: Date, next: Date): Promise<boolean> {
  const claimed = await sql.query(
    `insert into jobs (name, due_at) values ($1, $3)
     on conflict (name) do update set due_at = $3 where jobs.due_at <= $2
     returning name`,
    [name, now, next],
  )
  return claimed.length > 0
}
