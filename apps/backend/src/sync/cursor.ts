import { ApiError } from "@fixvouch/api"
import type { Sql } from "../database/database"
import { findVersionTag, type Position } from "./queries"

// A cursor is `version.tag`: the newest state of the project that the device has heard of. While
// there are more pages, `.version.id` of the last record follows, as many share one version.
const CURSOR = /^(\d{1,9})\.(\w+)(?:\.(\d{1,9})\.([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12}))?$/

export function endOf(version: number): Position {
  return { version, id: "ffffffff-ffff-ffff-ffff-ffffffffffff" }
}

export function writeCursor(version: number, tag: string, position?: Position): string {
  return position ? `${version}.${tag}.${position.version}.${position.id}` : `${version}.${tag}`
}

/** Where the cursor stands, or nothing if it is from a state that this database never had. */
export async function findPosition(sql: Sql, projectId: string, cursor?: string) {
  if (!cursor) return endOf(0)

  const [, heard, tag, version, id] = CURSOR.exec(cursor) ?? []
  if (!tag || tag !== (await findVersionTag(sql, projectId, Number(heard)))) return undefined
  return id ? { version: Number(version), id } : endOf(Number(heard))
}

export async function readCursor(sql: Sql, projectId: string, cursor?: string): Promise<Position> {
  const position = await findPosition(sql, projectId, cursor)
  if (position) return position
  throw new ApiError("cursor_unknown", "The server does not know this cursor. Pull without one.")
}
