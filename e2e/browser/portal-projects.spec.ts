import { portalPath } from "@fixvouch/api"
import { expect, type Page } from "@playwright/test"
import { editOf, newContractor, newItem } from "../../apps/backend/tests/support/changes"
import { linkedProject, openLink } from "../../apps/backend/tests/support/contractor"
import { button, descriptions, menuItem, projectUrl, returnToTab, test } from "./support/portal"

test("a new project opens on its empty register", async ({ page, manager }) => {
  await page.goto(portalPath())
  await button(page, "New project").click()
  await page.getByLabel("Project name").fill("Mill Lane")
  await button(page, "Create project").click()
  await expect(page.getByRole("heading", { name: "No items yet" })).toBeVisible()
  expect((await manager.overview()).projects).toMatchObject([{ project: { name: "Mill Lane" } }])
})

test("the project limit is named, and the form carries on after an upgrade", async ({
  page,
  manager,
  server,
}) => {
  for (let made = 0; made < 3; made++) await manager.createProject()
  await page.goto(portalPath())
  await button(page, "New project").click()
  await expect(page.getByRole("dialog")).toContainText("Free plan: 3 projects")
  await expect(page.getByRole("dialog")).toContainText("Upgrade in the FixVouch app")
  await expect(button(page, "Create project")).toBeDisabled()

  await server.makePro(manager.email)
  await returnToTab(page)
  await expect(button(page, "Create project")).toBeEnabled()
})

test("a project can be renamed", async ({ page, manager }) => {
  await page.goto(portalPath(await manager.createProject()))
  await button(page, "Actions for Harbour View").click()
  await menuItem(page, "Edit project").click()
  await page.getByLabel("Project name").fill("Harbour View East")
  await button(page, "Save").click()
  await expect(page.getByRole("heading", { level: 1 })).toHaveText("Harbour View East")
})

async function deleteProject(page: Page, projectId: string) {
  await page.goto(portalPath(projectId))
  await button(page, "Actions for Harbour View").click()
  await menuItem(page, "Delete project").click()
  await button(page.getByRole("dialog"), "Delete project").click()
  await page.getByText("Deleted Harbour View").waitFor()
}

test("deleting a project ends its links", async ({ page, manager }) => {
  const project = await linkedProject(manager)
  await deleteProject(page, project.projectId)
  await expect(openLink(project)).rejects.toThrow("This link is no longer active.")
})

test("a deleted project can be restored", async ({ page, manager }) => {
  await deleteProject(page, await manager.createProject())
  await page.getByText("Deleted projects (1)").click()
  await button(page, "Restore Harbour View").click()
  await expect(page.getByRole("main").getByRole("link")).toHaveText("Harbour View")
})

test("the project list shows progress", async ({ page, manager }) => {
  const done = newItem(1)
  const projectId = await manager.createProject(done, newItem(2), newItem(3))
  await manager.push(projectId, editOf(done, { closed: true }))
  await page.goto(portalPath())
  await expect(page.getByText("2 open of 3")).toBeVisible()
  await expect(page.getByRole("progressbar")).toHaveAttribute("aria-valuenow", "33")
})

for (const [bar, found] of [
  ["Novak Tiling: 1 overdue", ["Late tile"]],
  ["Level 2: 2 outstanding", ["Late tile", "Loose hinge"]],
] as const) {
  test(`the overview's "${bar}" leads to those items`, async ({ page, manager }) => {
    const tiler = newContractor()
    const projectId = await manager.createProject(
      tiler,
      newItem(1, { description: "Late tile", contractorId: tiler.id, dueDate: "2020-01-01" }),
      newItem(2, { description: "Roof tile", contractorId: tiler.id, location: "Roof" }),
      newItem(3, { description: "Loose hinge", dueDate: "2020-01-01" }),
    )
    await page.goto(portalPath(projectId))
    await page.getByRole("link", { name: bar }).click()
    await expect(descriptions(page)).toHaveText(found)
  })
}

test("a contractor can be given an e-mail address", async ({ page, manager }) => {
  await page.goto(projectUrl(await manager.createProject(newContractor()), "contractors"))
  await button(page, "Actions for Novak Tiling").click()
  await menuItem(page, "Edit").click()
  await page.getByLabel("E-mail address").fill("Jan@Novak.example")
  await button(page, "Save").click()
  await expect(page.getByRole("table")).toContainText("jan@novak.example")
})
