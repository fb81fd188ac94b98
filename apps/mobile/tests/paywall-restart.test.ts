// The phone closes the app while the paywall is open, and the purchase is made after the restart.
import { screen } from "@testing-library/react-native"
import { backend, launchApp, press, see, seedItem, seedProject, server } from "./support"
import { fromProjectMenu } from "./support/link-steps"
import { describeItem, openBlankEditor, startInProject, takePhoto } from "./support/site-walk"

let user

beforeEach(async () => {
  user = await backend.signIn(server)
})

async function buyAfterRestart(phone, limit) {
  await see(limit)
  await phone.restart()
  await see(limit)
  await press("Subscribe")
}

test("the 51st item comes back with what was typed", async () => {
  const { phone, project } = await startInProject({ user })
  await openBlankEditor()
  await describeItem("Loose socket", "Kitchen")
  await Promise.all(Array.from({ length: 50 }, () => seedItem(project)))
  await press("Save")

  await buyAfterRestart(phone, "Free plan: 50 items per project")

  expect(await screen.findByLabelText("Description")).toHaveDisplayValue("Loose socket")
})

test("the camera comes back for the same item's fifth photo", async () => {
  const { phone } = await startInProject({ user })
  await press("New item")
  for (const number of [1, 2, 3, 4]) await takePhoto(number)
  await press("Take photo")

  await buyAfterRestart(phone, "Free plan: 4 photos per item")

  await press("Take photo")
  expect(await screen.findByRole("button", { name: "Photo 5" })).toBeOnTheScreen()
})

test("Copy to account carries on", async () => {
  await Promise.all([1, 2, 3].map(() => user.createProject()))
  const phone = await launchApp({ user })
  await seedProject(phone.device.guest, { name: "Mews House" })
  await press("Guest")
  await press(/Mews House/)
  await fromProjectMenu("Copy to account")
  await press("Copy")

  await buyAfterRestart(phone, "Free plan: 3 projects")

  await see("Copied to your account")
})
