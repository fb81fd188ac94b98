import { endpoints } from "@fixvouch/api"
import type { CompanyRole } from "@fixvouch/domain"
import { newProject } from "./changes"
import { signIn, type TestUser } from "./users"

/** A company with `admin` as its only member. Others join as people do, by invitation. */
export async function createCompany(
  server: Parameters<typeof signIn>[0],
  admin: TestUser,
  name = "Keel Construction",
) {
  const { companies } = await admin.api.call(endpoints.createCompany, { name })
  const companyId = companies.find((company) => company.name === name)?.id ?? ""

  const members = () => admin.api.call(endpoints.listMembers, { companyId })
  /** What names a member or an invitation in a call. */
  const keyOf = async ({ email }: { email: string }) => ({
    companyId,
    membershipId: (await members()).find((member) => member.email === email)?.id ?? "",
  })
  /** Returns the invitation's id. */
  async function invite(email: string, role: CompanyRole) {
    await admin.api.call(endpoints.inviteMember, { companyId, email, role })
    return (await keyOf({ email })).membershipId
  }

  return {
    id: companyId,
    members,
    keyOf,
    invite,
    /** Returns the member, who is by default a new user. */
    async add(role: CompanyRole, user?: TestUser) {
      const member = user ?? (await signIn(server))
      const invitationId = await invite(member.email, role)
      await member.api.call(endpoints.answerInvitation, { invitationId, accept: true })
      return member
    },
    async setRole(member: TestUser, role: CompanyRole) {
      await admin.api.call(endpoints.changeRole, { ...(await keyOf(member)), role })
    },
    async remove(member: { email: string }, revokeLinks = true) {
      await admin.api.call(endpoints.removeMember, { ...(await keyOf(member)), revokeLinks })
    },
    /** Makes a company project with these records, and returns its id. */
    async createProject(...changes: { id: string }[]) {
      const project = newProject({}, companyId)
      await admin.push(project.id, project, ...changes)
      return project.id
    },
  }
}
