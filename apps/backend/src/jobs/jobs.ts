import { purgeDeletedAccounts } from "../accounts/deletion"
import { recheckSubscriptions } from "../billing/operations"
import type { Context } from "../context"
import { expireLinks } from "../links/end-links"
import { sweepMedia } from "../media/operations"
import { forgetOldRateLimits } from "../rate-limits/operations"
import { mailDigests, mailReturns } from "../review/mails"
import { forgetExpiredSignIns } from "../sign-in/operations"

export interface Job {
  name: string
  everyMinutes: number
  run(context: Context): Promise<void>
}

/**
 * The jobs of one lane run in order, and the lanes side by side. So links expire on time, however
 * slow the mail server, the store or the disk is.
 */
export const LANES: Job[][] = [
  [{ name: "expire-links", everyMinutes: 1, run: expireLinks }],
  [
    { name: "mail-digests", everyMinutes: 1, run: mailDigests },
    { name: "mail-returns", everyMinutes: 1, run: mailReturns },
    { name: "forget-expired-sign-ins", everyMinutes: 60, run: forgetExpiredSignIns },
    { name: "forget-old-rate-limits", everyMinutes: 60, run: forgetOldRateLimits },
    { name: "recheck-subscriptions", everyMinutes: 60, run: recheckSubscriptions },
    { name: "purge-deleted-accounts", everyMinutes: 60, run: purgeDeletedAccounts },
    { name: "sweep-media", everyMinutes: 6 * 60, run: sweepMedia },
  ],
]
