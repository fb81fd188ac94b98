import { expect } from "@playwright/test"
import { editOf, newContractor, newItem, newItems } from "../../apps/backend/tests/support/changes"
import { button, descriptions, menuItem, projectUrl, test } from "./support/portal"

const threeItems = () => [
  newItem(1, { description: "Cracked tile", priority: "high" }),
  newItem(2, { description: "Loose hinge", priority: "high" }),
  newItem(3, { description: "Chipped tile", priority: "low" }),
]

test("search, filter and order survive a reload", async ({ page, manager }) => {
  const broken = newItem(4, { description: "Broken tile", priority: "high" })
  await page.goto(projectUrl(await manager.createProject(...threeItems(), broken), "register"))
  await button(page, "Description").click()
  await page.keyboard.type("/tile")
  await button(page.getByRole("search"), "Priority").click()
  await page.getByRole("menuitemcheckbox", { name: "High" }).click()
  await expect(page).toHaveURL(/\?q=tile&priority=high&sort=description$/)
  await page.reload()
  await expect(descriptions(page)).toHaveText(["Broken tile", "Cracked tile"])
})

test("the location filter unfolds place by place", async ({ page, manager }) => {
  const projectId = await manager.createProject(
    newItem(1, { location: "Level 1, Hall" }),
    newItem(2, { location: "Level 2, Kitchen", description: "Loose hinge" }),
  )
  await page.goto(projectUrl(projectId, "register"))
  await button(page.getByRole("search"), "Location").click()
  await menuItem(page, "Level 2").click()
  await expect(page.getByRole("menuitem")).toHaveText([
    "All locations",
    "Level 1",
    "Level 2",
    "Kitchen",
  ])
  await expect(descriptions(page)).toHaveText(["Loose hinge"])
})

test("the items of a removed contractor can still be found", async ({ page, manager }) => {
  const tiler = newContractor()
  const his = newItem(2, { description: "Loose tile", contractorId: tiler.id })
  const projectId = await manager.createProject(tiler, newItem(1), his)
  await manager.push(projectId, editOf(tiler, { deletedAt: new Date().toISOString() }))
  await page.goto(projectUrl(projectId, "register"))
  await button(page.getByRole("search"), "Contractor").click()
  await page.getByRole("menuitemcheckbox", { name: "Novak Tiling" }).click()
  await expect(descriptions(page)).toHaveText(["Loose tile"])
})

test("Escape closes a menu and leaves the item open", async ({ page, manager }) => {
  const item = newItem(1)
  await page.goto(projectUrl(await manager.createProject(item), `register?item=${item.id}`))
  await button(page, "Export").click()
  await page.getByRole("menu").press("Escape")
  await expect(button(page, "Export")).toBeFocused()
  await expect(page.getByRole("region", { name: "Item #1" })).toBeVisible()
})

test("a range of items is assigned at once", async ({ page, manager }) => {
  const projectId = await manager.createProject(newContractor(), ...newItems(4))
  await page.goto(projectUrl(projectId, "register"))
  await page.getByLabel("Select item 1").click()
  await page.getByLabel("Select item 3").click({ modifiers: ["Shift"] })
  await button(page, "Assign").click()
  await menuItem(page, "Novak Tiling").click()
  await expect(page.getByRole("row", { name: "Novak Tiling" })).toHaveCount(3)
})

test("a change to the selection spares the items that a filter hides", async ({
  page,
  manager,
}) => {
  await page.goto(projectUrl(await manager.createProject(...threeItems()), "register"))
  await page.getByLabel("Select all").click()
  await page.getByLabel("Search items").fill("tile")
  await page.getByText("2 selected").waitFor()
  await button(page, "Delete").click()
  await button(page, "Clear filters").click()
  await expect(descriptions(page)).toHaveText(["Loose hinge"])
})

test("deleting can be undone", async ({ page, manager }) => {
  await page.goto(projectUrl(await manager.createProject(...threeItems()), "register"))
  await page.getByLabel("Select all").click()
  await button(page, "Delete").click()
  await expect(descriptions(page)).toHaveCount(0)
  await button(page, "Undo").click()
  await expect(descriptions(page)).toHaveCount(3)
})

test("an item under Deleted can be restored", async ({ page, manager }) => {
  const projectId = await manager.createProject(newItem(1, { deletedAt: new Date().toISOString() }))
  await page.goto(projectUrl(projectId, "register"))
  await button(page, "Deleted").click()
  await button(page, "Cracked tile").click()
  await button(page, "Restore").click()
  await button(page, "Clear filters").click()
  await expect(descriptions(page)).toHaveText(["Cracked tile"])
})

test("a project larger than one page is loaded and changed whole", async ({
  page,
  manager,
  server,
}) => {
  await server.makePro(manager.email)
  const projectId = await manager.createProject(...newItems(1100))
  await manager.push(projectId, ...newItems(1100, 1101))
  await page.goto(projectUrl(projectId, "register"))
  await page.getByLabel("Select all").click()
  await button(page, "Close on site").click()
  await button(page.getByRole("dialog"), "Close on site").click()
  await expect(page.getByText("Closed 2200 items")).toBeVisible()
  expect((await manager.overview()).projects).toMatchObject([{ counts: { accepted: 2200 } }])
})

test("the keyboard walks from item to item", async ({ page, manager }) => {
  await page.goto(projectUrl(await manager.createProject(...threeItems()), "register"))
  await button(page, "Cracked tile").click()
  await page.getByRole("region", { name: "Item #1" }).press("j")
  await page.getByRole("region", { name: "Item #2" }).press("Escape")
  await expect(page).toHaveURL(/register$/)
})
