// What a contractor's browser and the server say to each other.
import {
  itemSchema,
  MAX_SUBMISSION_PHOTOS,
  STATUSES,
  submissionNoteInput,
  TOO_MANY_PHOTOS_MESSAGE,
} from "@fixvouch/domain"
import { z } from "zod"
import { id } from "./endpoint"

const visitPhotoSchema = z.object({
  /** The marked copy where there is one. Null while the file is still on a phone. */
  key: z.string().nullable(),
  /** The original, where the photo is marked up. */
  originalKey: z.string().nullable(),
})
export type VisitPhoto = z.infer<typeof visitPhotoSchema>

/** A submission made through this link, and what became of it. */
const roundSchema = z.object({
  id: z.string(),
  submittedAt: z.string(),
  note: z.string().nullable(),
  photoKeys: z.array(z.string()),
  /** Why it was returned. */
  reason: z.string().nullable(),
})
export type Round = z.infer<typeof roundSchema>

const shownFields = itemSchema.pick({
  id: true,
  number: true,
  reference: true,
  description: true,
  location: true,
  priority: true,
  dueDate: true,
  notes: true,
  status: true,
  returnReason: true,
})

export const visitItemSchema = shownFields.extend({
  photos: z.array(visitPhotoSchema),
  /** Oldest first. */
  rounds: z.array(roundSchema),
  /** Completion photos that are uploaded and not submitted yet. */
  uploads: z.array(z.object({ id: z.string(), key: z.string() })),
})
export type VisitItem = z.infer<typeof visitItemSchema>

export const visitSchema = z.object({
  linkId: z.string(),
  projectName: z.string(),
  siteDescription: z.string().nullable(),
  senderName: z.string(),
  companyName: z.string().nullable(),
  contractorName: z.string(),
  expiresAt: z.string(),
  counts: z.record(z.enum(STATUSES), z.number()),
  /** The top of the list, so that a long one shows as soon as a short one. */
  items: z.array(visitItemSchema),
  more: z.boolean(),
})
export type Visit = z.infer<typeof visitSchema>

export const workSchema = z.object({
  linkId: id,
  itemId: id,
  submissionId: id,
  note: submissionNoteInput,
  photoKeys: z.array(id).max(MAX_SUBMISSION_PHOTOS, TOO_MANY_PHOTOS_MESSAGE),
})
export type Work = z.infer<typeof workSchema>
