import { endpoints } from "@fixvouch/api"
import { expect, test } from "vitest"
import { backUp } from "../../apps/backend/tests/support/backup"
import { newItem } from "../../apps/backend/tests/support/changes"
import { createCompany } from "../../apps/backend/tests/support/companies"
import { signIn } from "../../apps/backend/tests/support/users"
import { serverForFile } from "../../apps/backend/tests/support/vitest"
import { awaitsSync } from "../../apps/mobile/store/summary"
import { companySite, phoneOf } from "./support/site"

const server = await serverForFile()

const HER_WORK = {
  items: expect.arrayContaining([expect.objectContaining({ description: "Found this morning" })]),
  photos: [{ remoteKey: expect.any(String) }],
}

async function phoneAfterWalk(manager, projectId) {
  const phone = await phoneOf(server, manager)
  await phone.sync.records()
  const itemId = await phone.addItem(projectId, { description: "Found this morning" })
  await phone.addPhoto(projectId, itemId)
  await phone.sync.sendAll()
  return phone
}

async function lostCompany() {
  const [admin, manager] = [await signIn(server), await signIn(server)]
  const restore = await backUp(server)
  const company = await createCompany(server, admin)
  await company.add("manager", manager)
  const projectId = await company.createProject(newItem(1))
  const adminPhone = await phoneOf(server, admin)
  await adminPhone.sync.records()
  const managerPhone = await phoneAfterWalk(manager, projectId)
  await restore()
  return { admin, manager, projectId, adminPhone, managerPhone }
}

test("a lost company's project comes back as its admin's own", async () => {
  const { admin, adminPhone } = await lostCompany()

  await adminPhone.sync.inBackground()

  expect((await admin.overview()).projects).toMatchObject([{ role: "owner", counts: { open: 1 } }])
})

test("a lost company's project waits, whole and in sight, on a manager's phone", async () => {
  const { projectId, managerPhone } = await lostCompany()

  await managerPhone.sync.sendAll()

  expect(managerPhone.store.summaries().filter(awaitsSync)).toMatchObject([
    { project: { id: projectId, ownerType: "company" }, removed: true, counts: { open: 2 } },
  ])
})

test("a manager's work arrives once the lost company is set up again", async () => {
  const { admin, manager, projectId, adminPhone, managerPhone } = await lostCompany()
  await adminPhone.sync.inBackground()
  await managerPhone.sync.inBackground()

  const company = await createCompany(server, admin)
  await admin.api.call(endpoints.moveProject, { projectId, companyId: company.id })
  await company.add("manager", manager)
  await managerPhone.sync.inBackground()

  expect((await admin.pull(projectId)).records).toMatchObject(HER_WORK)
})

test("a member who joined after the backup sends her work once she is invited again", async () => {
  const { admin, company, projectId } = await companySite(server)
  const newcomer = await signIn(server)
  const restore = await backUp(server)
  const phone = await phoneAfterWalk(await company.add("manager", newcomer), projectId)
  await restore()
  await phone.sync.inBackground()

  await company.add("manager", newcomer)
  await phone.sync.inBackground()

  expect((await admin.pull(projectId)).records).toMatchObject(HER_WORK)
  expect(phone.store.summaries().filter(awaitsSync)).toEqual([])
})

test("an admin who joined after the backup does not take over the company's lost project", async () => {
  const { admin, company } = await companySite(server)
  const newcomer = await signIn(server)
  const restore = await backUp(server)
  const projectId = await company.createProject()
  const phone = await phoneAfterWalk(await company.add("admin", newcomer), projectId)
  await restore()
  await phone.sync.inBackground()

  await company.add("admin", newcomer)
  await phone.sync.inBackground()

  const { records } = await admin.pull(projectId)
  expect(records).toMatchObject({ ...HER_WORK, project: { ownerId: company.id } })
})

test("a viewer's phone shows what the restored server has, and nothing as unsent", async () => {
  const { admin, company, projectId } = await companySite(server)
  const phone = await phoneOf(server, await company.add("viewer"))
  const restore = await backUp(server)
  await admin.push(projectId, newItem(2))
  await phone.sync.records()

  await restore()
  await phone.sync.inBackground()

  expect(await phone.lists(projectId)).toMatchObject({ items: [{ number: 1 }], unsent: [] })
})
