import { randomUUID } from "node:crypto"
import { createApi } from "@fixvouch/api"
import { RecordStore } from "@/store/record-store"
import { Sync } from "@/sync/sync"
import { testServices } from "./test-services"

/** Another phone of a user's, without screens: its store, and a sync that runs when asked. */
export async function secondDevice(user) {
  const { http, files, accountStorage, now } = testServices()
  const store = await RecordStore.start({
    area: user.id,
    userId: user.id,
    storage: await accountStorage.open(user.id),
    files: inFolder(files, randomUUID()),
    now,
    newId: randomUUID,
  })
  const { account } = await user.overview()
  return { store, sync: new Sync(store, createApi({ http, token: user.token }), account) }
}

function inFolder(files, folder) {
  const at = (path) => `${folder}/${path}`
  return {
    uriOf: (path) => files.uriOf(at(path)),
    adopt: (uri, path) => files.adopt(uri, at(path)),
    read: (path) => files.read(at(path)),
    write: (path, bytes) => files.write(at(path), bytes),
    list: (path) => files.list(at(path)),
    remove: (path) => files.remove(at(path)),
  }
}
