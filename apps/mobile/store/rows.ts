// What the device stores for each record: the server's last copy, with the unsent edits beside it
// so that no crash can part them. A guest's edits go straight into the record.
import type { Problem } from "@fixvouch/api"
import type {
  Contractor,
  ContractorValues,
  Edit,
  Item,
  ItemEvent,
  ItemInput,
  ItemValues,
  Photo,
  PhotoValues,
  Project,
  ProjectValues,
  Submission,
} from "@fixvouch/domain"

interface Editable<Type, Stored, Values> {
  type: Type
  record: Stored
  edits: Edit<Values>[]
  /** Why the server would not take the edits. */
  refusal?: Problem
  /** For each field that the device has seen change, the record's `updatedAt` at the time. */
  changedAt?: Record<string, string>
}

export type ProjectRow = Editable<"project", Project, ProjectValues>
export type ContractorRow = Editable<"contractor", Contractor, ContractorValues>
export type ItemRow = Editable<"item", Item, ItemValues>

/** A path lacks its ending: each size of the photo adds its own. */
export interface PhotoRow extends Editable<"photo", Photo, PhotoValues> {
  localPath?: string
  /** The marked copy made on this device, and its key once it is uploaded. */
  markupPath?: string
  markupKey?: string
  upload?: { state: "uploading" } | { state: "failed"; problem: Problem }
  /** Its item is still a draft. */
  draft?: boolean
}

/** An item that is still being written: unnumbered, unsynced and uncounted. */
export interface Draft extends ItemInput {
  id: string
  createdAt: string
}

export type EditableRow = ProjectRow | ContractorRow | ItemRow | PhotoRow

export type Row =
  | EditableRow
  | { type: "draft"; record: Draft }
  | { type: "submission"; record: Submission }
  | { type: "event"; record: ItemEvent }

export type RowOf<Type extends Row["type"]> = Extract<Row, { type: Type }>

export function isRowOf<Type extends Row["type"]>(type: Type, row?: Row): row is RowOf<Type> {
  return row?.type === type
}

export function isEditable(row?: Row): row is EditableRow {
  return row !== undefined && "edits" in row
}
