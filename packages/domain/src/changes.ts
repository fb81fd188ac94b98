// What a device sends: for each record, the edits that the server has not answered yet.
import { z } from "zod"
import { MAX_ITEM_NUMBER } from "./input-limits"
import { contractorInput, itemInput, projectInput, referenceInput } from "./inputs"
import { markupSchema } from "./markup"
import { PHOTO_KINDS } from "./records"

export const MAX_PUSH_CHANGES = 2000
export const MAX_CHANGE_EDITS = 100

/** Parents first: the order in which changes are sent and applied. */
export const CHANGE_TYPES = ["project", "contractor", "item", "photo"] as const

const id = z.guid().toLowerCase()
const deletedAt = z.iso.datetime().nullable()
const pixels = z.int().min(1).max(20_000)

const projectValues = projectInput.extend({ deletedAt }).partial()
export type ProjectValues = z.infer<typeof projectValues>

const contractorValues = contractorInput.extend({ deletedAt }).partial()
export type ContractorValues = z.infer<typeof contractorValues>

/** `closed` asks to close the item on site (true) or to reopen it (false). */
const itemValues = itemInput.extend({ closed: z.boolean(), deletedAt }).partial()
export type ItemValues = z.infer<typeof itemValues>

const photoValues = z
  .object({ remoteKey: id, markup: markupSchema.nullable(), deletedAt })
  .partial()
export type PhotoValues = z.infer<typeof photoValues>

export interface Edit<Values> {
  /** Random. The server applies an edit once, however often it arrives. */
  id: string
  /** Milliseconds since 1970 on the device's clock. */
  at: number
  /** The record's version on the device when the edit was made. */
  seen: number
  /** Empty once later edits replace them all. It is still sent, in case an old request lands late. */
  values: Values
}

/** `create` holds what never changes. It is there until the server has the record. */
function change<Type extends string, Fixed extends z.ZodRawShape, Values extends z.ZodType>(
  type: Type,
  fixed: Fixed,
  values: Values,
) {
  const edit = z.object({
    id: z.string().regex(/^[\w-]{1,36}$/),
    at: z.int().min(0),
    seen: z.int().min(0),
    values,
  })
  return z.object({
    type: z.literal(type),
    id,
    create: z.object(fixed).optional(),
    edits: z.array(edit).min(1).max(MAX_CHANGE_EDITS),
  })
}

export const changeSchema = z.discriminatedUnion("type", [
  change("project", { companyId: id.nullable() }, projectValues),
  change("contractor", {}, contractorValues),
  change(
    "item",
    { number: z.int().min(1).max(MAX_ITEM_NUMBER), reference: referenceInput },
    itemValues,
  ),
  change(
    "photo",
    { itemId: id, kind: z.enum(PHOTO_KINDS), width: pixels, height: pixels },
    photoValues,
  ),
])
export type Change = z.infer<typeof changeSchema>
export type ChangeOf<Type extends Change["type"]> = Extract<Change, { type: Type }>
