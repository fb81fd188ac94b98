import { endpoints } from "@fixvouch/api"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { editItems } from "@/store/item-actions"
import {
  backend,
  fill,
  launchApp,
  openFromDrawer,
  press,
  see,
  seedItem,
  seedPhoto,
  seedProject,
  server,
  signInAs,
} from "./support"
import {
  blockUploads,
  fromProjectMenu,
  itemsOnServer,
  openProject,
  stoppedClock,
} from "./support/link-steps"
import { takePhoto } from "./support/site-walk"

const ALL_SENT = "Everything is synced"

/** A phone that has a project with one item, and has then lost its signal. */
async function offlinePhone({ role, items = [backend.newItem(1)], services } = {}) {
  const owner = await backend.signIn(server)
  const company = role && (await backend.createCompany(server, owner))
  const user = company ? await company.add(role) : owner
  const projectId = await (company ?? owner).createProject(...items)
  const phone = await launchApp({ user, services })
  phone.goOffline()
  const project = { store: phone.store(), id: projectId }
  return { owner, user, company, phone, project, projectId, item: items[0] }
}

async function reconnectAndOpenSync(phone) {
  phone.goOnline()
  await phone.sync()
  await openFromDrawer("Sync")
}

test("work made offline is listed by project and item, until it is sent", async () => {
  const { phone, project } = await offlinePhone()
  await seedPhoto(project, await seedItem(project, { description: "Loose socket" }))
  await openFromDrawer("Sync")
  await see("You're offline")
  for (const text of ["Harbour View", "#2 Loose socket", "New item, 1 photo"]) await see(text)

  phone.goOnline()
  await see(ALL_SENT)
})

test("a failed upload names its item, and Retry sends it", async () => {
  const { phone, project, item } = await offlinePhone({ services: stoppedClock() })
  const unblock = blockUploads(phone)
  await seedPhoto(project, item.id)
  await reconnectAndOpenSync(phone)
  await see("Upload failed")
  await see("#1 Cracked tile")

  unblock()
  await press("Retry")
  await see(ALL_SENT)
})

async function loseQueuedFile() {
  const site = await offlinePhone()
  await seedPhoto(site.project, site.item.id)
  await site.project.store.photos.removeProject(site.projectId)
  await reconnectAndOpenSync(site.phone)
  await see("The photo's file is no longer on this phone.")
  await see("#1 Cracked tile")
  return site
}

test("a photo whose file is gone can be retaken", async () => {
  const { user, phone, projectId } = await loseQueuedFile()
  await press("Retake")
  await press("Open the camera")
  await takePhoto()
  await phone.sync()
  const { photos } = (await user.pull(projectId)).records
  expect(photos.filter((photo) => !photo.deletedAt)).toMatchObject([
    { remoteKey: expect.any(String) },
  ])
})

test("discarding a photo whose file is gone leaves no placeholder on the server", async () => {
  const { user, projectId } = await loseQueuedFile()
  await press("Discard")
  await press("Discard for good")
  await see(ALL_SENT)
  const { photos } = (await user.pull(projectId)).records
  expect(photos).toMatchObject([{ deletedAt: expect.any(String) }])
})

test("an edit to an item that a colleague deleted is kept by restoring the item", async () => {
  const { user, phone, project, projectId, item } = await offlinePhone()
  await editItems(project, [item.id], { notes: "Behind the door" })
  await user.push(projectId, backend.editOf(item, { deletedAt: new Date().toISOString() }))
  await reconnectAndOpenSync(phone)
  await press("Restore")
  await see(ALL_SENT)
  expect(await itemsOnServer(user, projectId)).toMatchObject([
    { notes: "Behind the door", deletedAt: null },
  ])
})

test("work in a project that was deleted elsewhere is kept by restoring the project", async () => {
  const { user, phone, project, projectId } = await offlinePhone()
  await seedItem(project)
  const deletion = { deletedAt: new Date().toISOString() }
  await user.push(projectId, backend.editOf({ type: "project", id: projectId }, deletion))
  await reconnectAndOpenSync(phone)
  await press("Restore project")
  await see(ALL_SENT)
  expect(await itemsOnServer(user, projectId)).toHaveLength(2)
})

test("work beyond the free limit goes up after an upgrade", async () => {
  const { user, phone, project, projectId } = await offlinePhone({ items: backend.newItems(50) })
  await seedItem(project)
  await reconnectAndOpenSync(phone)
  await press("Upgrade")
  await see("Free plan: 50 items per project")
  await press("Subscribe")
  await see(ALL_SENT)
  expect(await itemsOnServer(user, projectId)).toHaveLength(51)
})

test("an item that the server finds invalid goes up once she has edited it", async () => {
  const { phone, project, item } = await offlinePhone()
  await editItems(project, [item.id], { location: "x".repeat(301) })
  await reconnectAndOpenSync(phone)
  await see(/Location can have at most 300 characters/)
  await press("Edit")
  await fill("Location", "Hall")
  await press("Back")
  await see(ALL_SENT)
})

test("discarding asks first, and Cancel keeps the work", async () => {
  const { company, user, phone, project, projectId } = await offlinePhone({ role: "manager" })
  await seedItem(project)
  await company.setRole(user, "viewer")
  await reconnectAndOpenSync(phone)
  await see("Your role (Viewer) does not allow this.")
  await press("Discard")
  await press("Cancel")
  expect(phone.store().summary(projectId).unsent.refused).toBe(1)

  await press("Discard")
  await press("Discard for good")
  await see(ALL_SENT)
})

test("a removed member keeps her own unsent work, and only that, as a guest project", async () => {
  const { company, user, phone, project } = await offlinePhone({ role: "manager" })
  await seedPhoto(project, await seedItem(project, { description: "Loose socket" }))
  await company.remove(user)
  await reconnectAndOpenSync(phone)
  await press("Keep as a guest project")
  await see(ALL_SENT)

  const { guest } = phone.device
  const [{ project: kept }] = guest.summaries()
  expect(await guest.read(kept.id, (rows) => rows.lists())).toMatchObject({
    items: [{ description: "Loose socket" }],
    photos: [{ localPath: expect.stringContaining("photos/guest/") }],
  })
})

test("a project whose company the server has lost can be kept whole as a guest project", async () => {
  const [admin, user] = [await backend.signIn(server), await backend.signIn(server)]
  const restore = await backend.backUp(server)
  const company = await backend.createCompany(server, admin)
  await company.createProject(backend.newItem(1))
  const phone = await launchApp({ user: await company.add("manager", user) })
  phone.goOffline()
  await restore()

  await reconnectAndOpenSync(phone)
  await see(/all of it is still on this phone/)
  await press("Keep as a guest project")
  await see(ALL_SENT)

  expect(phone.device.guest.summaries()).toMatchObject([{ counts: { open: 1 } }])
})

test("after her session has ended, signing in again sends her work", async () => {
  const { user, phone, project } = await offlinePhone()
  await seedItem(project)
  await user.api.call(endpoints.signOut, {})
  phone.goOnline()
  await openFromDrawer("Sync")
  await press("Sign in again")
  await signInAs(user.email)
  await see(ALL_SENT)
  expect(phone.store().summary(project.id).counts.open).toBe(2)
})

test("a stored value that cannot be read is reported", async () => {
  const phone = await launchApp()
  const { id } = await seedProject(phone.store())
  await AsyncStorage.setItem(`projects/v1/${id}`, '{"summary":')
  await phone.restart()
  await openFromDrawer("Sync")
  await see("1 saved record could not be read")
})

test("one action keeps a project's photos on the phone at full size", async () => {
  const user = await backend.signIn(server)
  const item = backend.newItem(1)
  const projectId = await user.createProject(item)
  const remoteKey = await user.upload(projectId)
  await user.push(projectId, backend.newPhoto(item.id, { remoteKey }))
  const phone = await openProject(user)
  const fullSize = () => phone.store().photos.uriOf({ projectId, remoteKey, path: null }, "full")
  expect(fullSize()).toBeNull()

  await fromProjectMenu("Keep photos offline")
  await see("The project's photos are on this phone")
  expect(fullSize()).toContain(`${remoteKey}.full.jpg`)
})
