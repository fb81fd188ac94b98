import { readFileSync } from "node:fs"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { openSqliteStorage } from "@/store/sqlite-storage"
import { launchApp } from "../support"
import { nodeSqlite } from "../support/node-sqlite"

/** Starts the app, without a signal, on the storage that a folder here describes. */
export function launchStoredPhone(folder, now) {
  const read = (name) => readFileSync(`${__dirname}/${folder}/${name}`, "utf8")

  async function open(userId) {
    const database = nodeSqlite()
    await database.execAsync(read(`account-${userId}.sql`))
    return openSqliteStorage(database)
  }

  return launchApp({
    services: { accountStorage: { open }, now: () => new Date(now) },
    async prepare({ http, files }) {
      http.defaults.adapter = () => Promise.reject(new Error("Network Error"))
      await AsyncStorage.multiSet(Object.entries(JSON.parse(read("async-storage.json"))))
      for (const path of read("files.txt").trim().split("\n")) {
        await files.write(path, new Uint8Array([1]))
      }
    },
  })
}

/** Opening a project also removes the files that none of its records names. */
export async function openProject(store, name) {
  const summary = store.summaries().find(({ project }) => project.name === name)
  const { id } = summary.project
  await store.open(id)
  const lists = store.state.getState().opened[id]
  return {
    ...lists,
    store,
    id,
    summary,
    items: lists.items.toSorted((a, b) => a.number - b.number),
  }
}
