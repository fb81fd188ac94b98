import { deleteDatabaseAsync, openDatabaseAsync, type SQLiteDatabase } from "expo-sqlite"
import { openSqliteStorage } from "../store/sqlite-storage"
import type { Services } from "./services"

const fileOf = (userId: string) => `account-${userId}.db`

export function phoneAccountStorage(): Services["accountStorage"] {
  const databases = new Map<string, SQLiteDatabase>()
  return {
    async open(userId) {
      const database = databases.get(userId) ?? (await openDatabaseAsync(fileOf(userId)))
      databases.set(userId, database)
      return openSqliteStorage(database)
    },

    async erase(userId) {
      await databases.get(userId)?.closeAsync()
      databases.delete(userId)
      await deleteDatabaseAsync(fileOf(userId))
    },
  }
}
