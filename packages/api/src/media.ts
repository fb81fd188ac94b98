// Images travel as raw bytes, so their two routes are not JSON endpoints.
import { z } from "zod"
import { fileStarting, id } from "./endpoint"

/** The query of `POST /api/media`: what the file is for. A record can name only such a file. */
export const uploadTargetSchema = z.union(
  [
    z.strictObject({ projectId: id }),
    /** With an `uploadId` of the caller's choice, a repeat makes no second photo. */
    z.strictObject({ linkId: id, itemId: id, uploadId: id.optional() }),
    /** A report logo, for this user or company. */
    z.strictObject({ brandOwnerId: id }),
  ],
  "Give a projectId, a linkId with an itemId, or a brandOwnerId.",
)
export type UploadTarget = z.infer<typeof uploadTargetSchema>

export const uploadSchema = z.object({
  remoteKey: z.string(),
  width: z.number(),
  height: z.number(),
})
export type Upload = z.infer<typeof uploadSchema>

export const jpegSchema = fileStarting(/^\xFF\xD8/)
