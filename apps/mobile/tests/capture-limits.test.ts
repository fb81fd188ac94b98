import { screen, waitFor } from "@testing-library/react-native"
import { backend, camera, press, see, seedItem, server } from "./support"
import { describeItem, openBlankEditor, startInProject, takePhoto } from "./support/site-walk"

const pictures = (count) => Array.from({ length: count }, () => ({ width: 320, height: 240 }))

async function seedItems(project, count) {
  for (let made = 0; made < count; made++) await seedItem(project)
}

async function startOnFreePlan(itemCount = 0) {
  const user = await backend.signIn(server)
  return startInProject({ user, seed: (project) => seedItems(project, itemCount) })
}

async function pickFromLibrary(count) {
  camera.library = pictures(count)
  await press("Library")
  await screen.findByRole("button", { name: "Photo 4" })
  await waitFor(() => expect(screen.queryAllByLabelText("Working").length).toBe(0))
}

test("a pick of more photos than the free plan allows is cut to 4", async () => {
  const { saved } = await startInProject()
  await openBlankEditor()
  await pickFromLibrary(6)
  expect((await saved()).photos).toHaveLength(4)
})

test("a fifth shot meets the paywall, and a purchase returns to the camera", async () => {
  const { saved } = await startOnFreePlan()
  await press("New item")
  await pickFromLibrary(4)
  await press("Take photo")
  await see("Free plan: 4 photos per item")
  await press("Subscribe")
  await takePhoto(5)
  expect((await saved()).photos).toHaveLength(5)
})

test("a purchase opens the library that the paywall held back", async () => {
  await startOnFreePlan()
  await openBlankEditor()
  await pickFromLibrary(4)
  camera.library = pictures(1)
  await press("Library")
  await see("Free plan: 4 photos per item")
  await press("Subscribe")
  expect(await screen.findByRole("button", { name: "Photo 5" })).toBeOnTheScreen()
})

test("the 50th item is saved, and after a purchase the walk goes on in the same room", async () => {
  await startOnFreePlan(49)
  await openBlankEditor()
  await describeItem("Loose socket", "Kitchen")
  await press("Save and next")
  await see("Item 50 saved")
  await see("Free plan: 50 items per project")

  await press("Subscribe")
  await press("No photo")
  expect(await screen.findByLabelText("Location")).toHaveDisplayValue("Kitchen")
})

test("a draft whose project filled up meanwhile waits behind the paywall", async () => {
  const { project } = await startOnFreePlan(49)
  await openBlankEditor()
  await seedItem(project)
  await describeItem()
  await press("Save")
  await see("Free plan: 50 items per project")

  await press("Subscribe")
  await press("Save")
  await see("Item 51 saved")
})
