import { ApiError } from "@fixvouch/api"
import { blankPhoto, type ChangeOf, type Logged, mergeEdits, type Photo } from "@fixvouch/domain"
import { findProjectUploads } from "../media/queries"
import { requireRoom } from "../plans/require-room"
import { findItemIds } from "../projects/item-queries"
import { countBeforePhotos, findPhotos, savePhotos } from "../projects/photo-queries"
import { creationOf, type PushWrite, settle } from "./settle"

type PhotoChange = ChangeOf<"photo">

export async function applyPhotoChanges(write: PushWrite, changes: PhotoChange[]): Promise<void> {
  const ids = changes.map((change) => change.id)
  const storedPhotos = await findPhotos(write, ids)
  const itemIds = await findItemIds(write, [
    ...changes.flatMap((change) => change.create?.itemId ?? []),
    ...storedPhotos.map(({ record }) => record.itemId),
  ])
  const uploads = await findProjectUploads(write.sql, write.project.id, changes.flatMap(keysOf))
  const photoCounts = await countBeforePhotos(write, write.unlimited ? [] : [...itemIds])

  const photos = settle(write, changes, storedPhotos, (change, stored) => {
    const before = stored ?? newPhoto(write, change)
    const { itemId, submissionId, remoteKey } = before.record
    if (submissionId) throw new ApiError("forbidden", "A contractor's photos cannot be changed.")
    if (!itemIds.has(itemId)) throw missingItem(write, itemId)
    if (!keysOf(change).every((key) => key && uploads.has(key))) {
      throw new ApiError("file_missing", "The photo's file was not uploaded for this project.")
    }

    const { record, log } = mergeEdits(before, change.edits, write.push)
    const used = photoCounts.get(itemId) ?? 0
    const added = counted(record) - counted(stored?.record)
    if (added > 0) requireRoom("photos", used, write.unlimited)
    photoCounts.set(itemId, used + added)
    // The first file is the photo. No later edit swaps the original.
    return { record: remoteKey ? { ...record, remoteKey } : record, log }
  })
  await savePhotos(write, photos)
}

function counted(photo: Photo | undefined): number {
  return photo?.kind === "before" && !photo.deletedAt ? 1 : 0
}

function newPhoto({ push }: PushWrite, change: PhotoChange): Logged<Photo> {
  const { fixed, createdAt } = creationOf(change, push)
  return { record: blankPhoto({ id: change.id, ...fixed }, createdAt), log: [] }
}

/** The files that a change names. A markup without its flattened file gives null. */
function keysOf(change: PhotoChange): (string | null)[] {
  const keys: (string | null)[] = []
  for (const { values } of change.edits) {
    if (values.remoteKey) keys.push(values.remoteKey)
    if (values.markup) keys.push(values.markup.remoteKey)
  }
  return keys
}

/** A photo whose item was refused is refused for the same reason. */
function missingItem({ refusals }: PushWrite, itemId: string): ApiError {
  const refusal = refusals.find(({ id }) => id === itemId)
  if (refusal) return new ApiError(refusal.code, refusal.message, { limit: refusal.limit })
  return new ApiError("not_found", "The server does not have this photo's item.")
}
