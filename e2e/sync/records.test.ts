import { endpoints } from "@fixvouch/api"
import { expect, test, vi } from "vitest"
import { editOf, newItem, newItems } from "../../apps/backend/tests/support/changes"
import { serverForFile } from "../../apps/backend/tests/support/vitest"
import { discardUnsent } from "../../apps/mobile/store/discard"
import { editItems, saveDraft } from "../../apps/mobile/store/item-actions"
import { deleteProject } from "../../apps/mobile/store/project-actions"
import { clear, onlyFor, replyLost, sentTwice, wifiLoginPage } from "./support/signal"
import { phoneOf, syncedSite } from "./support/site"

const server = await serverForFile()
const deleted = () => ({ deletedAt: new Date().toISOString() })

test("an edit made on Monday and sent on Wednesday reaches a phone that synced on Tuesday", async () => {
  const { user, phone, projectId, itemId } = await syncedSite(server)
  const tablet = await phoneOf(server, user)
  await editItems(phone.project(projectId), [itemId], { notes: "Monday" })
  server.moveClock({ days: 1 })
  await tablet.sync.sendAll()
  server.moveClock({ days: 1 })
  await phone.sync.sendAll()
  await tablet.sync.sendAll()
  expect((await tablet.lists(projectId)).items).toMatchObject([{ notes: "Monday" }])
})

test("an item sent after a lost reply, and then twice at once, exists once with one photo", async () => {
  const { phone, projectId, onServer } = await syncedSite(server)
  await phone.addPhoto(projectId, await phone.addItem(projectId))
  phone.faults.weather = onlyFor("/changes", replyLost)
  await phone.sync.inBackground()
  phone.faults.weather = sentTwice
  await phone.sync.sendAll()
  const { items, photos } = await onServer()
  expect(new Set(items.map((item) => item.number))).toEqual(new Set([1, 2]))
  expect(photos).toHaveLength(1)
})

test("an edit made while a push is under way is not dropped by its answer", async () => {
  const { phone, projectId, itemId } = await syncedSite(server)
  await editItems(phone.project(projectId), [itemId], { notes: "First" })
  phone.faults.weather = onlyFor("/changes", async (deliver) => {
    await editItems(phone.project(projectId), [itemId], { notes: "Second" })
    return deliver()
  })
  await phone.sync.records()
  expect(await phone.lists(projectId)).toMatchObject({
    items: [{ notes: "Second" }],
    unsent: [{ state: "waiting" }],
  })
})

test("the round after an edit sends it in one request", async () => {
  const { phone, projectId, itemId, onServer } = await syncedSite(server)
  await editItems(phone.project(projectId), [itemId], { notes: "Sent" })
  phone.faults.weather = vi.fn(clear)
  await phone.sync.edits()
  expect(phone.faults.weather).toHaveBeenCalledOnce()
  expect((await onServer()).items).toMatchObject([{ notes: "Sent" }])
})

test("the round after an edit brings a colleague's work too", async () => {
  const { user, phone, projectId, itemId } = await syncedSite(server)
  await user.push(projectId, newItem(2))
  await editItems(phone.project(projectId), [itemId], { notes: "Sent" })
  await phone.sync.edits()
  expect((await phone.lists(projectId)).items).toHaveLength(2)
})

test("hundreds of offline edits to one item still go in one push", async () => {
  const { phone, projectId, itemId, onServer } = await syncedSite(server)
  for (let i = 1; i <= 250; i++)
    await editItems(phone.project(projectId), [itemId], { notes: `${i}` })
  await phone.sync.records()
  expect((await onServer()).items).toMatchObject([{ notes: "250" }])
})

test("a draft and its photo stay on the phone", async () => {
  const { phone, projectId, onServer } = await syncedSite(server)
  await saveDraft(phone.project(projectId), "draft", { description: "Half a thou" })
  await phone.addPhoto(projectId, "draft")
  await phone.sync.sendAll()
  expect(await onServer()).toMatchObject({ items: [{ number: 1 }], photos: [] })
})

test("a Wi-Fi login page counts as offline, and the edit stays unsent", async () => {
  const { phone, projectId } = await syncedSite(server)
  await phone.addItem(projectId)
  phone.faults.weather = onlyFor("/changes", wifiLoginPage)
  await phone.sync.inBackground()
  expect(phone.sync.state.getState().problem.code).toBe("offline")
  expect(phone.store.summary(projectId).unsent.waiting).toBe(1)
})

test("an ended session erases no unsent work", async () => {
  const { user, phone, projectId } = await syncedSite(server)
  await phone.addItem(projectId)
  await user.api.call(endpoints.signOut, {})
  await phone.sync.inBackground()
  expect(phone.sync.state.getState().problem.code).toBe("signed_out")
  expect(phone.store.summary(projectId).unsent.waiting).toBe(1)
})

test("a refused item stays with its reason, and holds up no other edit", async () => {
  const { user, phone, projectId, itemId } = await syncedSite(server)
  await user.push(projectId, ...newItems(49, 2))
  const extraId = await phone.addItem(projectId)
  await editItems(phone.project(projectId), [itemId], { notes: "Still editable" })
  await phone.sync.records()
  expect((await phone.lists(projectId)).unsent).toMatchObject([
    { id: extraId, state: "refused", problem: { code: "plan_limit", limit: "items" } },
  ])
})

test("work beyond a limit goes up by itself once there is room", async () => {
  const { user, phone } = await syncedSite(server)
  await Promise.all([user.createProject(), user.createProject()])
  const fourthId = await phone.createProject()
  await phone.addPhoto(fourthId, await phone.addItem(fourthId))
  await phone.sync.inBackground()
  await server.makePro(user.email)
  await phone.sync.inBackground()
  expect((await user.pull(fourthId)).records.photos).toMatchObject([
    { remoteKey: expect.any(String) },
  ])
})

test("discarding a refused edit shows the server's copy again", async () => {
  const { user, phone, projectId, itemId } = await syncedSite(server)
  await user.push(projectId, editOf({ type: "item", id: itemId }, deleted()))
  await editItems(phone.project(projectId), [itemId], { notes: "Too late" })
  await phone.sync.records()
  await discardUnsent(phone.project(projectId), [itemId])
  expect(await phone.lists(projectId)).toMatchObject({ items: [{ notes: null }], unsent: [] })
})

test("a deleted project leaves the phone with its photos", async () => {
  const { phone, projectId, itemId } = await syncedSite(server)
  await phone.addPhoto(projectId, itemId)
  await deleteProject(phone.project(projectId))
  await phone.sync.sendAll()
  expect([phone.store.summaries().length, phone.disk.files.size]).toEqual([0, 0])
})

test("a project deleted elsewhere stays while it holds unsent work", async () => {
  const { user, phone, projectId } = await syncedSite(server)
  await phone.addItem(projectId)
  await user.push(projectId, editOf({ type: "project", id: projectId }, deleted()))
  await phone.sync.records()
  expect((await phone.lists(projectId)).unsent).toMatchObject([{ problem: { code: "deleted" } }])
})
