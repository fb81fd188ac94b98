// What the server answers with, besides a project's records.
import {
  brandingInput,
  COMPANY_ROLES,
  LINK_STATES,
  projectRecordsSchema,
  projectSchema,
  ROLES,
  STATUSES,
} from "@fixvouch/domain"
import { z } from "zod"
import { problemSchema } from "./errors"

/** What counts against an owner's plan. A free company shares its longest-standing admin's. */
const usageSchema = z.object({ unlimited: z.boolean(), projects: z.number(), links: z.number() })
export type Usage = z.infer<typeof usageSchema>

const companySchema = z.object({
  id: z.string(),
  name: z.string(),
  /** The caller's role. */
  role: z.enum(COMPANY_ROLES),
  usage: usageSchema,
  branding: brandingInput,
})
export type Company = z.infer<typeof companySchema>

export const accountSchema = z.object({
  id: z.string(),
  email: z.string(),
  displayName: z.string().nullable(),
  submissionEmails: z.boolean(),
  isPro: z.boolean(),
  /** The end of the paid or granted period. */
  proRenewsAt: z.string().nullable(),
  proState: z.enum(["renewing", "cancelled", "granted", "expired"]).nullable(),
  usage: usageSchema,
  branding: brandingInput,
  companies: z.array(companySchema),
  invitations: z.array(
    z.object({ id: z.string(), companyName: z.string(), role: z.enum(COMPANY_ROLES) }),
  ),
})
export type Account = z.infer<typeof accountSchema>

export const projectListingSchema = z.object({
  project: projectSchema,
  role: z.enum(ROLES),
  counts: z.record(z.enum(STATUSES), z.number()),
  people: z.record(z.string(), z.string()),
  /** The cursor of a device that has everything. */
  cursor: z.string(),
})
export type ProjectListing = z.infer<typeof projectListingSchema>

export const recordPageSchema = z.object({
  /** The project, and those of its records that changed after the cursor. */
  records: projectRecordsSchema,
  cursor: z.string(),
  more: z.boolean(),
})
export type RecordPage = z.infer<typeof recordPageSchema>

/** A change of which the server applied nothing, by its record's id. */
export const refusalSchema = problemSchema.extend({ id: z.string() })
export type Refusal = z.infer<typeof refusalSchema>

export const linkSchema = z.object({
  id: z.string(),
  projectId: z.string(),
  contractorId: z.string(),
  contractorName: z.string(),
  state: z.enum(LINK_STATES),
  hasPin: z.boolean(),
  itemCount: z.number(),
  /** Awaiting review or accepted. */
  doneCount: z.number(),
  createdBy: z.string().nullable(),
  createdAt: z.string(),
  expiresAt: z.string(),
  revokedAt: z.string().nullable(),
  lastOpenedAt: z.string().nullable(),
})
export type Link = z.infer<typeof linkSchema>

export const membershipSchema = z.object({
  id: z.string(),
  userId: z.string().nullable(),
  email: z.string(),
  displayName: z.string().nullable(),
  role: z.enum(COMPANY_ROLES),
  status: z.enum(["invited", "active"]),
  /** The live links that the member has shared in the company's projects. */
  liveLinks: z.number(),
})
export type Membership = z.infer<typeof membershipSchema>
