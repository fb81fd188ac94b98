import type { Account, Usage } from "@fixvouch/api"
import { type PlanLimit, roomLeft } from "@fixvouch/domain"

/** The plan of one of the account's companies, or else its own. */
export function usageOf(account: Account, ownerId: string | null): Usage {
  return (account.companies.find(({ id }) => id === ownerId) ?? account).usage
}

/** The limit, if it leaves no room for what is to be added. */
export function limitReached(limit: PlanLimit, used: number, usage: Usage, adding = 1) {
  return roomLeft(limit, used, usage.unlimited) < adding ? limit : undefined
}
