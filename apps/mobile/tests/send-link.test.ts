import { screen } from "@testing-library/react-native"
import * as Clipboard from "expo-clipboard"
import {
  backend,
  fill,
  launchApp,
  longPress,
  press,
  see,
  seedItem,
  seedPhoto,
  seedProject,
  server,
} from "./support"
import {
  blockUploads,
  fromProjectMenu,
  itemsOnServer,
  linksOf,
  openProject,
  watchShareSheet,
} from "./support/link-steps"

jest.mock("expo-clipboard", () => ({ setStringAsync: jest.fn(async () => true) }))

let lastShared
beforeEach(() => {
  lastShared = watchShareSheet()
})

/** Novak Tiling has items 1 and 2, and Reid Electrical has item 3. */
async function openSite() {
  const user = await backend.signIn(server)
  const novak = backend.newContractor()
  const reid = backend.newContractor({ name: "Reid Electrical" })
  const items = [
    backend.newItem(1, { contractorId: novak.id }),
    backend.newItem(2, { contractorId: novak.id, description: "No grout", location: "Kitchen" }),
    backend.newItem(3, { contractorId: reid.id, description: "Loose socket" }),
  ]
  const projectId = await user.createProject(novak, reid, ...items)
  const phone = await openProject(user)
  const project = { store: phone.store(), id: projectId }
  return { user, phone, project, projectId, items, novak }
}

async function startLinkFor(name) {
  await fromProjectMenu("Send link")
  await press("Choose")
  await press(name)
}

async function createLink() {
  await press("Create link")
  await see("Link ready")
}

test("Acceptance 4: a link with a PIN asks for it, then shows both items with photos and locations", async () => {
  const { project, items } = await openSite()
  for (const { id } of items) await seedPhoto(project, id)
  await startLinkFor("Novak Tiling")
  await see("In 7 days")
  await press("PIN")
  await fill("PIN, 4 to 6 digits", "1234")
  await press("Set PIN")
  await createLink()

  const browser = backend.contractorBrowser(lastShared())
  await expect(browser.open()).rejects.toMatchObject({ problem: { code: "pin_needed" } })
  const visit = await browser.open("1234")
  expect(visit.items.toSorted((a, b) => a.number - b.number)).toMatchObject([
    { number: 1, location: "Level 2, Bathroom 3", photos: [{ key: expect.any(String) }] },
    { number: 2, location: "Kitchen", photos: [{ key: expect.any(String) }] },
  ])
})

test("the PIN is not in the shared text", async () => {
  await openSite()
  await startLinkFor("Novak Tiling")
  await press("PIN")
  await fill("PIN, 4 to 6 digits", "739182")
  await press("Set PIN")
  await createLink()
  expect(lastShared().message).not.toContain("739182")
})

test("a new link lasts as long as she chooses", async () => {
  const { user, projectId } = await openSite()
  await startLinkFor("Novak Tiling")
  await press("Expires")
  await press("1 day from now")
  await createLink()
  const [{ createdAt, expiresAt }] = await linksOf(user, projectId)
  expect(Date.parse(expiresAt) - Date.parse(createdAt)).toBe(86_400_000)
})

test("the link can also be scanned or copied", async () => {
  await openSite()
  await startLinkFor("Novak Tiling")
  await createLink()
  expect(screen.getByLabelText("QR code of the link")).toBeOnTheScreen()
  await press("Copy link")
  await see("Link copied")
  expect(Clipboard.setStringAsync).toHaveBeenLastCalledWith(lastShared().url)
})

test("items selected in the project come ticked, with their contractor", async () => {
  const { user, projectId } = await openSite()
  await longPress(/No grout/)
  await press("Send")
  await createLink()
  expect(await linksOf(user, projectId)).toMatchObject([
    { contractorName: "Novak Tiling", itemCount: 1 },
  ])
})

test("it asks before it takes another contractor's item", async () => {
  const { user, projectId, novak } = await openSite()
  await startLinkFor("Novak Tiling")
  await press("Select all open")
  await press("Create link")
  await see("1 item is assigned to Reid Electrical. Sending gives it to Novak Tiling.")
  expect(await linksOf(user, projectId)).toEqual([])

  await press("Move and send")
  await see("Link ready")
  const [, , socket] = await itemsOnServer(user, projectId)
  expect(socket).toMatchObject({ status: "sent", contractorId: novak.id })
})

test("a photo that is stuck on a colleague's phone is named, and she can send anyway", async () => {
  const { user, projectId, items } = await openSite()
  await user.push(projectId, backend.newPhoto(items[1].id))
  await startLinkFor("Novak Tiling")
  await press("Create link")
  await see(/^#2 No grout\s+A photo is still on the phone that took it/)
  await press("Send anyway")
  await see("Link ready")
})

test("she need not wait for an upload that crawls", async () => {
  const { phone, project, items } = await openSite()
  phone.services.http.interceptors.request.use((request) =>
    request.url === "/api/media" ? new Promise(() => {}) : request,
  )
  await seedPhoto(project, items[0].id)
  await startLinkFor("Novak Tiling")
  await press("Create link")
  await screen.findByLabelText("0 of 1 photo uploaded")
  await press("Don't wait")
  await press("Send anyway")
  await see("Link ready")
})

test("a link does not wait for the photos of another project", async () => {
  const { phone, project, items } = await openSite()
  const other = await seedProject(phone.store(), { name: "Mews House" })
  const unblock = blockUploads(phone)
  await seedPhoto(other, await seedItem(other))
  await seedPhoto(project, items[0].id)
  await startLinkFor("Novak Tiling")

  unblock()
  phone.services.http.interceptors.request.use((request) =>
    request.params?.projectId === other.id ? new Promise(() => {}) : request,
  )
  await createLink()
})

test("offline it says so, and work made meanwhile goes up with the next try", async () => {
  const { user, phone, project, projectId, novak } = await openSite()
  phone.goOffline()
  await seedItem(project, { contractorId: novak.id })
  await startLinkFor("Novak Tiling")
  await press("Create link")
  await see("You're offline – try again when connected")

  phone.goOnline()
  await createLink()
  expect(await linksOf(user, projectId)).toMatchObject([{ itemCount: 3 }])
})

test("trying again after a lost reply makes no second link", async () => {
  const { user, phone, projectId } = await openSite()
  const { interceptors } = phone.services.http
  const losing = interceptors.response.use((response) => {
    if (response.config.url.endsWith("/links")) throw new Error("Network Error")
    return response
  })
  await startLinkFor("Novak Tiling")
  await press("Create link")
  await see("You're offline – try again when connected")
  interceptors.response.eject(losing)
  await phone.sync()

  await createLink()
  expect(await linksOf(user, projectId)).toMatchObject([{ itemCount: 2 }])
})

test("the fourth link meets the paywall, and her choices outlast it and a restart", async () => {
  const { user, phone, projectId } = await openSite()
  const otherId = await user.createProject()
  for (let sent = 0; sent < 3; sent++) await backend.sendWork(user, otherId)
  await startLinkFor("Novak Tiling")
  await press(/No grout/)
  await press("Create link")
  await see("Free plan: 3 active links")

  await phone.restart()
  await press("Subscribe")
  await createLink()
  expect(await linksOf(user, projectId)).toMatchObject([
    { contractorName: "Novak Tiling", itemCount: 1 },
  ])
})

test("a guest project is pointed to Copy to account", async () => {
  const phone = await launchApp()
  await seedProject(phone.store())
  await press(/Harbour View/)
  await fromProjectMenu("Send link")
  await press("Copy to account")
  await see("Sign in and copy")
  expect(phone.requests).toEqual([])
})
