import { ApiError } from "@fixvouch/api"
import { subDays } from "date-fns"
import { lockAccount } from "../accounts/lock-account"
import type { Caller, Context } from "../context"
import { type RateLimit, spend } from "../rate-limits/operations"
import { unavailable } from "../unavailable"
import { findOrInsertUser, findReceipts, saveSubscription } from "./queries"

const RECEIPTS: RateLimit = { name: "purchase checks", max: 60, minutes: 60 }

/** A store keeps trying a failed payment for this long, so a lapsed plan can still renew. */
const PAYMENT_RETRY_DAYS = 60

export async function submitReceipt(caller: Caller, { receipt }: { receipt: string }) {
  await spend(caller, RECEIPTS, caller.user.id)
  await applyReceipt(caller, caller.user.id, receipt)
}

/** Renewals, cancellations and refunds count even if the subscriber never opens the app. */
export async function recheckSubscriptions(context: Context): Promise<void> {
  const { db, now, log } = context
  for (const { userId, receipt } of await findReceipts(db, subDays(now(), PAYMENT_RETRY_DAYS))) {
    await applyReceipt(context, userId, receipt).catch((error: unknown) =>
      log.warn({ err: error, userId }, "A subscription could not be checked"),
    )
  }
}

async function applyReceipt({ db, checkReceipt }: Context, userId: string, receipt: string) {
  const purchase = await checkReceipt(receipt).catch((error: unknown) => {
    throw unavailable("The store cannot be reached. Try again in a few minutes.", error)
  })
  if (!purchase) throw new ApiError("invalid", "The store did not confirm this purchase.")

  const { subscriptionId, endsAt, renews } = purchase
  const state = renews ? "renewing" : "cancelled"
  await db.transaction(async (sql) => {
    await lockAccount(sql, userId)
    if (await saveSubscription(sql, { id: subscriptionId, userId, receipt, endsAt, state })) return
    throw new ApiError(
      "conflict",
      "This subscription belongs to another FixVouch account. Sign in to that one to use it.",
    )
  })
}

/** It replaces an earlier grant and leaves purchases alone. The address need not have signed in. */
export function grantPro({ db, now }: Pick<Context, "db" | "now">, email: string, until: Date) {
  return db.transaction(async (sql) => {
    const user = await findOrInsertUser(sql, email, now())
    await saveSubscription(sql, {
      id: `grant:${user.id}`,
      userId: user.id,
      receipt: null,
      endsAt: until,
      state: "granted",
    })
  })
}
