import { ApiError, hasCode } from "@fixvouch/api"

export const UPGRADE_HINT = "Upgrade in the FixVouch app, under Settings."

/** A sentence for the user. Subscriptions are sold in the app, so a plan limit points there. */
export function messageOf(error: unknown): string {
  if (hasCode(error, "plan_limit")) return `${error.message} ${UPGRADE_HINT}`
  return error instanceof ApiError ? error.message : "Something went wrong. Try again."
}
