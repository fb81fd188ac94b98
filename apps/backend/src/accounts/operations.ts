import { ApiError } from "@fixvouch/api"
import type { Branding } from "@fixvouch/domain"
import type { Caller } from "../context"
import { isUnlimited } from "../plans/queries"
import { requireOwnerAccess } from "../projects/access"
import * as queries from "./queries"

export function updateAccount({ db, user }: Caller, changes: queries.ProfileChanges) {
  return queries.updateProfile(db, user.id, changes)
}

export function saveBranding(
  { db, user, now }: Caller,
  { ownerId, ...branding }: Branding & { ownerId: string },
) {
  return db.transaction(async (sql) => {
    await requireOwnerAccess(sql, ownerId, user.id, "editBranding")
    if (!(await isUnlimited(sql, ownerId, now()))) {
      throw new ApiError("plan_limit", "Report branding is part of FixVouch Pro.")
    }
    if (branding.logoKey && !(await queries.isLogoOf(sql, ownerId, branding.logoKey))) {
      throw new ApiError("file_missing", "The server does not have that logo. Choose it again.")
    }
    await queries.updateBranding(sql, ownerId, branding)
  })
}
