import { screen } from "@testing-library/react-native"
import { editItems } from "@/store/item-actions"
import { editProject } from "@/store/project-actions"
import {
  backend,
  fill,
  launchApp,
  press,
  see,
  seedItem,
  seedPhoto,
  seedProject,
  server,
} from "./support"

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

test("a project needs a name", async () => {
  await launchApp()

  await press("New project")
  await fill("Project name", "   ")
  await press("Create project")

  await see("Project name is required.")
})

test("leaving the form asks before typed text is lost", async () => {
  await launchApp()
  await press("New project")
  await fill("Project name", "Mill Lane")

  await press("Back")
  await press("Keep editing")

  expect(await screen.findByLabelText("Project name")).toHaveDisplayValue("Mill Lane")
})

test("a guest is offered sign-in under My projects", async () => {
  await launchApp()

  await press("My projects")
  await press("Sign in")

  expect(await screen.findByLabelText("E-mail address")).toBeOnTheScreen()
})

test("a project made for a company is listed under Company projects", async () => {
  const user = await backend.signIn(server)
  const company = await backend.createCompany(server, user)
  const phone = await launchApp({ user })

  await press("New project")
  await fill("Project name", "Mill Lane")
  await press(/Shared with its members/)
  await press("Create project")
  await see("No items yet")
  await press("Back")
  await phone.sync()

  await see("Mill Lane")
  expect(screen.getByRole("tab", { name: "Company projects" })).toBeSelected()
  expect((await user.overview()).projects).toMatchObject([{ project: { ownerId: company.id } }])
})

test("renaming a project keeps an address that changed while the form was open", async () => {
  const phone = await launchApp()
  const project = await seedProject(phone.store(), { siteDescription: "4 Quay Street" })
  await press(/Harbour View/)
  await press("Project menu")
  await press("Edit project")

  await fill("Project name", "Harbour View, Block B")
  await editProject(project, { siteDescription: "6 Quay Street" })
  await press("Save")

  await see("Harbour View, Block B")
  await see("6 Quay Street")
})

describe("deleting a project", () => {
  beforeEach(async () => {
    const project = await seedProject((await launchApp()).store())
    await seedItem(project)
    await seedPhoto(project, await seedItem(project))
    await press(/Harbour View/)
    await press("Project menu")
    await press("Delete project")
  })

  test("names what goes", async () => {
    await see(
      "This deletes 2 items and 1 photo. They exist only on this phone. You cannot undo it.",
    )
  })

  test("removes it from the list once confirmed", async () => {
    await see("Delete Harbour View?")
    await press("Delete project")

    await see("No projects yet")
  })

  test("keeps it when cancelled", async () => {
    await press("Cancel")
    await press("Back")

    await see("2 open of 2")
  })
})

test("the indicator counts work made offline until it has synced", async () => {
  const phone = await launchApp({ user: await backend.signIn(server) })
  phone.goOffline()

  await seedItem(await seedProject(phone.store()))
  await see("Offline, 2 to sync")
  phone.goOnline()

  await see("Synced")
})

test("an empty list that has not reached the server does not say that there are no projects", async () => {
  const phone = await launchApp({ user: await backend.signIn(server) })

  phone.goOffline()
  await phone.restart()

  await see("No projects on this phone yet")
})
