import { ApiError } from "@fixvouch/api"
import { type ChangeOf, MAX_PHOTO_BYTES, type Photo, type PhotoValues } from "@fixvouch/domain"
import { v4 as uuid } from "uuid"
import { api } from "@/lib/api"
import { editOf, pushChanges } from "./changes"

/** A chosen file. It has its id already, so that trying again adds no second photo. */
export interface NewPhoto {
  id: string
  file: File
}

interface PhotoTarget extends Pick<Photo, "itemId" | "kind"> {
  projectId: string
}

export function newPhotos(files: File[]): NewPhoto[] {
  return files.map((file) => ({ id: uuid(), file }))
}

/** Uploads the files in turn, and returns the changes that put them on the item. */
export async function uploadPhotos({ projectId, ...place }: PhotoTarget, photos: NewPhoto[]) {
  const changes: ChangeOf<"photo">[] = []
  for (const { id, file } of photos) {
    const { remoteKey, ...size } = await uploadFile(projectId, file).catch((error: unknown) => {
      if (!(error instanceof ApiError)) throw error
      throw new ApiError(error.problem.code, `${file.name}: ${error.message}`)
    })
    changes.push({ type: "photo", create: { ...place, ...size }, ...editOf({ id }, { remoteKey }) })
  }
  return changes
}

async function uploadFile(projectId: string, file: File) {
  // Checked here too, because a film that is dropped by mistake should not be read into memory.
  if (file.size > MAX_PHOTO_BYTES) {
    throw new ApiError("too_large", `A photo can have at most ${MAX_PHOTO_BYTES / 2 ** 20} MB.`)
  }
  return api.uploadImage({ projectId }, new Uint8Array(await file.arrayBuffer()))
}

export async function addPhoto(target: PhotoTarget, photo: NewPhoto): Promise<void> {
  await pushChanges(target.projectId, await uploadPhotos(target, [photo]))
}

export function updatePhoto(projectId: string, photo: Photo, values: PhotoValues) {
  return pushChanges(projectId, [{ type: "photo", ...editOf(photo, values) }])
}
