import { ApiError } from "@fixvouch/api"
import { formatDistanceStrict } from "date-fns"
import { RateLimiterPostgres, RateLimiterRes } from "rate-limiter-flexible"
import type { Context } from "../context"
import { explainOutage } from "../database/database"
import { hashToken } from "../secrets"
import { deleteExpired } from "./queries"

export interface RateLimit {
  /** What is counted, as it reads after "Too many". */
  name: string
  max: number
  minutes: number
}

/** Counts one use by `subject`, and refuses it past the limit. */
export async function spend({ db }: Context, limit: RateLimit, subject: string): Promise<void> {
  const limiter = new RateLimiterPostgres({
    storeClient: db.pool,
    storeType: "pool",
    tableName: "rate_limits",
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.max,
    duration: limit.minutes * 60,
  })
  try {
    // Hashed, so that the table holds nobody's address.
    await limiter.consume(hashToken(subject))
  } catch (refusal) {
    if (!(refusal instanceof RateLimiterRes)) throw explainOutage(refusal)
    const wait = formatDistanceStrict(0, refusal.msBeforeNext, { roundingMethod: "ceil" })
    throw new ApiError("rate_limited", `Too many ${limit.name}. Try again in ${wait}.`, {
      retryAfterSeconds: Math.ceil(refusal.msBeforeNext / 1000),
    })
  }
}

export function forgetOldRateLimits({ db, now }: Context): Promise<void> {
  return deleteExpired(db, now())
}
