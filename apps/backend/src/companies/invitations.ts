import { ApiError } from "@fixvouch/api"
import { ROLE_LABELS } from "@fixvouch/domain"
import { lockAccount } from "../accounts/lock-account"
import type { Caller } from "../context"
import { lockCompany } from "../plans/queries"
import { type RateLimit, spend } from "../rate-limits/operations"
import { manageCompany } from "./manage-company"
import * as queries from "./member-queries"

// Anyone can make a company, so without these anyone could send mail to strangers in bulk.
const PER_SENDER: RateLimit = { name: "invitations today", max: 100, minutes: 24 * 60 }
const PER_ADDRESS: RateLimit = { name: "invitations to this address", max: 5, minutes: 24 * 60 }

export async function inviteMember(caller: Caller, invitation: queries.Invitation) {
  const { user } = caller
  const { companyId, email, role } = invitation
  await spend(caller, PER_SENDER, user.id)
  await spend(caller, PER_ADDRESS, `${user.id} ${email}`)

  const companyName = await manageCompany(caller, companyId, (sql) =>
    queries.saveInvitation(sql, invitation, caller.now()),
  )
  if (!companyName) throw new ApiError("conflict", `${email} is already a member.`)

  const sender = user.displayName ? `${user.displayName} (${user.email})` : user.email
  await caller.sendMail({
    to: email,
    subject: `Join ${companyName} on FixVouch`,
    text:
      `${sender} has invited you to ${companyName} on FixVouch, the punch list app. ` +
      `Your role: ${ROLE_LABELS[role]}.\n\n` +
      `To accept or decline, sign in to the app as ${email} and open Company in the menu. ` +
      "Membership costs nothing.",
  })
}

export async function answerInvitation(
  { db, user, now }: Caller,
  { invitationId, accept }: { invitationId: string; accept: boolean },
) {
  if (!accept) return queries.deleteInvitation(db, invitationId, user.email)

  await db.transaction(async (sql) => {
    const invitation = await queries.findInvitation(sql, invitationId, user)
    if (!invitation) throw noLongerOpen()
    if (invitation.accepted) return
    await lockCompany(sql, invitation.companyId)
    await lockAccount(sql, user.id)
    if (!(await queries.acceptInvitation(sql, invitationId, user.id, now()))) throw noLongerOpen()
  })
}

function noLongerOpen(): ApiError {
  return new ApiError("not_found", "This invitation is no longer open.")
}
