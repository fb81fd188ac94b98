import { expect, test } from "vitest"
import { backUp } from "../../apps/backend/tests/support/backup"
import { editOf, newContractor, newItem } from "../../apps/backend/tests/support/changes"
import { openLink, sendLink } from "../../apps/backend/tests/support/contractor"
import { serverForFile } from "../../apps/backend/tests/support/vitest"
import { editItems } from "../../apps/mobile/store/item-actions"
import { keepPhotos } from "../../apps/mobile/store/project-actions"
import { phoneOf, syncedSite } from "./support/site"

const server = await serverForFile()

test("a phone sends again the item, photo and markup that the backup lacks", async () => {
  const { user, phone, projectId, onServer } = await syncedSite(server)
  const restore = await backUp(server)
  const itemId = await phone.addItem(projectId, { description: "Found this morning" })
  await phone.markUp(projectId, await phone.addPhoto(projectId, itemId), "Here")
  await phone.sync.sendAll()

  await restore()
  await phone.sync.inBackground()

  const { items, photos } = await onServer()
  expect(items.find(({ id }) => id === itemId)).toMatchObject({
    number: 2,
    description: "Found this morning",
  })
  for (const { remoteKey } of [photos[0], photos[0].markup]) {
    expect((await user.api.downloadImage(remoteKey, "full")).length).toBeGreaterThan(0)
  }
})

test("a phone sends again a whole project that the backup lacks", async () => {
  const { user, phone } = await syncedSite(server)
  const restore = await backUp(server)
  const projectId = await phone.createProject()
  await phone.addPhoto(projectId, await phone.addItem(projectId))
  await phone.sync.sendAll()

  await restore()
  await phone.sync.inBackground()

  expect((await user.pull(projectId)).records).toMatchObject({
    project: { name: "Harbour View" },
    items: [{ description: "Cracked tile" }],
    photos: [{ remoteKey: expect.any(String) }],
  })
})

test("a lost edit and an unsent one both arrive", async () => {
  const { phone, projectId, itemId, onServer } = await syncedSite(server)
  const restore = await backUp(server)
  await editItems(phone.project(projectId), [itemId], { notes: "Sent, then lost", closed: true })
  await phone.sync.sendAll()
  await editItems(phone.project(projectId), [itemId], { priority: "high" })

  await restore()
  await phone.sync.inBackground()

  expect((await onServer()).items).toMatchObject([
    { notes: "Sent, then lost", status: "accepted", priority: "high" },
  ])
})

test("a lost edit does not beat one made since the restore", async () => {
  const { user, phone, projectId, itemId, onServer } = await syncedSite(server)
  const restore = await backUp(server)
  for (const notes of ["Lost", "Lost too"]) {
    await editItems(phone.project(projectId), [itemId], { notes })
    await phone.sync.records()
  }

  await restore()
  await user.push(projectId, editOf({ type: "item", id: itemId }, { notes: "Since the restore" }))
  await phone.sync.inBackground()

  expect((await onServer()).items).toMatchObject([{ notes: "Since the restore" }])
})

test("a lost edit leaves alone an earlier one to another field, which it never saw", async () => {
  const { user, phone, projectId, itemId, onServer } = await syncedSite(server)
  const tablet = await phoneOf(server, user)
  await tablet.sync.records()
  const restore = await backUp(server)
  server.moveClock({ hours: 1 })
  await editItems(tablet.project(projectId), [itemId], { notes: "Written offline" })
  server.moveClock({ hours: 1 })
  await editItems(phone.project(projectId), [itemId], { priority: "high" })
  await phone.sync.records()

  await restore()
  await tablet.sync.records()
  await phone.sync.records()

  expect((await onServer()).items).toMatchObject([{ notes: "Written offline", priority: "high" }])
})

test("a lost edit arrives although another field was edited since the restore", async () => {
  const { user, phone, projectId, itemId, onServer } = await syncedSite(server)
  const restore = await backUp(server)
  server.moveClock({ hours: 1 })
  await editItems(phone.project(projectId), [itemId], { priority: "high" })
  await phone.sync.records()

  await restore()
  await user.push(projectId, editOf({ type: "item", id: itemId }, { notes: "Since the restore" }))
  await phone.sync.records()

  expect((await onServer()).items).toMatchObject([{ notes: "Since the restore", priority: "high" }])
})

test("the round after an edit notices a restore too", async () => {
  const { phone, projectId, itemId, onServer } = await syncedSite(server)
  const restore = await backUp(server)
  await phone.addItem(projectId)
  await phone.sync.edits()

  await restore()
  await editItems(phone.project(projectId), [itemId], { priority: "high" })
  await phone.sync.edits()

  expect((await onServer()).items).toHaveLength(2)
})

test("a phone notices even after others have worked past its version", async () => {
  const { user, phone, projectId, onServer } = await syncedSite(server)
  const restore = await backUp(server)
  await phone.addItem(projectId)
  await phone.sync.sendAll()

  await restore()
  for (const number of [2, 3, 4]) await user.push(projectId, newItem(number))
  await phone.sync.inBackground()

  expect((await onServer()).items).toHaveLength(5)
  expect((await phone.lists(projectId)).items).toHaveLength(5)
})

test("two phones that both hold a lost item make one item, with its photo", async () => {
  const { user, phone, projectId, onServer } = await syncedSite(server)
  const tablet = await phoneOf(server, user)
  const restore = await backUp(server)
  await phone.addPhoto(projectId, await phone.addItem(projectId))
  await phone.sync.sendAll()
  await tablet.sync.sendAll()

  await restore()
  await tablet.sync.inBackground()
  await phone.sync.inBackground()

  expect(await onServer()).toMatchObject({
    items: [{ reference: null }, { reference: null }],
    photos: [{ remoteKey: expect.any(String) }],
  })
})

test("a contractor's photo that a phone kept outlives its lost submission", async () => {
  const { user, phone, projectId, itemId, onServer } = await syncedSite(server)
  const restore = await backUp(server)
  const contractor = newContractor()
  await user.push(projectId, contractor)
  const browser = await openLink(
    await sendLink(user, { projectId, contractorId: contractor.id, itemIds: [itemId] }),
  )
  await browser.submit(itemId, { photoKeys: [await browser.upload(itemId)] })
  await keepPhotos(phone.project(projectId), "all")
  await phone.sync.inBackground()

  await restore()
  await phone.sync.inBackground()

  expect((await onServer()).photos).toMatchObject([
    { kind: "completion", remoteKey: expect.any(String) },
  ])
})
