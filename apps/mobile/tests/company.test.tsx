import { endpoints } from "@fixvouch/api"
import { screen } from "@testing-library/react-native"
import { backend, fill, launchApp, openFromDrawer, press, see, seeNo, server } from "./support"

let admin, company

beforeEach(async () => {
  admin = await backend.signIn(server)
  company = await backend.createCompany(server, admin)
})

async function openCompanies(user) {
  const phone = await launchApp({ user })
  await openFromDrawer("Company")
  return phone
}

async function openMembers(user) {
  const phone = await openCompanies(user)
  await press(/Keel Construction/)
  await see(`${user.email} (you)`)
  return phone
}

const pressRowOf = ({ email }) => press(new RegExp(email))

test("whoever creates a company is its admin", async () => {
  await openCompanies(await backend.signIn(server))
  await press("New company")
  await fill("Company name", "Mill Lane Builders")
  await press("Create company")
  await see("Admin · Free plan")
})

test("an invitation goes out with the chosen role", async () => {
  const email = backend.newEmail()
  await openMembers(admin)
  await press("Invite a colleague")
  await fill("E-mail address", email)
  await press("Viewer")
  await press("Send invitation")
  await see("Invited (1)")
  expect(server.inbox.mailsTo(email)[0].text).toContain("Your role: Viewer.")
})

test("an invitation can be sent again", async () => {
  const email = backend.newEmail()
  await company.invite(email, "viewer")
  await openMembers(admin)
  await pressRowOf({ email })
  await press("Resend invitation")
  await see(`Invitation sent to ${email}`)
  expect(server.inbox.mailsTo(email)).toHaveLength(2)
})

test("an invitation can be withdrawn", async () => {
  const email = backend.newEmail()
  await company.invite(email, "viewer")
  await openMembers(admin)
  await pressRowOf({ email })
  await press("Withdraw invitation")
  await seeNo(email)
  expect(await company.members()).toHaveLength(1)
})

test("accepting an invitation brings the company's projects", async () => {
  await company.createProject()
  const user = await backend.signIn(server)
  await company.invite(user.email, "manager")
  await openCompanies(user)
  await press("Accept")
  await see("Manager · Free plan")
  await press("Back")
  await press("Company projects")
  await see("Harbour View")
})

test("an admin changes a member's role", async () => {
  const member = await company.add("viewer")
  await openMembers(admin)
  await pressRowOf(member)
  await press(/^Manager/)
  await seeNo("Viewer")
  expect((await member.overview()).account.companies).toMatchObject([{ role: "manager" }])
})

test("removing a member revokes her links unless that is unticked", async () => {
  const member = await company.add("manager")
  const projectId = await company.createProject()
  await backend.sendWork(member, projectId)
  await openMembers(admin)
  await pressRowOf(member)
  await press("Remove from company")
  await see(/^1 active link/)
  await press("Remove member")
  await see("Members (1)")
  expect(await admin.api.call(endpoints.listLinks, { projectId })).toMatchObject([
    { state: "revoked" },
  ])
})

test("a viewer is offered nothing but to leave", async () => {
  await openMembers(await company.add("viewer"))
  expect(screen.queryByRole("button", { name: /Invite|@/ })).toBeNull()
  await press("Company menu")
  await see("Leave company")
  await seeNo(/Rename|Delete company/)
})

test("the server's refusal of a demoted admin shows as a notice", async () => {
  const second = await company.add("admin")
  await openMembers(second)
  await pressRowOf(admin)
  await company.setRole(second, "viewer")
  await press(/^Viewer/)
  await see("Your role (Viewer) does not allow this.")
})

test("the last admin is told why she cannot leave", async () => {
  await openMembers(admin)
  await press("Company menu")
  await press("Leave company")
  await press("Leave company")
  await see("A company needs an admin. Make someone else an admin first.")
})

test("an invitation made offline keeps what was typed", async () => {
  const phone = await openMembers(admin)
  phone.goOffline()
  await press("Invite a colleague")
  await fill("E-mail address", "tom@example.com")
  await press("Send invitation")
  await see("You're offline – try again when connected")
  expect(screen.getByLabelText("E-mail address")).toHaveDisplayValue("tom@example.com")
})

test("an owner moves a personal project into her company", async () => {
  const projectId = await admin.createProject()
  await launchApp({ user: admin })
  await press("My projects")
  await press(/Harbour View/)
  await press("Project menu")
  await press(/Move to/)
  await press("Move project")
  await see("Moved to Keel Construction")
  expect((await admin.pull(projectId)).records.project.ownerId).toBe(company.id)
})
