import type { Problem } from "@fixvouch/api"
import { type EditableRow, isEditable, type Row } from "./rows"
import { nextUpload } from "./shown"

/** A record of which the server lacks something. */
export interface Unsent {
  id: string
  type: EditableRow["type"]
  /** The item that it is, or belongs to. */
  itemId: string | null
  /** `failed` is an upload that will be tried again; `refused` needs something to change first. */
  state: "waiting" | "failed" | "refused"
  problem?: Problem
}

export function isDraft(row: Row): boolean {
  return row.type === "draft" || (row.type === "photo" && row.draft === true)
}

export function unsentOf(row: Row | undefined): Unsent | undefined {
  if (!isEditable(row)) return undefined
  const uploading = row.type === "photo" && nextUpload(row) !== undefined
  if ((row.edits.length === 0 && !uploading) || isDraft(row)) return undefined

  const { type, record, refusal } = row
  const itemId = type === "photo" ? record.itemId : type === "item" ? record.id : null
  const unsent: Unsent = { id: record.id, type, itemId, state: "waiting" }
  if (refusal) return { ...unsent, state: "refused", problem: refusal }
  if (uploading && row.upload?.state === "failed") return { ...unsent, ...row.upload }
  return unsent
}
