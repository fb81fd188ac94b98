import { screen } from "@testing-library/react-native"
import { camera, fill, press, see, seedItem, seedPhoto, seeNo } from "./support"
import {
  describeItem,
  openBlankEditor,
  seeFile,
  startInProject,
  takePhoto,
} from "./support/site-walk"

const DRAFT_SAVED = "Draft saved on this phone"
const DISK_FULL = "Could not save. The phone's storage may be full: free some space and try again."

function fillDisk(phone) {
  return jest.spyOn(phone.store().storage, "save").mockRejectedValue(new Error("SQLITE_FULL"))
}

test("a photo and half a description are there after the app is killed", async () => {
  const { phone, saved } = await startInProject()
  await press("New item")
  await takePhoto()
  await press("Next")
  await fill("Description", "Sealant mis")
  const { photos } = await saved()

  await phone.restart()
  await press(/Harbour View/)
  await press(/Sealant mis/)

  expect(await screen.findByLabelText("Description")).toHaveDisplayValue("Sealant mis")
  await seeFile(photos[0].localPath, "thumb")
})

test("an item without a location is refused with the reason, and stays a draft", async () => {
  const { saved } = await startInProject()
  await openBlankEditor()
  await fill("Description", "Loose socket")
  await press("Save")
  await see("Location is required.")
  expect(await saved()).toMatchObject({ items: [], drafts: [{ description: "Loose socket" }] })
})

test("going back from a complete draft makes it an item", async () => {
  const { saved } = await startInProject()
  await openBlankEditor()
  await describeItem("Loose socket", "Kitchen")
  await press("Back")
  await press(/Loose socket/)
  await see("Item 1")
  expect((await saved()).drafts).toEqual([])
})

test("a draft that she has emptied again is not kept", async () => {
  const { saved } = await startInProject()
  await openBlankEditor()
  await fill("Description", "L")
  await see(DRAFT_SAVED)
  await fill("Description", " ")
  await press("Back")
  await seeNo(/Draft/)
  expect((await saved()).drafts).toEqual([])
})

test("discarding a draft takes its photos with it", async () => {
  const { saved } = await startInProject()
  await press("New item")
  await takePhoto()
  await press("Next")
  await describeItem()
  await press("Discard draft")
  await press("Discard")
  await screen.findAllByRole("button", { name: "New item" })
  expect(await saved()).toMatchObject({ items: [], drafts: [], photos: [] })
})

test("on a full disk the typed text stays, and is saved once there is room", async () => {
  const { phone, saved } = await startInProject()
  await openBlankEditor()
  const disk = fillDisk(phone)
  await describeItem("Loose socket", "Kitchen")
  await press("Save")
  await see(DISK_FULL)

  disk.mockRestore()
  await press("Save")
  await see("Item 1 saved")
  expect((await saved()).items).toMatchObject([
    { description: "Loose socket", location: "Kitchen" },
  ])
})

test("on a full disk, going back asks before the typed text is lost", async () => {
  const { phone } = await startInProject()
  await openBlankEditor()
  fillDisk(phone)
  await describeItem()
  await see(DISK_FULL)
  await press("Back")
  await see("Discard your changes?")
})

test("a photo that does not fit on the disk is reported, and harms nothing saved", async () => {
  const seed = async (project) => seedPhoto(project, await seedItem(project))
  const { phone, saved } = await startInProject({ seed })
  const before = await saved()
  camera.diskFull = true
  await press("New item")
  await press("Take photo")
  await see(DISK_FULL)

  await phone.restart()
  await press(/Harbour View/)
  expect(await saved()).toEqual(before)
  await seeFile(before.photos[0].localPath, "thumb")
})
