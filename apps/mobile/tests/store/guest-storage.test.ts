import { randomUUID } from "node:crypto"
import { editItems } from "@/store/item-actions"
import { keyValueStorage } from "@/store/key-value-storage"
import { newItemRow, newPhotoRow } from "@/store/new-rows"
import { deleteProject } from "@/store/project-actions"
import { withSecondCopy } from "@/store/second-copy"
import { openSqliteStorage } from "@/store/sqlite-storage"
import { nodeSqlite } from "../support/node-sqlite"
import { guestProject, itemsAfterRestart, keyValues, startGuestStore } from "./guest-area"

async function addLongItems(project, count) {
  const values = { description: "Scuff", location: "Hall", notes: "żółć – ".repeat(100) }
  const ids = Array.from({ length: count }, () => randomUUID())
  const put = ids.flatMap((id, index) => [
    newItemRow(project, { id, number: index + 2, reference: null }, values),
    newPhotoRow(project, { id: randomUUID(), itemId: id, kind: "before", width: 4, height: 3 }, id),
  ])
  await project.store.update(project.id, () => ({ put }))
  return ids
}

test("2,000 items with long notes and photos load again, from values under 500 KB", async () => {
  const stored = keyValues()
  const project = await guestProject(keyValueStorage(stored))
  await addLongItems(project, 1999)
  const sizes = [...stored.values.values()].map((value) => Buffer.byteLength(value))
  expect(await itemsAfterRestart(keyValueStorage(stored), project.id)).toHaveLength(2000)
  expect(Math.max(...sizes)).toBeLessThan(500_000)
})

test.each([0, 1, 2, 3, 4, 5, 6])(
  "a bulk edit that is cut off after %i writes is saved whole or not at all",
  async (writes) => {
    const stored = keyValues()
    const project = await guestProject(keyValueStorage(stored))
    const ids = await addLongItems(project, 199)
    stored.limit.writesLeft = writes
    const saved = await editItems(project, ids, { priority: "high" }).then(
      () => 199,
      () => 0,
    )
    const items = await itemsAfterRestart(keyValueStorage(stored), project.id)
    expect([items.length, items.filter((item) => item.priority === "high").length]).toEqual([
      200,
      saved,
    ])
  },
)

test("an edit that cannot be saved is not shown as saved", async () => {
  const stored = keyValues()
  const project = await guestProject(keyValueStorage(stored))
  stored.limit.writesLeft = 0
  await expect(editItems(project, [project.itemId], { notes: "Lost" })).rejects.toThrow(
    "Could not save. The phone's storage may be full: free some space and try again.",
  )
  expect(await project.store.read(project.id, (rows) => rows.lists().items[0].notes)).toBeNull()
})

test("deleting a guest project leaves no value behind", async () => {
  const stored = keyValues()
  await deleteProject(await guestProject(keyValueStorage(stored)))
  expect(stored.values.size).toBe(0)
})

test("guest work comes back from its second copy when AsyncStorage starts empty", async () => {
  const copy = await openSqliteStorage(nodeSqlite())
  const { id } = await guestProject(withSecondCopy(keyValueStorage(keyValues()), copy))
  const items = await itemsAfterRestart(withSecondCopy(keyValueStorage(keyValues()), copy), id)
  expect(items).toMatchObject([{ description: "Cracked tile" }])
})

test("a project that a full AsyncStorage refused does not keep the app from starting", async () => {
  const [stored, copy] = [keyValues(), await openSqliteStorage(nodeSqlite())]
  stored.limit.writesLeft = 0
  await expect(guestProject(withSecondCopy(keyValueStorage(stored), copy))).rejects.toThrow("full")
  const store = await startGuestStore(withSecondCopy(keyValueStorage(stored), copy))
  expect(store.summaries()).toEqual([])
})
