import { endpoints } from "@fixvouch/api"
import { beforeEach, expect, test } from "vitest"
import { editOf, newItem } from "./support/changes"
import { createCompany } from "./support/companies"
import { openLink } from "./support/contractor"
import { sendWork } from "./support/sent-work"
import { newEmail, signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const server = await serverForFile()
let admin, company

beforeEach(async () => {
  admin = await signIn(server)
  company = await createCompany(server, admin)
})

const companiesOf = async (user) => (await user.overview()).account.companies
const leave = (user) => user.api.call(endpoints.leaveCompany, { companyId: company.id })
const deletion = (id) => editOf({ type: "project", id }, { deletedAt: new Date().toISOString() })

test("whoever creates a company is its admin", async () => {
  expect(await companiesOf(admin)).toMatchObject([{ name: "Keel Construction", role: "admin" }])
})

test("a repeated request makes no second company", async () => {
  await problemOf(admin.api.call(endpoints.createCompany, { name: "Keel Construction" }))
  expect(await companiesOf(admin)).toHaveLength(1)
})

test("members see the company's new name", async () => {
  const viewer = await company.add("viewer")
  await admin.api.call(endpoints.renameCompany, { companyId: company.id, name: " Keel & Sons " })
  expect(await companiesOf(viewer)).toMatchObject([{ name: "Keel & Sons" }])
})

test.each(["renameCompany", "deleteCompany", "inviteMember", "changeRole", "removeMember"])(
  "a manager may not call %s",
  async (name) => {
    const manager = await company.add("manager")
    const key = await company.keyOf(manager)
    const input = { ...key, name: "Mine", email: newEmail(), role: "admin", revokeLinks: true }
    const endpoint = new Map(Object.entries(endpoints)).get(name)
    expect(await problemOf(manager.api.call(endpoint, input))).toEqual({
      code: "forbidden",
      message: "Your role (Manager) does not allow this.",
    })
  },
)

test("an outsider cannot list the members", async () => {
  const outsider = await signIn(server)
  const listing = outsider.api.call(endpoints.listMembers, { companyId: company.id })
  expect(await problemOf(listing)).toMatchObject({ code: "forbidden" })
})

test("an admin's reach ends at her own company", async () => {
  const viewer = await company.add("viewer")
  const other = await createCompany(server, viewer, "Other Builders")
  const change = { ...(await company.keyOf(viewer)), companyId: other.id, role: "admin" }
  const problem = await problemOf(viewer.api.call(endpoints.changeRole, change))
  expect(problem.code).toBe("not_found")
})

test("a changed role holds from the next request", async () => {
  const projectId = await company.createProject()
  const member = await company.add("manager")
  await member.push(projectId, newItem(1))
  await company.setRole(member, "viewer")
  expect(await problemOf(member.push(projectId, newItem(2)))).toMatchObject({ code: "forbidden" })
})

test("a removal holds from the next request", async () => {
  const projectId = await company.createProject()
  const member = await company.add("manager")
  await company.remove(member)
  expect(await problemOf(member.pull(projectId))).toMatchObject({ code: "forbidden" })
})

test.each([
  [true, "open"],
  [false, "sent"],
])("removing a member with revokeLinks %s leaves her sent item %s", async (revoke, status) => {
  const manager = await company.add("manager")
  const projectId = await company.createProject()
  await sendWork(manager, projectId)
  await company.remove(manager, revoke)
  expect((await admin.pull(projectId)).records.items).toMatchObject([{ status }])
})

test("removing a member revokes a colleague's link that she shared again", async () => {
  const manager = await company.add("manager")
  const projectId = await company.createProject()
  const { link } = await sendWork(admin, projectId)
  const shared = await manager.api.call(endpoints.shareLinkAgain, { projectId, linkId: link.id })
  await company.remove(manager)
  expect(await problemOf(openLink(shared))).toMatchObject({ code: "link_inactive" })
})

test("removing a member leaves her personal links alone", async () => {
  const manager = await company.add("manager")
  const projectId = await manager.createProject()
  await sendWork(manager, projectId)
  await company.remove(manager)
  const links = await manager.api.call(endpoints.listLinks, { projectId })
  expect(links).toMatchObject([{ state: "active" }])
})

test("the list counts each member's live links", async () => {
  await sendWork(admin, await company.createProject())
  expect(await company.members()).toMatchObject([{ email: admin.email, liveLinks: 1 }])
})

test("a viewer can leave", async () => {
  const viewer = await company.add("viewer")
  expect((await leave(viewer)).companies).toEqual([])
})

test.each([
  ["leave", () => leave(admin)],
  ["step down", () => company.setRole(admin, "manager")],
  ["remove herself", () => company.remove(admin)],
])("the last admin cannot %s, though another admin is invited", async (_, act) => {
  await company.invite(newEmail(), "admin")
  expect(await problemOf(act())).toEqual({
    code: "conflict",
    message: "A company needs an admin. Make someone else an admin first.",
  })
})

test.each([
  ["leave", endpoints.leaveCompany],
  ["demote each other", endpoints.changeRole],
  ["remove each other", endpoints.removeMember],
])("when two admins %s at once, one stays admin", async (_, endpoint) => {
  const second = await company.add("admin")
  const [firstKey, secondKey] = [await company.keyOf(admin), await company.keyOf(second)]
  await Promise.allSettled([
    admin.api.call(endpoint, { ...secondKey, role: "viewer", revokeLinks: true }),
    second.api.call(endpoint, { ...firstKey, role: "viewer", revokeLinks: true }),
  ])
  const left = [...(await companiesOf(admin)), ...(await companiesOf(second))]
  expect(left.filter(({ role }) => role === "admin")).toHaveLength(1)
})

test("a manager cannot delete a company project", async () => {
  const projectId = await company.createProject()
  const manager = await company.add("manager")
  const { refusals } = await manager.push(projectId, deletion(projectId))
  expect(refusals).toMatchObject([{ code: "forbidden" }])
})

test("a company with a project cannot be deleted", async () => {
  await company.createProject()
  const deleting = admin.api.call(endpoints.deleteCompany, { companyId: company.id })
  expect(await problemOf(deleting)).toEqual({
    code: "conflict",
    message: "The company still has 1 project. It can be deleted once it has none.",
  })
})

test("a company can be deleted once its projects are", async () => {
  const viewer = await company.add("viewer")
  const projectId = await company.createProject()
  await sendWork(admin, projectId)
  await admin.push(projectId, deletion(projectId))
  await admin.api.call(endpoints.deleteCompany, { companyId: company.id })
  expect(await viewer.overview()).toMatchObject({ account: { companies: [] }, projects: [] })
})
