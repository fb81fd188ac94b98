import { endpoints } from "@fixvouch/api"
import { beforeEach, expect, test } from "vitest"
import { createCompany } from "./support/companies"
import { newEmail, signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const server = await serverForFile()
let admin, company, email

beforeEach(async () => {
  admin = await signIn(server)
  company = await createCompany(server, admin)
  email = newEmail()
})

const answer = (user, invitationId, accept) =>
  user.api.call(endpoints.answerInvitation, { invitationId, accept })

test("an invitation is an e-mail that says who asks, and to what", async () => {
  await company.invite(email, "manager")
  expect(server.inbox.mailsTo(email)).toMatchObject([
    {
      subject: "Join Keel Construction on FixVouch",
      text: expect.stringContaining(`${admin.email} has invited you to Keel Construction`),
    },
  ])
})

test("whoever signs in with the address sees it, however it was typed", async () => {
  const typed = ` ${email.toUpperCase()} `
  await company.invite(typed, "viewer")
  const { account } = await (await signIn(server, email)).overview()
  expect(account.invitations).toMatchObject([{ companyName: "Keel Construction", role: "viewer" }])
})

test("an open invitation gives no access", async () => {
  const projectId = await company.createProject()
  await company.invite(email, "admin")
  const invited = await signIn(server, email)
  expect(await problemOf(invited.pull(projectId))).toMatchObject({ code: "forbidden" })
})

test("accepting gives the invited role", async () => {
  const invitationId = await company.invite(email, "manager")
  expect(await answer(await signIn(server, email), invitationId, true)).toMatchObject({
    invitations: [],
    companies: [{ id: company.id, role: "manager" }],
  })
})

test("accepting can be repeated after a lost reply", async () => {
  const invitationId = await company.invite(email, "manager")
  const invited = await signIn(server, email)
  await answer(invited, invitationId, true)
  expect((await answer(invited, invitationId, true)).companies).toMatchObject([{ id: company.id }])
})

test("declining takes it off the company's list", async () => {
  const invitationId = await company.invite(email, "manager")
  await answer(await signIn(server, email), invitationId, false)
  expect(await company.members()).toMatchObject([{ email: admin.email }])
})

test("another address cannot accept it", async () => {
  const invitationId = await company.invite(email, "manager")
  const problem = await problemOf(answer(await signIn(server), invitationId, true))
  expect(problem.code).toBe("not_found")
})

test("a withdrawn invitation cannot be accepted", async () => {
  const invitationId = await company.invite(email, "manager")
  await company.remove({ email })
  const problem = await problemOf(answer(await signIn(server, email), invitationId, true))
  expect(problem.message).toBe("This invitation is no longer open.")
})

test("resending mails the same invitation again", async () => {
  const first = await company.invite(email, "viewer")
  expect(await company.invite(email, "viewer")).toBe(first)
  expect(server.inbox.mailsTo(email)).toHaveLength(2)
})

test("an admin can mail one address five times a day", async () => {
  await Promise.all([1, 2, 3, 4, 5].map(() => company.invite(email, "viewer")))
  expect(await problemOf(company.invite(email, "viewer"))).toMatchObject({ code: "rate_limited" })
})

test("a member cannot be invited", async () => {
  const viewer = await company.add("viewer")
  const problem = await problemOf(company.invite(viewer.email, "admin"))
  expect(problem.message).toBe(`${viewer.email} is already a member.`)
})

test("only an admin sees who is invited", async () => {
  const manager = await company.add("manager")
  await company.invite(email, "viewer")
  const members = await manager.api.call(endpoints.listMembers, { companyId: company.id })
  expect(members.map(({ status }) => status)).toEqual(["active", "active"])
})

test("a user can belong to several companies", async () => {
  const other = await createCompany(server, await signIn(server), "Other Builders")
  await other.add("viewer", admin)
  const { companies } = (await admin.overview()).account
  expect(companies.map(({ role }) => role)).toEqual(["admin", "viewer"])
})
