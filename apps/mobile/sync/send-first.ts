// A link shows what the server has, so the items' unsent work goes up before they are put on one.
import type { ProjectRef } from "../store/record-store"
import type { DevicePhoto } from "../store/shown"
import { rethrowIfCutOff } from "./cut-off"
import type { Sync } from "./sync"

/** Rejects, naming the item, if the server still lacks something that its text should say. */
export async function sendItemRecords(sync: Sync, project: ProjectRef, itemIds: Set<string>) {
  await sync.records().catch(rethrowIfCutOff)

  const { items, unsent } = await project.store.read(project.id, (rows) => rows.lists())
  const held = unsent.find(({ id }) => itemIds.has(id))
  const item = held && items.find(({ id }) => id === held.id)
  if (!item) return
  throw new Error(`Item #${item.number} has changes that could not sync. Open Sync to see why.`)
}

/** A photo that cannot go stays marked, for the sender to decide about. */
export async function sendItemPhotos(sync: Sync, project: ProjectRef, itemIds: Set<string>) {
  const { unsent } = await project.store.read(project.id, (rows) => rows.lists())
  const hasUnsent = unsent.some(({ itemId }) => itemId && itemIds.has(itemId))
  if (!hasUnsent) return

  const { state } = project.store
  const isOutstanding = (photo: DevicePhoto) =>
    itemIds.has(photo.itemId) && photo.uploadState !== "uploaded"
  let stopWatching = () => {}
  // The queue may hold hundreds of other photos, and the link need not wait for those.
  const uploaded = new Promise<void>((resolve) => {
    const check = () => {
      if (!state.getState().opened[project.id]?.photos.some(isOutstanding)) resolve()
    }
    stopWatching = state.subscribe(check)
    check()
  })
  await Promise.race([sync.sendAll(), uploaded.then(sync.records)])
    .catch(rethrowIfCutOff)
    .finally(stopWatching)
}
