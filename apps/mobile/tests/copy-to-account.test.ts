import { screen } from "@testing-library/react-native"
import { storeOlderWork } from "../../../dev/older-work"
import {
  backend,
  launchApp,
  press,
  see,
  seedItem,
  seedPhoto,
  seedProject,
  server,
  signInAs,
} from "./support"
import { blockUploads, fromProjectMenu, stoppedClock } from "./support/link-steps"

const COPIED = "Copied to your account"

async function openCopyScreen() {
  await press("Guest")
  await press(/Mews House/)
  await fromProjectMenu("Copy to account")
}

/** A guest project on a phone, whose first item has the photos. */
async function guestProject({ user, services, items = 1, photos = 1 }) {
  const phone = await launchApp({ user, services })
  const project = await seedProject(phone.device.guest, { name: "Mews House" })
  const itemId = await seedItem(project)
  for (let made = 1; made < items; made++) await seedItem(project)
  for (let made = 0; made < photos; made++) await seedPhoto(project, itemId)
  await openCopyScreen()
  return { phone, project, itemId }
}

async function projectsOnServer(user) {
  const { projects } = await user.overview()
  return Promise.all(projects.map(async ({ project }) => (await user.pull(project.id)).records))
}

test("Acceptance 11: the account gets a copy under new ids, and the guest project stays", async () => {
  const user = await backend.signIn(server)
  const { project, itemId } = await guestProject({ user })
  const guestRows = () => project.store.read(project.id, (rows) => rows.all())
  const before = await guestRows()
  await press("Copy")
  await press("Open the copy")
  await see(/Cracked tile/)

  const [copy] = await projectsOnServer(user)
  expect(copy).toMatchObject({
    project: { name: "Mews House", id: expect.not.stringMatching(project.id) },
    items: [{ description: "Cracked tile", id: expect.not.stringMatching(itemId) }],
    photos: [{ remoteKey: expect.any(String) }],
  })
  expect(await guestRows()).toEqual(before)
})

test("a guest signs in, and the copy carries on by itself", async () => {
  await guestProject({})
  await press("Sign in and copy")
  await signInAs(backend.newEmail())
  await see(COPIED)
})

test("without a connection nothing is copied", async () => {
  const { phone } = await guestProject({ user: await backend.signIn(server) })
  phone.goOffline()
  await press("Copy")
  await see("You're offline – try again when connected")
  expect(phone.store().summaries()).toEqual([])
})

test("an interrupted copy resumes after a restart, and makes no second one", async () => {
  const user = await backend.signIn(server)
  const { phone } = await guestProject({ user, services: stoppedClock() })
  const unblock = blockUploads(phone)
  await press("Copy")
  await see("The copy is not all uploaded yet")

  await phone.restart()
  await phone.sync()
  await openCopyScreen()
  await screen.findByLabelText("0 of 1 photo uploaded")
  unblock()
  await press("Carry on")
  await see(COPIED)
  expect(await projectsOnServer(user)).toMatchObject([
    { photos: [{ remoteKey: expect.any(String) }] },
  ])
})

test("a photo whose files are gone leaves no placeholder in the copy", async () => {
  const user = await backend.signIn(server)
  const { project } = await guestProject({ user })
  await project.store.photos.removeProject(project.id)
  await press("Copy")
  await see(COPIED)
  expect(await projectsOnServer(user)).toMatchObject([{ photos: [] }])
})

test.each([
  ["Free plan: 3 projects", { projects: 3 }],
  ["Free plan: 50 items per project", { items: 51 }],
  ["Free plan: 4 photos per item", { photos: 5 }],
])("%s is checked before copying, and a purchase carries on", async (limit, sizes) => {
  const user = await backend.signIn(server)
  const { projects = 0 } = sizes
  for (let made = 0; made < projects; made++) await user.createProject()
  const { phone } = await guestProject({ user, ...sizes })
  await press("Copy")
  await see(limit)
  expect(phone.store().summaries()).toHaveLength(projects)

  await press("Subscribe")
  await see(COPIED)
})

async function openOlderWork(user) {
  const services = { readAsset: async () => new Uint8Array(await backend.jpeg()) }
  await launchApp({ user, services, prepare: storeOlderWork })
  await press("Older device work")
  await press(/Mill Lane cottage/)
  await see(/Water stain on the ceiling/)
}

test("older device work can be opened and reported on, and not changed", async () => {
  await openOlderWork()
  expect(screen.queryByRole("button", { name: "New item" })).toBeNull()
  await press("Project menu")
  await see("Export report")
  expect(screen.queryByText(/^(Edit project|Delete project|Send link)$/)).toBeNull()
})

test("older device work is copied as an ordinary project, with its progress", async () => {
  const user = await backend.signIn(server)
  await openOlderWork(user)
  await fromProjectMenu("Copy to account")
  await press("Copy")
  await see(COPIED)
  expect((await user.overview()).projects).toMatchObject([
    { project: { name: "Mill Lane cottage", legacy: false }, counts: { open: 2, accepted: 1 } },
  ])
})
