import {
  EXPORT_FORMATS,
  importChoicesSchema,
  type ItemFilter,
  MAX_LENGTH,
  PRIORITIES,
  sheetItemSchema,
  sheetReadingSchema,
  STATUSES,
} from "@fixvouch/domain"
import { z } from "zod"
import { endpoint, fileStarting, id } from "../endpoint"

/** For `sendFile`: the file is the body, and the server keeps nothing of it between calls. */
const importInput = importChoicesSchema.extend({
  projectId: id,
  /** Leave out the rows that are already items of the project. */
  skipExisting: z.boolean().default(true),
})

/** What `importSpreadsheet` would do with the same file and input. */
export const previewImport = endpoint({
  method: "post",
  path: "/projects/:projectId/imports/preview",
  input: importInput,
  output: sheetReadingSchema.extend({
    itemCount: z.number(),
    skippedCount: z.number(),
    firstItems: z.array(sheetItemSchema),
    existingRows: z.array(z.number()),
    newContractors: z.array(z.string()),
  }),
})

/** All or nothing. While the preview has a question, it gets `invalid`. */
export const importSpreadsheet = endpoint({
  method: "post",
  path: "/projects/:projectId/imports",
  input: importInput,
  output: z.object({
    itemCount: z.number(),
    skippedCount: z.number(),
    newContractorCount: z.number(),
    problems: sheetReadingSchema.shape.problems,
  }),
})

const itemFilter = z
  .object({
    statuses: z.array(z.enum(STATUSES)).max(STATUSES.length),
    priorities: z.array(z.enum(PRIORITIES)).max(PRIORITIES.length),
    contractorIds: z.array(z.string().nullable()).max(1000),
    place: z.string().max(3 * MAX_LENGTH.location),
    overdue: z.boolean(),
    deleted: z.boolean(),
    search: z.string().max(MAX_LENGTH.location),
  } satisfies Record<keyof ItemFilter, z.ZodType>)
  .partial()

/** For `fetchFile`. */
export const exportRegister = endpoint({
  method: "post",
  path: "/projects/:projectId/exports",
  input: z.object({
    projectId: id,
    format: z.enum(EXPORT_FORMATS),
    filter: itemFilter,
    /** Where the user is. It decides what is overdue. */
    today: z.iso.date(),
  }),
  // A workbook starts with "PK", and our CSV with a byte-order mark and its first heading.
  output: fileStarting(/^(PK|\xEF\xBB\xBFNo)/),
})
