import type { Photo } from "@fixvouch/domain"
import { createStore } from "zustand"
import type { Services } from "@/services/services"
import type { Carried } from "@/store/draft-actions"
import { addPhoto } from "@/store/photo-actions"
import type { RecordStore } from "@/store/record-store"
import { notify } from "./notify"
import { preparePhoto } from "./prepare-photo"

export interface PhotoTarget {
  projectId: string
  itemId: string
  kind: Photo["kind"]
  carried?: Carried
}

/** By item, how many photos are still being prepared. */
export const arrivingPhotos = createStore<Record<string, number>>(() => ({}))

function countArriving(itemId: string, change: number) {
  arrivingPhotos.setState((counts) => ({ [itemId]: (counts[itemId] ?? 0) + change }))
}

/** Carries on whichever screen she goes to. A photo that fails is reported and stops no other. */
export async function takeInPhotos(
  { removeCached }: Services,
  store: RecordStore,
  target: PhotoTarget,
  uris: string[],
) {
  const { projectId, itemId, kind, carried = {} } = target
  const project = { store, id: projectId }
  countArriving(itemId, uris.length)
  for (const uri of uris) {
    try {
      await addPhoto(project, itemId, kind, await preparePhoto(uri), carried)
    } catch (error) {
      notify.error(error)
    } finally {
      countArriving(itemId, -1)
      removeCached(uri)
    }
  }
}
