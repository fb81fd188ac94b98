import { endpoints } from "@fixvouch/api"
import { expect, test } from "vitest"
import { editOf } from "../../apps/backend/tests/support/changes"
import { serverForFile } from "../../apps/backend/tests/support/vitest"
import { saveDraft } from "../../apps/mobile/store/item-actions"
import { keepPhotos } from "../../apps/mobile/store/project-actions"
import { leaveProject } from "../../apps/mobile/sync/lost-access"
import { companySite } from "./support/site"

const server = await serverForFile()

async function leaveAndRejoin({ company, manager, phone }) {
  await company.remove(manager)
  await phone.sync.inBackground()
  await company.add("manager", manager)
  await phone.sync.inBackground()
}

test("work made before becoming a viewer stays on the phone, refused", async () => {
  const { company, manager, phone, projectId } = await companySite(server)
  await phone.addItem(projectId)
  await company.setRole(manager, "viewer")
  await phone.sync.records()
  expect(phone.store.summary(projectId)).toMatchObject({ role: "viewer", unsent: { refused: 1 } })
})

test("a project leaves a removed member's phone", async () => {
  const { company, manager, phone } = await companySite(server)
  await company.remove(manager)
  await phone.sync.records()
  expect(phone.store.summaries()).toEqual([])
})

test("a removed member keeps her own unsent work, and nobody else's", async () => {
  const { company, manager, phone, projectId } = await companySite(server)
  await phone.addPhoto(projectId, await phone.addItem(projectId, { description: "Mine" }))
  await company.remove(manager)
  await phone.sync.records()
  expect((await phone.lists(projectId)).items).toMatchObject([{ description: "Mine" }])
  expect(phone.disk.files.size).toBe(3)
})

test("a photo that is being saved as she loses access stays, with its files", async () => {
  const { phone, projectId } = await companySite(server)
  const [item] = (await phone.lists(projectId)).items
  await Promise.all([phone.addPhoto(projectId, item.id), leaveProject(phone.project(projectId))])
  expect((await phone.lists(projectId)).photos).toHaveLength(1)
  expect(phone.disk.files.size).toBe(3)
})

test("a member who is invited back sends the work that she kept", async () => {
  const { company, manager, phone, projectId } = await companySite(server)
  await phone.addItem(projectId)
  await company.remove(manager)
  await phone.sync.records()
  await company.add("manager", manager)
  await phone.sync.records()
  expect(phone.store.summary(projectId)).toMatchObject({
    removed: undefined,
    counts: { open: 2 },
    unsent: { waiting: 0, refused: 0 },
  })
})

test("a member who is invited back uploads the photo whose record had gone ahead", async () => {
  const site = await companySite(server)
  const { admin, phone, projectId } = site
  await phone.addPhoto(projectId, await phone.addItem(projectId))
  await phone.sync.records()

  await leaveAndRejoin(site)

  const { records } = await admin.pull(projectId)
  expect(records.photos).toMatchObject([{ remoteKey: expect.any(String) }])
})

test("a member who is invited back finds her draft", async () => {
  const site = await companySite(server)
  const { phone, projectId } = site
  await saveDraft(phone.project(projectId), "draft", { description: "Half a thou" })

  await leaveAndRejoin(site)

  expect((await phone.lists(projectId)).drafts).toMatchObject([{ description: "Half a thou" }])
})

test("a member who is invited back gets the thumbnails again", async () => {
  const site = await companySite(server)
  const { phone, projectId } = site
  await phone.addPhoto(projectId, await phone.addItem(projectId))
  await keepPhotos(phone.project(projectId), "thumbnails")
  await phone.sync.inBackground()

  await leaveAndRejoin(site)
  await keepPhotos(phone.project(projectId), "thumbnails")
  await phone.sync.inBackground()

  expect([...phone.disk.files.keys()]).toEqual([expect.stringMatching(/thumb\.jpg$/)])
})

test("a project that she made for the company before her removal is kept as hers", async () => {
  const { company, manager, phone } = await companySite(server)
  const owner = { ownerType: "company", ownerId: company.id, role: "manager" } as const
  const projectId = await phone.createProject(owner)
  await phone.addItem(projectId)
  await company.remove(manager)

  await phone.sync.records()

  expect(phone.store.summary(projectId)).toMatchObject({ removed: true, counts: { open: 1 } })
})

test("a deleted company's project leaves a phone that missed both deletions", async () => {
  const { admin, company, phone, projectId } = await companySite(server)
  const deletedAt = new Date().toISOString()
  await admin.push(projectId, editOf({ type: "project", id: projectId }, { deletedAt }))
  await admin.api.call(endpoints.deleteCompany, { companyId: company.id })

  await phone.sync.records()

  expect(phone.store.summaries()).toEqual([])
})
