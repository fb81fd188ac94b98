import { createFakeBilling } from "../../../../dev/billing/fake-billing"

/** The fake store, whose sheets are answered with these commands in turn. */
export function storeAnswering(...commands) {
  return createFakeBilling(async () => commands.shift())
}
