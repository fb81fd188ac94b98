import { randomUUID } from "node:crypto"
import { ApiError, type Upload } from "@fixvouch/api"
import { MAX_SUBMISSION_PHOTOS, TOO_MANY_PHOTOS_MESSAGE } from "@fixvouch/domain"
import type { Sql } from "../database/database"
import type { PreparedImage } from "../media/images"
import { storeImage } from "../media/operations"
import { type RateLimit, spend } from "../rate-limits/operations"
import { requireToDo } from "./require-to-do"
import { requireAdmitted, type Visitor, writeThroughLink } from "./visitor"
import { findWaitingUploads, forgetUpload, type LinkItem, markWaiting } from "./work-queries"

const UPLOADS: RateLimit = { name: "photos through this link today", max: 5000, minutes: 24 * 60 }

/** Keeps a completion photo until it is submitted. A repeated `uploadId` gets the first answer. */
export async function uploadThroughLink(
  visitor: Visitor,
  { uploadId = randomUUID(), ...item }: LinkItem & { uploadId?: string },
  readImage: () => Promise<PreparedImage>,
): Promise<Upload> {
  const { projectId } = await requireAdmitted(visitor, item.linkId)
  const repeated = await checkUpload(visitor.db, item, uploadId)
  if (repeated) return repeated
  await spend(visitor, UPLOADS, item.linkId)

  const upload = await storeImage(visitor, { projectId, ...item }, await readImage())
  // No lock was held while the file came in, so everything is checked once more.
  return writeThroughLink(visitor, item.linkId, async ({ sql }) => {
    const overtaking = await checkUpload(sql, item, uploadId)
    if (!overtaking) await markWaiting(sql, upload.remoteKey, uploadId)
    return overtaking ?? upload
  })
}

export async function removeUpload(
  visitor: Visitor,
  { linkId, uploadId }: { linkId: string; uploadId: string },
) {
  await requireAdmitted(visitor, linkId)
  await forgetUpload(visitor.db, linkId, uploadId)
}

/** Refuses a photo that the item cannot take. Returns it if the server has it already. */
async function checkUpload(sql: Sql, item: LinkItem, uploadId: string): Promise<Upload | null> {
  await requireToDo(sql, item)
  const waiting = await findWaitingUploads(sql, item)
  const same = waiting.find((upload) => upload.uploadId === uploadId)
  if (same) return { remoteKey: same.remoteKey, width: same.width, height: same.height }
  if (waiting.length < MAX_SUBMISSION_PHOTOS) return null
  throw new ApiError("invalid", TOO_MANY_PHOTOS_MESSAGE)
}
