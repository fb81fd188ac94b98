// What the importer and the user say to each other about a spreadsheet.
import { z } from "zod"
import { PRIORITIES } from "./vocabulary"

export const MAX_IMPORT_ROWS = 20_000
export const MAX_IMPORT_BYTES = 20 * 1024 * 1024
export const IMPORT_TOO_LARGE_MESSAGE =
  "The file is larger than 20 MB. Remove its pictures, or save it as CSV."

export const IMPORT_FIELDS = [
  "reference",
  "description",
  "location",
  "contractor",
  "priority",
  "dueDate",
  "status",
  "notes",
] as const
export type ImportField = (typeof IMPORT_FIELDS)[number]

export const IMPORT_FIELD_LABELS: Record<ImportField, string> = {
  reference: "Reference",
  description: "Description",
  location: "Location",
  contractor: "Contractor",
  priority: "Priority",
  dueDate: "Due date",
  status: "Status",
  notes: "Notes",
}

export const DATE_ORDERS = ["day-first", "month-first"] as const
export type DateOrder = (typeof DATE_ORDERS)[number]

export const EXPORT_FORMATS = ["xlsx", "csv"] as const
export type ExportFormat = (typeof EXPORT_FORMATS)[number]

const field = z.enum(IMPORT_FIELDS).nullable()
const dateOrder = z.enum(DATE_ORDERS)

/** The user's corrections. The importer works out whatever is left out. */
export const importChoicesSchema = z.object({
  sheet: z.int().min(0).optional(),
  /** As a spreadsheet numbers it, or 0 where the table has no header. */
  headerRow: z.int().min(0).optional(),
  /** By column letter. Null leaves the column out. */
  fields: z.record(z.string(), field).optional(),
  dateOrder: dateOrder.optional(),
  /** For lists that name a room once, in the first of its rows. */
  repeatLocations: z.boolean().optional(),
})
export type ImportChoices = z.infer<typeof importChoicesSchema>

/** A row as it would come in. */
export const sheetItemSchema = z.object({
  row: z.number(),
  reference: z.string().nullable(),
  description: z.string(),
  location: z.string(),
  contractor: z.string().nullable(),
  priority: z.enum(PRIORITIES),
  dueDate: z.string().nullable(),
  status: z.enum(["open", "accepted"]),
  notes: z.string().nullable(),
})
export type SheetItem = z.infer<typeof sheetItemSchema>

const rowProblemSchema = z.object({ row: z.number(), message: z.string(), leftOut: z.boolean() })
export type RowProblem = z.infer<typeof rowProblemSchema>

/** How the importer understood a file. */
export const sheetReadingSchema = z.object({
  sheets: z.array(z.object({ name: z.string(), itemCount: z.number() })),
  sheet: z.number(),
  /** The rows that could be the header. */
  topRows: z.array(z.object({ row: z.number(), text: z.string() })),
  headerRow: z.number(),
  /** Those that hold a value. */
  columns: z.array(
    z.object({ letter: z.string(), heading: z.string(), field, examples: z.array(z.string()) }),
  ),
  /** Null where no due date depends on the order of day and month. */
  dates: z.object({ order: dateOrder.nullable(), example: z.string() }).nullable(),
  /** How many rows `repeatLocations` fills in. */
  repeatableCount: z.number(),
  /** Nothing is imported until the choices answer these. */
  questions: z.array(
    z.object({ about: z.enum(["sheet", "fields", "dateOrder"]), message: z.string() }),
  ),
  problems: z.array(rowProblemSchema),
})
export type SheetReading = z.infer<typeof sheetReadingSchema>
