// A call that can change the caller's companies, role or plan answers with her account.
import { companyNameInput, companyRoleInput, emailInput } from "@fixvouch/domain"
import { z } from "zod"
import { done, endpoint, id } from "../endpoint"
import { accountSchema, membershipSchema } from "../resources"

const oneCompany = z.object({ companyId: id })
const oneMembership = oneCompany.extend({ membershipId: id })

/** A name that one of her companies has gets `conflict`, so a repeat makes no second company. */
export const createCompany = endpoint({
  method: "post",
  path: "/companies",
  input: z.object({ name: companyNameInput }),
  output: accountSchema,
})

export const renameCompany = endpoint({
  method: "put",
  path: "/companies/:companyId/name",
  input: oneCompany.extend({ name: companyNameInput }),
  output: accountSchema,
})

export const deleteCompany = endpoint({
  method: "delete",
  path: "/companies/:companyId",
  input: oneCompany,
  output: accountSchema,
})

export const leaveCompany = endpoint({
  method: "delete",
  path: "/account/companies/:companyId",
  input: oneCompany,
  output: accountSchema,
})

/** Only an admin gets the open invitations too. */
export const listMembers = endpoint({
  method: "get",
  path: "/companies/:companyId/members",
  input: oneCompany,
  output: z.array(membershipSchema),
})

/** Inviting an address again sends the e-mail again, with the role given now. */
export const inviteMember = endpoint({
  method: "post",
  path: "/companies/:companyId/members",
  input: oneCompany.extend({ email: emailInput, role: companyRoleInput }),
  output: done,
})

export const changeRole = endpoint({
  method: "put",
  path: "/companies/:companyId/members/:membershipId/role",
  input: oneMembership.extend({ role: companyRoleInput }),
  output: accountSchema,
})

/** It withdraws an invitation too. */
export const removeMember = endpoint({
  method: "post",
  path: "/companies/:companyId/members/:membershipId/removal",
  input: oneMembership.extend({ revokeLinks: z.boolean() }),
  output: accountSchema,
})

export const answerInvitation = endpoint({
  method: "put",
  path: "/invitations/:invitationId/answer",
  input: z.object({ invitationId: id, accept: z.boolean() }),
  output: accountSchema,
})

/** A personal project becomes the company's, for good. */
export const moveProject = endpoint({
  method: "put",
  path: "/projects/:projectId/company",
  input: oneCompany.extend({ projectId: id }),
  output: done,
})
