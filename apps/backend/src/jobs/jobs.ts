import type { Context } from "../context"
import { sweepMedia } from "../media/operations"
import { forgetOldRateLimits } from "../rate-limits"
import { forgetExpiredSignIns } from "../sign-in/operations"

interface Job {
  name: string
  everyMinutes: number
  run(context: Context): Promise<void>
}

/** Those that are due run in this order. */
export const JOBS: Job[] = [
  { name: "forget-expired-sign-ins", everyMinutes: 60, run: forgetExpiredSignIns },
  { name: "forget-old-rate-limits", everyMinutes: 60, run: forgetOldRateLimits },
  { name: "sweep-media", everyMinutes: 6 * 60, run: sweepMedia },
]
