import { ApiError } from "@fixvouch/api"
import { limitLabel, type PlanLimit, roomLeft } from "@fixvouch/domain"
import type { Sql } from "../database/database"
import { findUsage } from "./queries"

export function requireRoom(limit: PlanLimit, used: number, unlimited: boolean, adding = 1): void {
  if (roomLeft(limit, used, unlimited) >= adding) return
  throw new ApiError("plan_limit", `${limitLabel(limit)}. FixVouch Pro has no limits.`, { limit })
}

/** For one more project or link. The transaction must hold the owner's lock. */
export async function requireOwnerRoom(
  sql: Sql,
  ownerId: string,
  limit: "projects" | "links",
  now: Date,
): Promise<void> {
  const usage = await findUsage(sql, ownerId, now)
  requireRoom(limit, usage[limit], usage.unlimited)
}
