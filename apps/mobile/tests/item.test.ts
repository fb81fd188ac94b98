import { endpoints } from "@fixvouch/api"
import { screen } from "@testing-library/react-native"
import { deleteItems } from "@/store/item-actions"
import { storeOlderWork } from "../../../dev/older-work"
import { backend, launchApp, press, see, seedItem, seedPhoto, seeNo, server } from "./support"
import { seeFile, startInProject, takePhoto } from "./support/site-walk"

const withPhoto = async (project) => seedPhoto(project, await seedItem(project))
const buttonNames = () => screen.getAllByRole("button").map(({ props }) => props.accessibilityLabel)

async function startOnItem(options) {
  const walk = await startInProject({ seed: seedItem, ...options })
  await press(/Cracked tile/)
  await see("Item 1")
  return walk
}

async function openItemAs(user) {
  const phone = await launchApp({ user })
  await press(/Harbour View/)
  await press(/Cracked tile/)
  await see("History")
  return phone
}

test("a guest closes an item on site and reopens it", async () => {
  const { saved } = await startOnItem()
  await press("Close on site")
  await press("Close without a photo")
  await see("Accepted")
  await press("Reopen")
  await see("1 item reopened")
  expect((await saved()).items).toMatchObject([{ status: "open" }])
})

test("an item closed on site keeps its after photo", async () => {
  const { saved } = await startOnItem()
  await press("Close on site")
  await press("Take an after photo")
  await takePhoto()
  await press("Close item")
  await see("After photos")
  expect(await saved()).toMatchObject({
    items: [{ status: "accepted" }],
    photos: [{ kind: "completion" }],
  })
})

test("a submission that arrives while she takes the after photo stops the close", async () => {
  const user = await backend.signIn(server)
  const link = await backend.linkedProject(user, { items: 1 })
  const phone = await openItemAs(user)
  await press("Close on site")
  await press("Take an after photo")
  await (await backend.openLink(link)).submit(link.itemIds[0])
  await phone.sync()

  await press("Close item")
  await see("This item has changed in the meantime, so it was not closed.")
  await see("Review work")
  await seeNo("Close on site")
})

test("deleting an item can be undone from the notice", async () => {
  const { saved } = await startOnItem()
  await press("Delete item")
  await press("Undo")
  await screen.findByRole("button", { name: /Cracked tile/ })
  expect((await saved()).items).toMatchObject([{ deletedAt: null }])
})

test("a deleted item stays readable, with Restore as its only action", async () => {
  const { project, saved } = await startOnItem({ seed: withPhoto })
  await deleteItems(project, [(await saved()).items[0].id])
  await see(/^Deleted on/)
  expect(buttonNames()).toEqual(["Back", "Photo 1", "Restore"])
  await press("Restore")
  await seeNo(/^Deleted on/)
})

test("the viewer moves on to the next photo when one is deleted", async () => {
  const { project, saved } = await startOnItem({ seed: withPhoto })
  const secondId = await seedPhoto(project, (await saved()).items[0].id)
  await press("Photo 1")
  await see("1 of 2")
  await press("Delete photo")
  await press("Delete")
  await see("1 of 1")

  const { photos } = await saved()
  expect(photos).toMatchObject([{ id: secondId }])
  await seeFile(photos[0].localPath, "full")
})

test("an item's number is provisional until the server has it", async () => {
  const { phone, project } = await startInProject({ user: await backend.signIn(server) })
  phone.goOffline()
  await seedItem(project)
  await press(/Cracked tile/)
  await see("Provisional number")
  await see("Not synced")

  phone.goOnline()
  await phone.sync()
  await seeNo(/Provisional number|Not synced/)
})

test("a photo whose upload failed is sent again from its badge", async () => {
  const user = await backend.signIn(server)
  const now = new Date()
  const { phone, project, saved } = await startOnItem({ user, services: { now: () => now } })
  jest.spyOn(phone.session().api, "uploadImage").mockRejectedValueOnce(new Error("Broken pipe"))
  await seedPhoto(project, (await saved()).items[0].id)

  await press("Photo 1 failed to upload. Retry")
  await seeNo(/A photo is not synced|Not synced/)
  expect((await user.pull(project.id)).records.photos).toMatchObject([
    { remoteKey: expect.any(String) },
  ])
})

test("the history gives each round with who, the photos and the reason", async () => {
  const user = await backend.signIn(server)
  const link = await backend.linkedProject(user, { items: 1 })
  const [itemId] = link.itemIds
  const contractor = await backend.openLink(link)
  const photoKeys = [await contractor.upload(itemId)]
  const submissionId = await contractor.submit(itemId, { photoKeys, note: "Tile replaced" })
  const decision = { decision: "returned", reason: "Grout is missing" }
  await user.api.call(endpoints.decideSubmission, {
    projectId: link.projectId,
    submissionId,
    ...decision,
  })
  await contractor.submit(itemId)

  await openItemAs(user)

  const titles = screen.getAllByText(/^(Created|Sent to|Submitted|Returned)/)
  expect(titles.map(({ props }) => props.children)).toEqual([
    "Created",
    "Sent to Novak Tiling",
    "Submitted",
    "Returned",
    "Submitted",
  ])
  expect(screen.getAllByText(/^Novak Tiling · /)).toHaveLength(2)
  for (const text of ["Tile replaced", "Grout is missing", "No completion photos"]) await see(text)
  await press("Completion photo 1")
  await see("1 of 1")
  expect(buttonNames()).toEqual(["Close"])
})

test("a viewer can look at an item and its photo, and is offered nothing else", async () => {
  const admin = await backend.signIn(server)
  const company = await backend.createCompany(server, admin)
  const item = backend.newItem(1)
  await company.createProject(item, backend.newPhoto(item.id))
  await openItemAs(await company.add("viewer"))

  expect(buttonNames()).toEqual(["Back", "Photo 1"])
  await press("Photo 1")
  await see("This photo hasn't reached this phone")
  expect(buttonNames()).toEqual(["Close"])
})

test("an item of older device work offers no action", async () => {
  const services = { readAsset: async () => new Uint8Array(await backend.jpeg()) }
  await launchApp({ services, prepare: storeOlderWork })
  await press("Older device work")
  await press(/Mill Lane cottage/)
  await press(/Water stain on the ceiling/)
  await see("Item 1")
  expect(buttonNames()).toEqual(["Back", "Photo 1"])
})
