// What the contractor can do to an item. Each is saved first and sent when there is signal.
import type { VisitItem } from "@fixvouch/api"
import { MAX_SUBMISSION_PHOTOS, TOO_MANY_PHOTOS_MESSAGE } from "@fixvouch/domain"
import { v4 as newId } from "uuid"
import { refusalOf, shrinkPhoto } from "../lib/shrink-photo"
import { addRefusal, changeDraft, photosOf } from "./drafts"
import { carryOn } from "./exchange"
import { keepPhoto } from "./photo-files"

/** One at a time, as a decoded photo can take most of an old phone's memory. */
export async function addPhotos(item: VisitItem, files: File[]): Promise<void> {
  changeDraft(item.id, () => ({ refusals: [] }))
  let room = MAX_SUBMISSION_PHOTOS - photosOf(item).length

  for (const file of files) {
    if (room <= 0) return addRefusal(item.id, `${TOO_MANY_PHOTOS_MESSAGE} The first ones are kept.`)
    const jpeg = await shrinkPhoto(file)
    if (!jpeg) {
      addRefusal(item.id, refusalOf(file))
      continue
    }
    const id = newId()
    await keepPhoto(id, jpeg)
    changeDraft(item.id, ({ unsentIds }) => ({ unsentIds: [...unsentIds, id] }))
    room -= 1
    carryOn()
  }
}

/** The server is told even of an unsent photo, which may have arrived without an answer. */
export function removePhoto(item: VisitItem, id: string): void {
  changeDraft(item.id, ({ unsentIds, removedIds }) => ({
    unsentIds: unsentIds.filter((other) => other !== id),
    removedIds: [...removedIds, id],
    refusals: [],
  }))
  carryOn()
}

export function submit(linkId: string, item: VisitItem, note: string): void {
  const photoIds = photosOf(item).map((photo) => photo.id)
  changeDraft(item.id, ({ submission }) => ({
    submission: submission ?? { id: newId(), linkId, note, photoIds },
    refusals: [],
  }))
  carryOn()
}
