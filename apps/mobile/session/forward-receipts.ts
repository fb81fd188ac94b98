import { endpoints, hasCode } from "@fixvouch/api"
import type { Billing } from "../services/billing"
import { changeAccount, type Connection } from "./change-account"

/**
 * After each sync, hands the server a receipt that it has not had from this run of the app: of a
 * renewal, a cancellation, or a purchase that a lost signal or a restart cut short. Returns a
 * function that ends this.
 */
export function forwardReceipts(billing: Billing, connection: Connection): () => void {
  let forwarded: string | undefined

  async function forward() {
    const receipt = (await billing.getStatus())?.receipt
    if (!receipt || receipt === forwarded) return
    forwarded = receipt
    await changeAccount(connection, endpoints.submitReceipt, { receipt })
  }

  return connection.sync.state.subscribe(({ lastSyncedAt }, previous) => {
    if (lastSyncedAt === previous.lastSyncedAt) return
    forward().catch((error: unknown) => {
      // A refusal is final, and Restore explains it. Anything else is tried after the next sync.
      if (!hasCode(error, "invalid", "conflict")) forwarded = undefined
    })
  })
}
