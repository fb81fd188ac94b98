import { randomUUID } from "node:crypto"
import { type Account, createApi } from "@fixvouch/api"
import type { ItemInput } from "@fixvouch/domain"
import { jpeg } from "../../../apps/backend/tests/support/images"
import { finishDraft, saveDraft } from "../../../apps/mobile/store/item-actions"
import type { Home } from "../../../apps/mobile/store/owner"
import { addPhoto, saveMarkup } from "../../../apps/mobile/store/photo-actions"
import { createProject } from "../../../apps/mobile/store/project-actions"
import { RecordStore } from "../../../apps/mobile/store/record-store"
import { Sync } from "../../../apps/mobile/sync/sync"
import { Disk } from "./disk"
import { clear, httpThrough, requestLost, type Weather } from "./signal"

interface PhoneOptions {
  url: string
  token: string
  account: Account
  now: () => Date
}

export type Phone = Awaited<ReturnType<typeof startPhone>>

const SIZE = { width: 16, height: 12 }
const PHOTO = await jpeg(SIZE.width, SIZE.height)

/** The app's own store and sync, without its screens, on a disk and a signal that can fail. */
export async function startPhone({ url, token, account, now }: PhoneOptions, disk = new Disk()) {
  const faults: { weather: Weather; diskFull: boolean; writesUntilCrash: number } = {
    weather: clear,
    diskFull: false,
    writesUntilCrash: Infinity,
  }

  async function launch() {
    const run = { crashed: false }
    const mounted = await disk.mount(() => {
      run.crashed ||= faults.writesUntilCrash-- <= 0
      if (run.crashed || faults.diskFull) throw new Error("The write did not happen")
    })
    const http = httpThrough(url, () => (run.crashed ? requestLost : faults.weather))
    const store = await RecordStore.start({
      ...mounted,
      area: account.id,
      userId: account.id,
      now,
      newId: randomUUID,
    })
    return { run, store, sync: new Sync(store, createApi({ http, token }), account) }
  }

  function shoot() {
    const uri = `file:///cache/${randomUUID()}.jpg`
    disk.cache.set(uri, PHOTO)
    return { full: uri, print: uri, thumb: uri }
  }

  const phone = {
    ...(await launch()),
    disk,
    faults,
    project: (id: string) => ({ store: phone.store, id }),
    lists: (projectId: string) => phone.store.read(projectId, (rows) => rows.lists()),

    /** Kills the app wherever it is, and starts it again. */
    async restart() {
      phone.run.crashed = true
      faults.writesUntilCrash = Infinity
      Object.assign(phone, await launch())
    },

    createProject(owner: Home = { ownerType: "user", ownerId: account.id, role: "owner" }) {
      return createProject(phone.store, owner, { name: "Harbour View", siteDescription: null })
    },

    async addItem(projectId: string, typed?: Partial<ItemInput>) {
      const id = randomUUID()
      const input = { description: "Cracked tile", location: "Flat 2", ...typed }
      await saveDraft(phone.project(projectId), id, input)
      await finishDraft(phone.project(projectId), id)
      return id
    },

    addPhoto: (projectId: string, itemId: string) =>
      addPhoto(phone.project(projectId), itemId, "before", { ...SIZE, uris: shoot() }),

    markUp(projectId: string, photoId: string, label: string) {
      const project = phone.project(projectId)
      return saveMarkup(
        project,
        photoId,
        [{ tool: "text", color: "red", at: [0, 0], label }],
        shoot(),
      )
    },
  }
  return phone
}
