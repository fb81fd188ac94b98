import { hasCode } from "@fixvouch/api"

/** No other request would get through either. */
export function isCutOff(error: unknown): boolean {
  return hasCode(error, "offline", "signed_out", "account_deleted")
}

/** A round also fails for a fault in one project, which must not hold up work on the others. */
export function rethrowIfCutOff(error: unknown): void {
  if (isCutOff(error)) throw error
}
