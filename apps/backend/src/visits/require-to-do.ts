import { ApiError } from "@fixvouch/api"
import { allows } from "@fixvouch/domain"
import type { Sql } from "../database/database"
import { findOutline } from "./item-queries"
import type { LinkItem } from "./work-queries"

/** The item is on the link, and its work is still to be submitted. */
export async function requireToDo(sql: Sql, { linkId, itemId }: LinkItem): Promise<void> {
  const [item] = await findOutline(sql, linkId, itemId)
  if (!item) throw notOnLink()
  if (allows(item, "submit")) return
  const step = item.status === "accepted" ? "accepted" : "submitted"
  throw new ApiError("conflict", `This item has already been ${step}.`)
}

export function notOnLink(): ApiError {
  return new ApiError("not_found", "This item is no longer on your list.")
}
