import { linkPath } from "@fixvouch/api"
import type { Sql } from "../database/database"
import { hashToken, newToken } from "../secrets"
import { insertToken } from "./queries"

/** One more address for a link. Only its token's hash is kept, so it can be said only once. */
export async function newAddress(
  sql: Sql,
  publicUrl: string,
  linkId: string,
  sharedBy?: string,
): Promise<string> {
  const token = newToken()
  await insertToken(sql, linkId, hashToken(token), sharedBy)
  return publicUrl + linkPath(token)
}
