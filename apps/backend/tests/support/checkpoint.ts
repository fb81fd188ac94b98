import type { Sql } from "../../src/database/database"

async function tablesOf(sql: Sql): Promise<string[]> {
  const tables = await sql.query<{ name: string }>(
    "select tablename as name from pg_tables where schemaname = 'public' order by name",
  )
  return tables.map(({ name }) => name)
}

/** Returns a function that puts every row back as it is now. */
export async function checkpoint(sql: Sql) {
  const deletes = []
  const inserts = []
  await sql.query("create schema saved")
  for (const table of await tablesOf(sql)) {
    const [{ columns }] = await sql.query<{ columns: string }>(
      `select string_agg(column_name, ', ') as columns from information_schema.columns
       where table_schema = 'public' and table_name = $1 and is_generated = 'NEVER'`,
      [table],
    )
    await sql.query(`create table saved.${table} as select ${columns} from ${table}`)
    deletes.push(`delete from ${table}`)
    inserts.push(`insert into ${table} (${columns}) table saved.${table}`)
  }

  return async () => {
    await sql.query(asOneStatement(deletes))
    await sql.query(asOneStatement(inserts))
  }
}

/** Foreign keys are checked when a statement ends, so the order of the tables does not matter. */
function asOneStatement(statements: string[]): string {
  const steps = statements.map((statement, index) => `step${index} as (${statement})`)
  return `with ${steps.join(", ")} select`
}
