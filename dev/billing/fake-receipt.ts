// The fake store has no server to ask, so its receipt is the purchase itself, written out.
import { z } from "zod"
import type { CheckReceipt, Purchase } from "../../apps/backend/src/billing/check-receipt"

const receiptSchema = z.tuple([z.literal("fake"), z.string(), z.iso.datetime(), z.stringbool()])

export function writeFakeReceipt({ subscriptionId, endsAt, renews }: Purchase): string {
  return `fake ${subscriptionId} ${endsAt.toISOString()} ${renews}`
}

export const checkFakeReceipt: CheckReceipt = async (receipt) => {
  const words = receiptSchema.safeParse(receipt.split(" "))
  if (!words.success) return null
  const [, subscriptionId, endsAt, renews] = words.data
  return { subscriptionId, endsAt: new Date(endsAt), renews }
}
