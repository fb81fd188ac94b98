import { randomBytes } from "node:crypto"
import pg from "pg"

const SERVER_URL =
  process.env.DATABASE_URL ?? "postgres://fixvouch:fixvouch@localhost:5432/fixvouch"

function urlOf(database: string): string {
  return Object.assign(new URL(SERVER_URL), { pathname: `/${database}` }).href
}

/** Runs statements, by default outside any test's database. */
export async function administer(statements: string, database = "postgres") {
  const client = new pg.Client(urlOf(database))
  await client.connect()
  await client.query(statements).finally(() => client.end())
}

/** An empty database on the server of `DATABASE_URL`, beside the one that it names. */
export async function createTestDatabase() {
  const name = `fixvouch_test_${randomBytes(6).toString("hex")}`
  await administer(`create database ${name} template template0 encoding 'UTF8'`)
  return { name, url: urlOf(name), drop: () => administer(`drop database ${name}`) }
}
