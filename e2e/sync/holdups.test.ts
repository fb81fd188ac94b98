// One fault holds up nothing else, and each has a way out.
import { expect, test } from "vitest"
import { editOf, newItem, newPhoto } from "../../apps/backend/tests/support/changes"
import { signIn } from "../../apps/backend/tests/support/users"
import { serverForFile } from "../../apps/backend/tests/support/vitest"
import { discardUnsent } from "../../apps/mobile/store/discard"
import { editItems } from "../../apps/mobile/store/item-actions"
import { keepPhotos } from "../../apps/mobile/store/project-actions"
import { startPhone } from "./support/phone"
import { clear, onlyFor, serverFault } from "./support/signal"
import { syncedSite } from "./support/site"

const server = await serverForFile()

async function siteWithFailingProject() {
  const site = await syncedSite(server)
  site.phone.faults.weather = onlyFor(await site.phone.createProject(), serverFault)
  await site.phone.addPhoto(site.projectId, site.itemId)
  return site
}

test("a project that the server fails on holds up no other project's photos", async () => {
  const { phone, onServer } = await siteWithFailingProject()
  await phone.sync.inBackground()
  expect((await onServer()).photos).toMatchObject([{ remoteKey: expect.any(String) }])
})

test("a project that the server fails on shows as the round's problem", async () => {
  const { phone } = await siteWithFailingProject()
  await phone.sync.inBackground()
  expect(phone.sync.state.getState().problem).toMatchObject({ message: "It went wrong." })
})

test("a photo that cannot be fetched holds up no other", async () => {
  const { user, phone, projectId, itemId } = await syncedSite(server)
  const badKey = await user.upload(projectId)
  await user.push(projectId, newPhoto(itemId, { remoteKey: badKey }))
  const item = newItem(1)
  const otherId = await user.createProject(item)
  await user.push(otherId, newPhoto(item.id, { remoteKey: await user.upload(otherId) }))
  await phone.sync.records()
  for (const id of [projectId, otherId]) await keepPhotos(phone.project(id), "thumbnails")

  phone.faults.weather = onlyFor(badKey, serverFault)
  await phone.sync.inBackground()

  expect([...phone.disk.files.keys()]).toEqual([expect.stringContaining(otherId)])
})

test("a marked photo whose files are gone can be discarded", async () => {
  const { phone, projectId, itemId } = await syncedSite(server)
  const photoId = await phone.addPhoto(projectId, itemId)
  await phone.markUp(projectId, photoId, "Here")
  phone.disk.files.clear()
  await phone.sync.sendAll()

  await discardUnsent(phone.project(projectId), [photoId])
  await phone.sync.sendAll()

  expect((await phone.lists(projectId)).unsent).toEqual([])
})

test("a remedy made while the refused edit is on its way is not refused with it", async () => {
  const { user, phone, projectId, itemId } = await syncedSite(server)
  const deletedAt = new Date().toISOString()
  await user.push(projectId, editOf({ type: "item", id: itemId }, { deletedAt }))
  await editItems(phone.project(projectId), [itemId], { notes: "Too late" })
  await phone.sync.records()
  await phone.restart()
  phone.faults.weather = onlyFor("/changes", async (deliver) => {
    phone.faults.weather = clear
    await editItems(phone.project(projectId), [itemId], { deletedAt: null })
    return deliver()
  })

  await phone.sync.records()

  expect((await phone.lists(projectId)).unsent).toMatchObject([{ state: "waiting" }])
})

test("work that finds itself beside another user's token is not sent", async () => {
  const { user, phone } = await syncedSite(server)
  const other = await signIn(server)
  const { account } = await user.overview()
  const session = { url: server.url, token: other.token, account, now: server.context.now }
  await phone.createProject()

  await (await startPhone(session, phone.disk)).sync.inBackground()

  expect((await other.overview()).projects).toEqual([])
})
