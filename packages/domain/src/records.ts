// A project's records as the server hands them out. Instants are ISO strings in UTC, with
// milliseconds, so they compare as text. A due date is a calendar day.
import { z } from "zod"
import { markupSchema } from "./markup"
import { PRIORITIES, STATUSES } from "./vocabulary"

const id = z.string()
const instant = z.string()
const lifetime = { createdAt: instant, updatedAt: instant, deletedAt: instant.nullable() }

/** `version` is the project's version when the record last changed; 0 until the server has it. */
const versioned = z.object({ id, version: z.number() })

export const projectSchema = versioned.extend({
  ownerType: z.enum(["guest", "user", "company"]),
  ownerId: id.nullable(),
  name: z.string(),
  siteDescription: z.string().nullable(),
  legacy: z.boolean(),
  ...lifetime,
})
export type Project = z.infer<typeof projectSchema>

export const itemSchema = versioned.extend({
  projectId: id,
  number: z.number(),
  /** Another number that the item is known by: a spreadsheet's, or a provisional one it lost. */
  reference: z.string().nullable(),
  description: z.string(),
  location: z.string(),
  priority: z.enum(PRIORITIES),
  contractorId: id.nullable(),
  dueDate: z.string().nullable(),
  notes: z.string().nullable(),
  status: z.enum(STATUSES),
  returnReason: z.string().nullable(),
  imported: z.boolean(),
  createdBy: id.nullable(),
  ...lifetime,
})
export type Item = z.infer<typeof itemSchema>

/** What it takes to show a photo. */
const pictureSchema = z.object({
  id,
  /** Null until the file is uploaded. */
  remoteKey: z.string().nullable(),
  markup: markupSchema.nullable(),
  width: z.number(),
  height: z.number(),
})
export type Picture = z.infer<typeof pictureSchema>

export const PHOTO_KINDS = ["before", "completion"] as const

const photoSchema = versioned.extend({
  ...pictureSchema.shape,
  itemId: id,
  kind: z.enum(PHOTO_KINDS),
  /** Set on a contractor's photos. A completion photo without it was taken when closing on site. */
  submissionId: id.nullable(),
  ...lifetime,
})
export type Photo = z.infer<typeof photoSchema>

const contractorSchema = versioned.extend({
  projectId: id,
  name: z.string(),
  trade: z.string().nullable(),
  contactEmail: z.string().nullable(),
  ...lifetime,
})
export type Contractor = z.infer<typeof contractorSchema>

const submissionSchema = versioned.extend({
  itemId: id,
  linkId: id,
  contractorName: z.string(),
  note: z.string().nullable(),
  submittedAt: instant,
  /** The item as it stood when the work was submitted. No later edit changes it. */
  snapshot: z.object({
    description: z.string(),
    location: z.string(),
    notes: z.string().nullable(),
    photos: z.array(pictureSchema),
  }),
  decision: z.enum(["pending", "accepted", "returned"]),
  decidedBy: id.nullable(),
  decidedAt: instant.nullable(),
  reason: z.string().nullable(),
})
export type Submission = z.infer<typeof submissionSchema>

/** A step in an item's history that neither the item nor a submission records. */
const itemEventSchema = versioned.extend({
  itemId: id,
  kind: z.enum(["sent", "withdrawn", "closed", "reopened"]),
  at: instant,
  /** Null when a link expired, or when the account has since been deleted. */
  actorId: id.nullable(),
  contractorName: z.string().nullable(),
})
export type ItemEvent = z.infer<typeof itemEventSchema>

export const projectRecordsSchema = z.object({
  project: projectSchema,
  contractors: z.array(contractorSchema),
  items: z.array(itemSchema),
  photos: z.array(photoSchema),
  submissions: z.array(submissionSchema),
  events: z.array(itemEventSchema),
})
export type ProjectRecords = z.infer<typeof projectRecordsSchema>
