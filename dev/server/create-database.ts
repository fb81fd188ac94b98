import pg from "pg"

const NO_SUCH_DATABASE = "3D000"

/** Creates the database that the address names, unless it is there. */
export async function createDatabase(address: string): Promise<void> {
  try {
    await run(address, "select 1")
  } catch (error) {
    if (!(error instanceof pg.DatabaseError) || error.code !== NO_SUCH_DATABASE) throw error
    const url = new URL(address)
    const name = pg.escapeIdentifier(decodeURIComponent(url.pathname.slice(1)))
    url.pathname = "/postgres"
    await run(url.href, `create database ${name} template template0 encoding 'UTF8'`)
  }
}

async function run(connectionString: string, statement: string): Promise<void> {
  const client = new pg.Client({ connectionString, connectionTimeoutMillis: 3000 })
  await client.connect()
  await client.query(statement).finally(() => client.end())
}
