import { type Entry, type RecordStorage, STORAGE_FORMAT } from "./record-storage"

/** The part of an expo-sqlite database that is used here. */
export interface SqliteDatabase {
  execAsync(sql: string): Promise<void>
  runAsync(sql: string, values: string[]): Promise<unknown>
  getAllAsync<Row>(sql: string, values: string[]): Promise<Row[]>
  withTransactionAsync(work: () => Promise<void>): Promise<void>
}

const SCHEMA = `
  pragma journal_mode = wal;
  create table if not exists summaries (id text primary key, json text not null);
  create table if not exists records (
    project_id text, id text, json text not null, primary key (project_id, id)
  );
  pragma user_version = ${STORAGE_FORMAT};
`

/** It writes only to a new database, so that the app also starts on a full disk. */
export async function openSqliteStorage(db: SqliteDatabase): Promise<RecordStorage> {
  const [stored] = await db.getAllAsync<{ user_version: number }>("pragma user_version", [])
  const format = stored?.user_version ?? 0
  if (format > STORAGE_FORMAT) {
    throw new Error("This work was saved by a newer FixVouch. Update the app to open it.")
  }
  if (format === 0) await db.execAsync(SCHEMA)
  await db.execAsync("pragma synchronous = full")

  async function select(sql: string, values: string[]): Promise<Entry[]> {
    const rows = await db.getAllAsync<{ id: string; json: string }>(sql, values)
    return rows.map((row) => [row.id, row.json])
  }

  return {
    loadSummaries: () => select("select id, json from summaries", []),

    loadRows: (id) => select("select id, json from records where project_id = ?", [id]),

    save: (projectId, summary, rows, removedIds) =>
      db.withTransactionAsync(async () => {
        await db.runAsync("replace into summaries values (?, ?)", [projectId, summary])
        await db.runAsync(
          "delete from records where project_id = ? and id in (select value from json_each(?))",
          [projectId, JSON.stringify(removedIds)],
        )
        await db.runAsync(
          "replace into records select ?, value ->> 0, value ->> 1 from json_each(?)",
          [projectId, JSON.stringify(rows)],
        )
      }),

    removeProject: (projectId) =>
      db.withTransactionAsync(async () => {
        await db.runAsync("delete from summaries where id = ?", [projectId])
        await db.runAsync("delete from records where project_id = ?", [projectId])
      }),
  }
}
