import { ApiError } from "@fixvouch/api"
import type { Sql } from "../database/database"
import { lockUser } from "./queries"

/** Keeps a request that is under way from adding to an account that has just been deleted. */
export async function lockAccount(sql: Sql, userId: string): Promise<void> {
  if (!(await lockUser(sql, userId))) throw accountDeleted()
}

export function accountDeleted(): ApiError {
  return new ApiError("account_deleted", "This account has been deleted.")
}
