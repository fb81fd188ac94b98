import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite"
import { openSqliteStorage } from "../store/sqlite-storage"
import type { Services } from "./services"

const fileOf = (area: string) => `account-${area}.db`

export function phoneAccountStorage(): Services["accountStorage"] {
  const databases = new Map<string, SQLiteDatabase>()

  async function connect(area: string) {
    const database = databases.get(area) ?? (await openDatabaseAsync(fileOf(area)))
    databases.set(area, database)
    return database
  }

  return {
    open: async (area) => openSqliteStorage(await connect(area)),

    async erase(area) {
      // Deleting fails for a database that is open, and for one that does not exist.
      await (await connect(area)).closeAsync()
      databases.delete(area)
      await deleteDatabaseAsync(fileOf(area))
    },
  }
}
