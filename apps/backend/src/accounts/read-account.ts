import type { Account } from "@fixvouch/api"
import type { Caller } from "../context"
import { findUsage } from "../plans/queries"
import { accountDeleted } from "./lock-account"
import { findCompanies, findInvitations, findProfile } from "./queries"

export async function readAccount({ db, user, now }: Caller): Promise<Account> {
  const profile = await findProfile(db, user.id, now())
  if (!profile) throw accountDeleted()

  const companies = []
  for (const company of await findCompanies(db, user.id)) {
    companies.push({ ...company, usage: await findUsage(db, company.id, now()) })
  }
  return {
    ...profile,
    companies,
    usage: await findUsage(db, user.id, now()),
    invitations: await findInvitations(db, user.email),
  }
}

/** Makes an operation answer with the caller's account as it stands afterwards. */
export function thenReadAccount<Input>(operation: (caller: Caller, input: Input) => Promise<void>) {
  return async (caller: Caller, input: Input) => {
    await operation(caller, input)
    return readAccount(caller)
  }
}
