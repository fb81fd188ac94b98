import pg from "pg"
import type { Logger } from "pino"
import { unavailable } from "../unavailable"

/** Rows come back with camelCase keys, instants as ISO strings and days as `YYYY-MM-DD`. */
export interface Sql {
  query<Row>(text: string, values?: unknown[]): Promise<Row[]>
}

export interface Database extends Sql {
  pool: pg.Pool
  transaction<T>(work: (sql: Sql) => Promise<T>): Promise<T>
  /** Several reads of one state of the database. */
  snapshot<T>(work: (sql: Sql) => Promise<T>): Promise<T>
}

const types = new pg.TypeOverrides()
types.setTypeParser(pg.types.builtins.DATE, String)
types.setTypeParser(pg.types.builtins.INT8, Number)
types.setTypeParser(pg.types.builtins.TIMESTAMPTZ, toIsoInstant)

/** UTC arrives as `2027-01-31 08:00:00.5+00`, which is far quicker to respell than to parse. */
function toIsoInstant(text: string): string {
  const [, day, time, fraction = ""] = /^(.{10}) (.{8})\.?(\d{0,3})\d*\+00$/.exec(text) ?? []
  return day ? `${day}T${time}.${fraction.padEnd(3, "0")}Z` : new Date(text).toISOString()
}

const SESSION_SETTINGS = [
  "tcp_keepalives_idle=30",
  "tcp_keepalives_interval=10",
  "datestyle=ISO",
  "timezone=UTC",
  // The default suits spinning disks, and sorts a whole new project to find one page of it.
  "random_page_cost=1.1",
  // Compiling a statement takes longer than running any of ours.
  "jit=off",
]

export function openDatabase(url: string, log: Logger): Database {
  const pool = new pg.Pool({
    connectionString: url,
    types,
    connectionTimeoutMillis: 20_000,
    // Each end notices within minutes that the other's machine is gone, which frees its locks.
    keepAlive: true,
    keepAliveInitialDelayMillis: 30_000,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(" "),
  })
  // A lost connection ends the process unless something listens, on busy clients too.
  const noteLoss = (error: Error) => log.warn(`Lost a database connection: ${error.message}`)
  pool.on("error", noteLoss)
  pool.on("connect", (client) => client.on("error", noteLoss))

  async function inTransaction<T>(begin: string, work: (sql: Sql) => Promise<T>): Promise<T> {
    const client = await pool.connect().catch((error) => Promise.reject(explainOutage(error)))
    const sql = sqlOn(client)
    let broken = false
    try {
      await sql.query(begin)
      const result = await work(sql)
      await sql.query("commit")
      return result
    } catch (error) {
      await client.query("rollback").catch(() => (broken = true))
      throw error
    } finally {
      client.release(broken)
    }
  }

  return {
    ...sqlOn(pool),
    pool,
    transaction: (work) => inTransaction("begin", work),
    snapshot: (work) => inTransaction("begin isolation level repeatable read read only", work),
  }
}

function sqlOn(client: pg.Pool | pg.PoolClient): Sql {
  return {
    async query<Row>(text: string, values?: unknown[]) {
      const { fields, rows } = await client
        .query<unknown[]>({ name: nameOf(text, values), text, values, rowMode: "array" })
        .catch((error) => Promise.reject(explainOutage(error)))
      const keys = fields.map(({ name }) => name.replace(/_(.)/g, (_, next) => next.toUpperCase()))
      // Filling in a copy is much faster than adding each key to an empty object.
      const blank = Object.fromEntries<unknown>(keys.map((key) => [key, null]))
      return rows.map((cells) => {
        const row = { ...blank }
        keys.forEach((key, index) => (row[key] = cells[index]))
        return row as Row
      })
    },
  }
}

const names = new Map<string, string>()

/**
 * A connection plans a named statement only once, and planning is most of what a small one costs.
 * The best plan for a list depends on its length, so a statement that takes one gets no name.
 */
function nameOf(text: string, values?: unknown[]): string | undefined {
  if (!values || values.some(Array.isArray)) return undefined
  if (!names.has(text)) names.set(text, `statement ${names.size}`)
  return names.get(text)
}

// SQLSTATE classes that pass by themselves: connection, deadlock, resources, not ready, shutdown.
const PASSING_FAULT = /^(08|40|53|55|57)/

/** Tells the caller to try again, unless PostgreSQL refused the statement itself. */
export function explainOutage(error: unknown): unknown {
  if (error instanceof pg.DatabaseError && !PASSING_FAULT.test(error.code ?? "")) return error
  return unavailable("The server cannot reach its database. Try again in a moment.", error)
}
