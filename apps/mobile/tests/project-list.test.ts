import { screen } from "@testing-library/react-native"
import { editItems } from "@/store/item-actions"
import { backend, fill, launchApp, press, see, seedItem, seedProject, server } from "./support"

test("a guest creates a project, and it is still there after a restart", async () => {
  const phone = await launchApp()
  await see("No projects yet")

  await press("Create a project")
  await fill("Project name", "Mill Lane")
  await press("Create project")
  await see("No items yet")
  await phone.restart()

  await see("Mill Lane")
  expect(phone.requests).toEqual([])
})

test("a row shows the address, the open count and the progress", async () => {
  const phone = await launchApp()
  const project = await seedProject(phone.store(), { siteDescription: "4 Quay Street" })
  const ids = [await seedItem(project), await seedItem(project), await seedItem(project)]

  await editItems(project, ids.slice(1), { closed: true })

  await see("4 Quay Street")
  await see("1 open of 3")
  expect(screen.getByRole("progressbar")).toHaveAccessibilityValue({ now: 66 })
})

test("someone who is signed in starts in My projects", async () => {
  const user = await backend.signIn(server)
  await user.createProject()

  await launchApp({ user })

  await see("Harbour View")
  expect(screen.getByRole("tab", { name: "My projects" })).toBeSelected()
})
