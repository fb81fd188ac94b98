import { randomUUID } from "node:crypto"
import { phoneFiles } from "@/services/phone-files"
import { finishDraft, saveDraft } from "@/store/item-actions"
import { createProject } from "@/store/project-actions"
import { RecordStore } from "@/store/record-store"

/** AsyncStorage's calls over a map. Writes fail once `writesLeft` runs out. */
export function keyValues() {
  const values = new Map()
  const limit = { writesLeft: Infinity }
  const write = async (change) => {
    if (limit.writesLeft-- <= 0) throw new Error("database or disk is full")
    change()
  }
  return {
    values,
    limit,
    getAllKeys: async () => [...values.keys()],
    getItem: async (key) => values.get(key) ?? null,
    setItem: (key, value) => write(() => values.set(key, value)),
    removeItem: (key) => write(() => values.delete(key)),
  }
}

export function startGuestStore(storage) {
  const parts = { files: phoneFiles, now: () => new Date(), newId: randomUUID }
  return RecordStore.start({ ...parts, area: "guest", userId: null, storage })
}

/** A guest project with one item. */
export async function guestProject(storage) {
  const store = await startGuestStore(storage)
  const owner = { ownerType: "guest", ownerId: null, role: "owner" }
  const id = await createProject(store, owner, { name: "Mill Lane", siteDescription: null })
  const itemId = randomUUID()
  await saveDraft({ store, id }, itemId, { description: "Cracked tile", location: "Hall" })
  await finishDraft({ store, id }, itemId)
  return { store, id, itemId }
}

export async function itemsAfterRestart(storage, projectId) {
  const store = await startGuestStore(storage)
  return store.read(projectId, (rows) => rows.lists().items)
}
