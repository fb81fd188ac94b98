import { type Account, ApiError } from "@fixvouch/api"
import type { Caller } from "../context"
import { findUsage } from "../plans/queries"
import { findCompanies, findInvitations, findProfile } from "./queries"

export async function readAccount({ db, user, now }: Caller): Promise<Account> {
  const profile = await findProfile(db, user.id, now())
  if (!profile) throw new ApiError("account_deleted", "This account has been deleted.")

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
