import pg from "pg"
import { expect, onTestFinished, vi } from "vitest"

/** Takes a lock from outside the server, to halt requests at a chosen point of their work. */
export async function holdLock({ database }: { database: { url: string } }, statement: string) {
  const client = new pg.Client(database.url)
  await client.connect()
  onTestFinished(() => client.end())
  await client.query(`begin; ${statement}`)

  async function onOtherConnections(select: string, condition = "true") {
    await client.query("select pg_stat_clear_snapshot()")
    const { rows } = await client.query(
      `${select} from pg_stat_activity
       where datname = current_database() and backend_type = 'client backend'
         and pid <> pg_backend_pid() and ${condition}`,
    )
    return rows
  }
  const halted = () => onOtherConnections("select pid", "wait_event_type = 'Lock'")

  return {
    /** Resolves once this many of the server's queries are waiting for a lock. */
    halts: (count: number) =>
      vi.waitFor(async () => expect((await halted()).length).toBeGreaterThanOrEqual(count), 50_000),
    cutOtherConnections: () => onOtherConnections("select pg_terminate_backend(pid, 30000)"),
    release: () => client.query("rollback"),
  }
}

/** A push halts with its items written and its photos not. */
export const MID_PUSH = "lock table photos in share mode"
