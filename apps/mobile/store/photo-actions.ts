import type { ItemInput, Mark, Photo } from "@fixvouch/domain"
import { withEdit, withoutFields } from "./edits"
import { newDraftRow } from "./item-actions"
import { newPhotoRow } from "./new-rows"
import type { ImageUris } from "./photo-folder"
import type { ProjectRef, RecordStore } from "./record-store"
import type { PhotoRow } from "./rows"

/** A photo that has been made upright and sized, and is still in the cache. */
export interface PreparedPhoto extends Pick<Photo, "width" | "height"> {
  uris: ImageUris
}

/** Returns the photo's id. Given `newDraft`, a new item's first photo starts its draft. */
export async function addPhoto(
  project: ProjectRef,
  itemId: string,
  kind: Photo["kind"],
  { uris, width, height }: PreparedPhoto,
  newDraft?: Partial<ItemInput>,
): Promise<string> {
  const { store } = project
  const id = store.newId()
  await store.update(project.id, async (rows) => {
    const localPath = await store.photos.adopt(project.id, uris)
    const row = newPhotoRow(project, { id, itemId, kind, width, height }, localPath)
    if (newDraft && !rows.get(itemId)) {
      return { put: [newDraftRow(store, itemId, newDraft), { ...row, draft: true }] }
    }
    const owner = rows.find("draft", itemId) ?? rows.require("item", itemId)
    return { put: [owner.type === "draft" ? { ...row, draft: true } : row] }
  })
  return id
}

export function deletePhoto({ store, id }: ProjectRef, photoId: string): Promise<void> {
  return store.update(id, (rows) => {
    const row = rows.require("photo", photoId)
    // No server has to hear of these, and removing the row frees their files.
    if (row.draft || !store.synced) return { remove: [photoId] }
    return { put: [withDeletion(store, row)] }
  })
}

/** An unsent markup goes too, or it would still wait for its upload. */
export function withDeletion(store: RecordStore, row: PhotoRow): PhotoRow {
  const unmarked: PhotoRow = { ...row, edits: withoutFields(row.edits, ["markup"]) }
  return withEdit(store, unmarked, { deletedAt: store.now().toISOString() })
}

export function saveMarkup(
  { store, id }: ProjectRef,
  photoId: string,
  marks: Mark[],
  flattened: ImageUris,
): Promise<void> {
  return store.update(id, async (rows) => {
    const path = await store.photos.adopt(id, flattened)
    return { put: [withMarkup(store, rows.require("photo", photoId), marks, path)] }
  })
}

export function clearMarkup({ store, id }: ProjectRef, photoId: string): Promise<void> {
  return store.update(id, (rows) => ({
    put: [withEdit(store, rows.require("photo", photoId), { markup: null })],
  }))
}

/** A markup is always an edit of its own, as it waits on the device until its file is uploaded. */
export function withMarkup(
  store: RecordStore,
  row: PhotoRow,
  marks: Mark[],
  markupPath: string,
  at?: number,
): PhotoRow {
  const unsent = { ...row, markupPath, markupKey: undefined, upload: undefined }
  return withEdit(store, unsent, { markup: { marks, remoteKey: null } }, at)
}
