import { expect, type Page } from "@playwright/test"
import { editOf, newItem, newPhoto } from "../../apps/backend/tests/support/changes"
import { linkedProject, openLink } from "../../apps/backend/tests/support/contractor"
import type { TestUser } from "../../apps/backend/tests/support/users"
import { photoFile } from "./support/photo-file"
import { button, descriptions, projectUrl, returnToTab, test } from "./support/portal"

async function openItem(page: Page, manager: TestUser) {
  const item = newItem(1, { dueDate: "2027-03-31" })
  const projectId = await manager.createProject(item)
  await page.goto(projectUrl(projectId, `register?item=${item.id}`))
  const panel = page.getByRole("region", { name: "Item #1" })
  await panel.waitFor()
  return { item, projectId, panel, records: async () => (await manager.pull(projectId)).records }
}

async function startNewItem(page: Page, projectId: string) {
  await page.goto(projectUrl(projectId, "register"))
  await button(page, "New item").first().click()
  await page.getByLabel("Description").fill("Loose hinge")
  await page.getByLabel("Location").fill("Flat 4, Hall")
}

test("a new item is saved with its photo and a contractor added in place", async ({
  page,
  manager,
}) => {
  const projectId = await manager.createProject()
  await startNewItem(page, projectId)
  await button(page, "New contractor").click()
  await page.getByLabel("Name").fill("Oak Joinery")
  await button(page, "Add contractor").click()
  await expect(page.getByRole("dialog")).toHaveCount(1)
  await page.getByLabel("Due date").fill("2027-03-31")
  await page.getByLabel("Add photos").setInputFiles(await photoFile())
  await button(page, "Add item").click()

  await expect(page.getByRole("row", { name: "Loose hinge" })).toContainText("Oak Joinery")
  expect((await manager.pull(projectId)).records).toMatchObject({
    items: [{ number: 1, location: "Flat 4, Hall", priority: "medium", dueDate: "2027-03-31" }],
    photos: [{ kind: "before", width: 640 }],
  })
})

test("Add another keeps the location for the next item", async ({ page, manager }) => {
  await startNewItem(page, await manager.createProject())
  await page.getByLabel("Add another").check()
  await button(page, "Add item").click()
  await expect(page.getByLabel("Description")).toHaveValue("")
  await page.keyboard.type("Scratched door")
  await button(page, "Add item").click()
  await expect(page.getByRole("row", { name: "Flat 4, Hall" })).toHaveCount(2)
})

test("adding again after a lost answer makes one item", async ({ page, manager }) => {
  await startNewItem(page, await manager.createProject())
  await page.route("**/changes", (route) => route.fetch().then(() => route.abort()), { times: 1 })
  await button(page, "Add item").click()
  await page.getByRole("alert").waitFor()
  await button(page, "Add item").click()
  await page.getByText("Item added").waitFor()
  await expect(descriptions(page)).toHaveText(["Loose hinge"])
})

test("a save leaves a colleague's edit of another field alone", async ({ page, manager }) => {
  const { item, projectId, records } = await openItem(page, manager)
  await page.getByLabel("Notes").fill("Match the grout")
  await manager.push(projectId, editOf(item, { location: "Roof" }))
  await button(page, "Save").click()
  await page.getByText("Saved item #1").waitFor()
  expect((await records()).items).toMatchObject([{ notes: "Match the grout", location: "Roof" }])
})

test("a colleague's edit arrives without disturbing what is being typed", async ({
  page,
  manager,
}) => {
  const { item, projectId } = await openItem(page, manager)
  await page.getByLabel("Notes").fill("Match the grout")
  await manager.push(projectId, editOf(item, { location: "Roof" }))
  await returnToTab(page)
  await expect(page.getByLabel("Location")).toHaveValue("Roof")
  await expect(page.getByLabel("Notes")).toHaveValue("Match the grout")
  await expect(button(page, "Save")).toBeVisible()
})

test("a save without a connection says so and keeps the text", async ({
  page,
  manager,
  context,
}) => {
  await openItem(page, manager)
  await page.getByLabel("Notes").fill("Match the grout")
  await context.setOffline(true)
  await button(page, "Save").click()
  await expect(page.getByRole("alert")).toHaveText("You're offline – try again when connected")
  await expect(page.getByLabel("Notes")).toHaveValue("Match the grout")
})

test("an edit to an item that a colleague has deleted can still be saved", async ({
  page,
  manager,
}) => {
  const { item, projectId, records } = await openItem(page, manager)
  await page.getByLabel("Notes").fill("Match the grout")
  await manager.push(projectId, editOf(item, { deletedAt: new Date().toISOString() }))
  await returnToTab(page)
  await button(page, "Restore and save").click()
  await page.getByText("Saved item #1").waitFor()
  expect((await records()).items).toMatchObject([{ notes: "Match the grout", deletedAt: null }])
})

test("a half-typed due date is not saved as none", async ({ page, manager }) => {
  const { records } = await openItem(page, manager)
  await page.getByLabel("Due date").press("Backspace")
  await button(page, "Save").click()
  await expect(page.getByLabel("Due date")).toBeFocused()
  expect((await records()).items).toMatchObject([{ dueDate: "2027-03-31" }])
})

test("leaving unsaved text asks first", async ({ page, manager }) => {
  await openItem(page, manager)
  await page.getByLabel("Notes").fill("Match the grout")
  await page.getByRole("link", { name: "Overview" }).click()
  await button(page, "Keep editing").click()
  await expect(page.getByLabel("Notes")).toHaveValue("Match the grout")
})

test("a photo that is dropped on a row is added to its item", async ({ page, manager }) => {
  const { panel } = await openItem(page, manager)
  await page.getByRole("row", { name: "Cracked tile" }).drop({ files: await photoFile() })
  await expect(panel.getByAltText("Before photo 1")).toHaveJSProperty("naturalWidth", 320)
})

test("a file that is no photo is named, and the others are kept", async ({ page, manager }) => {
  const { panel } = await openItem(page, manager)
  const text = { name: "notes.txt", mimeType: "text/plain", buffer: Buffer.from("Hello") }
  await page.getByLabel("Add photos").setInputFiles([text, await photoFile()])
  await expect(page.getByText("notes.txt: That file is not a photo.")).toBeVisible()
  await expect(panel.getByAltText("Before photo")).toHaveCount(1)
})

test("a fifth photo on the free plan names the limit", async ({ page, manager }) => {
  const { panel } = await openItem(page, manager)
  await page.getByLabel("Add photos").setInputFiles(Array(5).fill(await photoFile()))
  await expect(page.getByText("Free plan: 4 photos per item")).toContainText("FixVouch app")
  await expect(panel.getByAltText("Before photo")).toHaveCount(4)
})

test("the marked copy shows first, and the original is a click away", async ({ page, manager }) => {
  const { item, projectId } = await openItem(page, manager)
  const [original, marked] = [await manager.upload(projectId), await manager.upload(projectId)]
  await manager.push(
    projectId,
    newPhoto(item.id, { remoteKey: original, markup: { marks: [], remoteKey: marked } }),
  )
  await page.reload()
  await button(page, "Before photo 1").click()
  const photo = page.getByAltText("Before photo 1 of 1")
  await expect(photo).toHaveAttribute("src", `/api/media/${marked}/full`)
  await button(page, "Show original").click()
  await expect(photo).toHaveAttribute("src", `/api/media/${original}/full`)
})

test("closing on site and reopening go into the history", async ({ page, manager }) => {
  const { panel } = await openItem(page, manager)
  await button(panel, "Close on site").click()
  await button(page.getByRole("dialog"), "Close on site").click()
  await button(panel, "Reopen").click()
  await expect(panel.getByRole("listitem")).toContainText(["Created", "Closed on site", "Reopened"])
})

test("closing on site takes a completion photo", async ({ page, manager }) => {
  const { panel } = await openItem(page, manager)
  await button(panel, "Close on site").click()
  await page
    .getByRole("dialog")
    .getByLabel("Add photos")
    .setInputFiles(await photoFile())
  await button(page.getByRole("dialog"), "Close on site").click()
  await expect(panel.getByAltText("Completion photo 1")).toBeVisible()
})

test("a close that a submission has overtaken says so", async ({ page, manager }) => {
  const project = await linkedProject(manager, { items: 1 })
  const [itemId = ""] = project.itemIds
  await page.goto(projectUrl(project.projectId, `register?item=${itemId}`))
  await button(page, "Close on site").click()
  await (await openLink(project)).submit(itemId)
  await button(page.getByRole("dialog"), "Close on site").click()
  await expect(page.getByRole("alert")).toContainText("The contractor has just submitted #1.")
})
