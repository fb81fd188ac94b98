import { screen, userEvent } from "@testing-library/react-native"
import { Paths } from "expo-file-system"
import * as Linking from "expo-linking"
import { AppState } from "react-native"
import { addContractor } from "@/store/project-actions"
import { camera, fill, launchApp, press, see, seedItem, seeNo } from "./support"
import {
  describeItem,
  openBlankEditor,
  seeFile,
  startInProject,
  takePhoto,
} from "./support/site-walk"

jest.mock("expo-linking", () => ({ openSettings: jest.fn(async () => {}) }))
beforeEach(() => Linking.openSettings.mockClear())

test("Acceptance 1: an item with 2 photos, recorded offline, is still there after a restart", async () => {
  const phone = await launchApp()
  phone.goOffline()
  await press("New project")
  await fill("Project name", "Harbour View")
  await press("Create project")
  await press("New item")
  await takePhoto(1)
  await takePhoto(2)
  await press("Next")
  await describeItem("Loose socket", "Kitchen")
  await press("Save")
  await screen.findByRole("button", { name: /Loose socket/ })

  await phone.restart()
  await press(/Harbour View/)
  await press(/Loose socket/)

  const [{ photos }] = Object.values(phone.store().state.getState().opened)
  expect(photos).toHaveLength(2)
  for (const photo of photos) await seeFile(photo.localPath, "print")
  expect(phone.requests).toEqual([])
})

test("a further item in the same room, with a photo and a suggested description, takes 4 taps", async () => {
  const { saved } = await startInProject()
  await openBlankEditor()
  await describeItem("Paint scuffed", "Flat 2, Hall")
  await press("Save and next")

  const taps = jest.spyOn(userEvent, "press")
  await takePhoto()
  await press("Next")
  await press("Paint scuffed")
  await press("Save and next")
  await see("Item 2 saved")

  expect(taps).toHaveBeenCalledTimes(4)
  expect(await screen.findByRole("button", { name: "Take photo" })).toBeOnTheScreen()
  const { items, photos } = await saved()
  expect(items[1]).toMatchObject({ description: "Paint scuffed", location: "Flat 2, Hall" })
  expect(photos).toMatchObject([{ itemId: items[1].id, kind: "before" }])
})

test("Save and next keeps the location, contractor and due date, and nothing else", async () => {
  const { saved } = await startInProject({
    services: { now: () => new Date(2027, 2, 1, 9) },
    seed: (project) => addContractor(project, { name: "Novak", trade: null, contactEmail: null }),
  })
  await openBlankEditor()
  await describeItem("Loose socket", "Kitchen")
  await press("Critical")
  await press("Contractor: Unassigned")
  await press("Novak")
  await press("In a week")
  await fill("Notes", "Live wire")
  await press("Save and next")

  await press("No photo")
  await fill("Description", "Door rubs")
  await press("Save")
  await see("Item 2 saved")

  const { items, contractors } = await saved()
  expect(items[1]).toMatchObject({
    location: "Kitchen",
    contractorId: contractors[0].id,
    dueDate: "2027-03-08",
    priority: "medium",
    notes: null,
  })
})

test("the camera's full-size file does not stay in the cache", async () => {
  await startInProject()
  const cached = Paths.cache.info().files
  await press("New item")

  await takePhoto()

  expect(Paths.cache.info().files).toEqual(cached)
})

test("the torch stays on for the next item", async () => {
  await startInProject()
  await press("New item")
  await press("Torch")
  await press("No photo")
  await describeItem()
  await press("Save and next")
  expect(await screen.findByTestId("viewfinder")).toHaveProp("enableTorch", true)
})

test("the camera runs only while its screen is in front", async () => {
  await startInProject()
  await press("New item")
  await takePhoto()
  await press("Photo 1")
  await see("1 of 1")
  expect(screen.queryByTestId("viewfinder", { includeHiddenElements: true })).toBeNull()
})

test("a photo is added to an existing item, and the camera returns to its editor", async () => {
  const { saved } = await startInProject({ seed: seedItem })
  await press(/Cracked tile/)
  await press("Edit")
  await press("Camera")
  await takePhoto()
  await press("Next")
  await see("Edit item 1")

  const { items, photos, drafts } = await saved()
  expect(photos).toMatchObject([{ itemId: items[0].id }])
  expect(drafts).toEqual([])
})

test("a damaged picture from the library is reported, and the others are added", async () => {
  const { saved } = await startInProject()
  camera.library = [null, { width: 1200, height: 900 }]
  await openBlankEditor()
  await press("Library")
  await see("That picture could not be read. Try another one.")
  await screen.findByRole("button", { name: "Photo 1" })
  expect((await saved()).photos).toMatchObject([{ width: 1200, height: 900 }])
})

test("photos picked while Android closed the app reach their draft", async () => {
  const { phone } = await startInProject()
  camera.closesWhilePicking = true
  await openBlankEditor()
  await fill("Description", "Loose socket")
  await press("Library")
  await screen.findByRole("button", { name: "Library", disabled: true })

  await phone.restart()
  await press(/Harbour View/)
  await press(/Loose socket/)
  expect(await screen.findByRole("button", { name: "Photo 1" })).toBeOnTheScreen()
})

describe("with the camera refused", () => {
  beforeEach(async () => {
    camera.answer = "denied"
    await startInProject()
    await press("New item")
    await see("Camera access is off")
  })

  test("a button opens Settings", async () => {
    await press("Open Settings")
    expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  })

  test("the library stays available", async () => {
    await press("Library")
    expect(await screen.findByRole("button", { name: "Photo 1" })).toBeOnTheScreen()
  })

  test("it starts when she comes back from allowing it", async () => {
    camera.permission = "granted"
    const [, onChange] = AppState.addEventListener.mock.lastCall
    onChange("active")
    await seeNo("Camera access is off")
    expect(await screen.findByTestId("viewfinder")).toBeOnTheScreen()
  })
})

describe("with the library refused", () => {
  beforeEach(async () => {
    camera.library = Object.assign(new Error("Rejected"), { code: "ERR_USER_REJECTED_PERMISSIONS" })
    await startInProject()
    await press("New item")
    await press("Library")
    await see("Photo library access is off")
  })

  test("a button opens Settings", async () => {
    await press("Open Settings")
    await seeNo("Photo library access is off")
    expect(Linking.openSettings).toHaveBeenCalledTimes(1)
  })

  test("the camera stays available", async () => {
    await press("Not now")
    await press("Take photo")
    expect(await screen.findByRole("button", { name: "Photo 1" })).toBeOnTheScreen()
  })
})
