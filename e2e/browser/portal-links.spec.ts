import { expect, type Page } from "@playwright/test"
import { newContractor, newItem, newPhoto } from "../../apps/backend/tests/support/changes"
import { contractorBrowser, linkedProject } from "../../apps/backend/tests/support/contractor"
import { button, menuItem, projectUrl, test } from "./support/portal"

/** Opens the link that the portal shows, as its contractor would. */
async function openShownLink(page: Page, pin?: string) {
  return contractorBrowser({ url: await page.getByLabel("Address").inputValue() }).open(pin)
}

async function chooseTiler(page: Page) {
  await page.getByRole("combobox", { name: "Contractor" }).selectOption("Novak Tiling")
}

async function chooseForLink(page: Page, projectId: string, action: string) {
  await page.goto(projectUrl(projectId, "links"))
  await button(page, "Actions for the link to Novak Tiling").click()
  await menuItem(page, action).click()
}

test("choosing a contractor ticks his items, and the link opens them with its PIN", async ({
  page,
  manager,
}) => {
  const tiler = newContractor()
  const his = { contractorId: tiler.id }
  const projectId = await manager.createProject(tiler, newItem(1, his), newItem(2), newItem(3, his))
  await page.goto(projectUrl(projectId, "links"))
  await button(page, "Send link").click()
  await chooseTiler(page)
  await page.getByLabel("PIN").fill("1234")
  await button(page, "Create link").click()
  expect(await openShownLink(page, "1234")).toMatchObject({ items: [{ number: 1 }, { number: 3 }] })
})

test("a link needs a contractor and an item", async ({ page, manager }) => {
  await page.goto(projectUrl(await manager.createProject(), "links"))
  await button(page, "Send link").click()
  await button(page, "Create link").click()
  await expect(page.getByText("Choose a contractor.")).toBeVisible()
  await expect(page.getByText("Choose at least one item.")).toBeVisible()
})

test("sending from the register asks before it takes another contractor's item", async ({
  page,
  manager,
}) => {
  const joiner = newContractor({ name: "Oak Joinery" })
  const projectId = await manager.createProject(
    newContractor(),
    joiner,
    newItem(1, { contractorId: joiner.id }),
  )
  await page.goto(projectUrl(projectId, "register?status=open"))
  await page.getByLabel("Select all").click()
  await button(page, "Send").click()
  await chooseTiler(page)
  await button(page, "Create link").click()
  await button(page, "Move and send").click()
  expect(await openShownLink(page)).toMatchObject({ items: [{ number: 1 }] })
})

test("a photo that is stuck on a phone is named before sending", async ({ page, manager }) => {
  const tiler = newContractor()
  const item = newItem(7, { contractorId: tiler.id })
  await page.goto(projectUrl(await manager.createProject(tiler, item, newPhoto(item.id)), "links"))
  await button(page, "Send link").click()
  await chooseTiler(page)
  await button(page, "Create link").click()
  await expect(page.getByText("still on the phone")).toContainText("#7 Cracked tile")
  await button(page, "Send anyway").click()
  await expect(page.getByAltText("QR code of the link")).toBeVisible()
})

test("Share again copies an address that opens the same link", async ({
  page,
  manager,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"])
  const { projectId, linkId } = await linkedProject(manager)
  await chooseForLink(page, projectId, "Share again")
  await button(page, "Copy").click()
  await button(page, "Copied").waitFor()
  const url = await page.evaluate<string>("navigator.clipboard.readText()")
  expect(await contractorBrowser({ url }).open()).toMatchObject({ linkId })
})

test("items can be added to a live link", async ({ page, manager }) => {
  const { projectId } = await linkedProject(manager)
  await manager.push(projectId, newItem(3))
  await chooseForLink(page, projectId, "Add items")
  await button(page, "Select all open").click()
  await button(page, "Add to link").click()
  await expect(page.getByRole("table")).toContainText("0 of 3 done")
})

test("an extended link lasts 30 days", async ({ page, manager }) => {
  const project = await linkedProject(manager, { days: 1 })
  await chooseForLink(page, project.projectId, "Extend")
  await button(page.getByRole("dialog"), "Extend").click()
  await page.getByText("The link now works until").waitFor()
  const { expiresAt } = await contractorBrowser(project).open()
  expect((Date.parse(expiresAt) - Date.now()) / 86_400_000).toBeCloseTo(30, 1)
})

test("a changed PIN replaces the old one", async ({ page, manager }) => {
  const project = await linkedProject(manager, { pin: "1234" })
  await chooseForLink(page, project.projectId, "Change PIN")
  await page.getByLabel("New PIN").fill("987654")
  await button(page, "Set PIN").click()
  await page.getByText("PIN changed").waitFor()
  expect(await contractorBrowser(project).open("987654")).toMatchObject({ linkId: project.linkId })
})

test("Enter in an empty PIN field leaves the PIN in place", async ({ page, manager }) => {
  const project = await linkedProject(manager, { pin: "1234" })
  await chooseForLink(page, project.projectId, "Change PIN")
  await page.getByLabel("New PIN").press("Enter")
  await expect(page.getByText("The PIN has 4 to 6 digits.")).toBeVisible()
  await expect(contractorBrowser(project).open()).rejects.toThrow("PIN")
})

test("a link whose PIN is removed opens without one", async ({ page, manager }) => {
  const project = await linkedProject(manager, { pin: "1234" })
  await chooseForLink(page, project.projectId, "Remove PIN")
  await button(page, "Remove PIN").click()
  await page.getByText("PIN removed").waitFor()
  expect(await contractorBrowser(project).open()).toMatchObject({ linkId: project.linkId })
})

test("a dialog opened from a menu hands the focus back to its button", async ({
  page,
  manager,
}) => {
  await chooseForLink(page, (await linkedProject(manager)).projectId, "Extend")
  await button(page, "Cancel").click()
  await expect(button(page, "Actions for the link to Novak Tiling")).toBeFocused()
})

test("Acceptance 9: a link revoked in the portal ends, and its items are open again", async ({
  page,
  manager,
}) => {
  const project = await linkedProject(manager)
  await chooseForLink(page, project.projectId, "Revoke")
  await button(page, "Revoke link").click()
  await expect(page.getByRole("table")).toContainText("Revoked")
  await expect(contractorBrowser(project).open()).rejects.toThrow("This link is no longer active.")
  await page.getByRole("link", { name: "Register" }).click()
  await expect(page.getByRole("cell", { name: "Open", exact: true })).toHaveCount(2)
})
