import { editItems } from "@/store/item-actions"
import { keyValueStorage } from "@/store/key-value-storage"
import { addContractor } from "@/store/project-actions"
import { openSqliteStorage } from "@/store/sqlite-storage"
import { nodeSqlite } from "../support/node-sqlite"
import { guestProject, itemsAfterRestart, keyValues, startGuestStore } from "./guest-area"

async function projectWithDamagedRow() {
  const database = nodeSqlite()
  const storage = await openSqliteStorage(database)
  const project = await guestProject(storage)
  const id = await addContractor(project, { name: "Novak", trade: null, contactEmail: null })
  await database.runAsync(`update records set json = '{"half": "a contr' where id = ?`, [id])
  return { ...project, storage, store: await startGuestStore(storage) }
}

test("a damaged row is counted, and the others open", async () => {
  const { store, id } = await projectWithDamagedRow()
  await store.open(id)
  expect(store.summary(id)).toMatchObject({ unreadable: 1, counts: { open: 1 } })
})

test("a damaged row's text outlives later saves", async () => {
  const project = await projectWithDamagedRow()
  await editItems(project, [project.itemId], { notes: "Later" })
  const texts = (await project.storage.loadRows(project.id)).map(([, json]) => json)
  expect(texts).toContain('{"half": "a contr')
})

test("a project whose index is damaged is rebuilt from its rows", async () => {
  const stored = keyValues()
  const { id } = await guestProject(keyValueStorage(stored))
  stored.values.set(`projects/v1/${id}`, '{"summ')
  const store = await startGuestStore(keyValueStorage(stored))
  expect(store.summary(id)).toMatchObject({ project: { name: "Mill Lane" }, unreadable: 1 })
  expect(await itemsAfterRestart(keyValueStorage(stored), id)).toHaveLength(1)
})

test("a chunk that has gone missing is counted", async () => {
  const stored = keyValues()
  const { id } = await guestProject(keyValueStorage(stored))
  stored.values.delete([...stored.values.keys()].find((key) => key.includes(`${id}/`)))
  const store = await startGuestStore(keyValueStorage(stored))
  await store.open(id)
  expect(store.summary(id).unreadable).toBe(1)
})

test("a database from a newer release is left alone", async () => {
  const database = nodeSqlite()
  await database.execAsync("pragma user_version = 2")
  await expect(openSqliteStorage(database)).rejects.toThrow("Update the app to open it.")
})
