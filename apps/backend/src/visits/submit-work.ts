import { randomUUID } from "node:crypto"
import { ApiError, type VisitItem, type Work } from "@fixvouch/api"
import { blankPhoto, type Logged, type Photo, PHOTO_MISSING_MESSAGE } from "@fixvouch/domain"
import { findItems } from "../projects/item-queries"
import { savePhotos } from "../projects/photo-queries"
import type { ProjectWrite } from "../projects/write-project"
import { saveStep } from "../review/save-step"
import { findVisitItems } from "./item-queries"
import { notOnLink, requireToDo } from "./require-to-do"
import { type Visitor, writeThroughLink } from "./visitor"
import * as queries from "./work-queries"

/** Returns the item as it stands afterwards. */
export function submitWork(visitor: Visitor, work: Work): Promise<VisitItem> {
  const { linkId, itemId } = work
  return writeThroughLink(visitor, linkId, async (write) => {
    const repeated = await queries.findSubmitted(write, work.submissionId)
    if (!repeated) await recordSubmission(write, work)
    else if (repeated.linkId !== linkId || repeated.itemId !== itemId) {
      throw new ApiError("invalid", "submissionId: It is in use for another item.")
    }

    const [item] = await findVisitItems(write.sql, linkId, [itemId])
    if (!item) throw notOnLink()
    return item
  })
}

async function recordSubmission(write: ProjectWrite, work: Work): Promise<void> {
  await requireToDo(write.sql, work)
  const [item] = await findItems(write, [work.itemId])
  if (!item) throw notOnLink()

  const waiting = await queries.findWaitingUploads(write.sql, work)
  const uploads = waiting.filter((upload) => work.photoKeys.includes(upload.remoteKey))
  if (uploads.length < new Set(work.photoKeys).size) {
    throw new ApiError("file_missing", PHOTO_MISSING_MESSAGE)
  }

  const { description, location, notes } = item.record
  const photos = await queries.findBeforePictures(write, work.itemId)
  const snapshot = { description, location, notes, photos }
  await queries.insertSubmission(write, { ...work, id: work.submissionId, snapshot })
  const evidence = uploads.map((upload) => completionPhoto(work, upload))
  await savePhotos(write, evidence)
  await queries.forgetUploads(write.sql, work)
  await saveStep(write, item, "submit")
}

function completionPhoto(
  { itemId, submissionId }: Work,
  { remoteKey, width, height, createdAt }: queries.WaitingUpload,
): Logged<Photo> {
  const fixed = { id: randomUUID(), itemId, kind: "completion", width, height } as const
  return { record: { ...blankPhoto(fixed, createdAt), remoteKey, submissionId }, log: [] }
}
