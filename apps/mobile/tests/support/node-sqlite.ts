import Database from "better-sqlite3"
import type { SqliteDatabase } from "../../store/sqlite-storage"

/** Real SQLite, behind the calls that the app makes to expo-sqlite. */
export function nodeSqlite(file = ":memory:"): SqliteDatabase {
  const db = new Database(file)
  return {
    execAsync: async (sql) => void db.exec(sql),
    runAsync: async (sql, values) => db.prepare(sql).run(values),
    getAllAsync: async <Row>(sql: string, values: string[]) =>
      db.prepare<string[], Row>(sql).all(...values),
    async withTransactionAsync(work) {
      db.exec("begin")
      try {
        await work()
        db.exec("commit")
      } catch (error) {
        db.exec("rollback")
        throw error
      }
    },
  }
}
