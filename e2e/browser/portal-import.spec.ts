import { readFile } from "node:fs/promises"
import { expect, type Page } from "@playwright/test"
import { newItem, newItems } from "../../apps/backend/tests/support/changes"
import { createCompany } from "../../apps/backend/tests/support/companies"
import { signIn } from "../../apps/backend/tests/support/users"
import { button, menuItem, projectUrl, test } from "./support/portal"
import { axeViolations } from "./support/test"

const LIST = [
  "Handover snags,,,",
  "Snag,Room,Trade,Cost",
  "Door drags,Hall,Harbour Joinery,£40",
  ",Study,,",
  "Loose socket,Kitchen,Brightline,",
]

function chooseFile(page: Page, lines: string[]) {
  const file = { name: "snags.csv", mimeType: "text/csv", buffer: Buffer.from(lines.join("\n")) }
  return page.locator("input[type=file]").setInputFiles(file)
}

test("an imported list appears in the register", async ({ page, manager }) => {
  await page.goto(projectUrl(await manager.createProject(newItem(1)), "register"))
  await page.getByRole("link", { name: "Import" }).click()
  await chooseFile(page, LIST)
  await button(page, "Import 2 items").click()
  await page.getByRole("link", { name: "Open the register" }).click()

  await expect(page.getByRole("row", { name: /Door drags/ })).toContainText("Harbour Joinery")
})

for (const colorScheme of ["light", "dark"] as const) {
  test(`no step of an import has an axe violation in ${colorScheme}`, async ({ page, manager }) => {
    await page.emulateMedia({ colorScheme })
    await page.goto(projectUrl(await manager.createProject(), "register/import"))
    await expect(button(page, "Choose a file")).toBeVisible()
    expect(await axeViolations(page)).toEqual([])

    await chooseFile(page, LIST)
    await expect(button(page, "Import 2 items")).toBeEnabled()
    expect(await axeViolations(page)).toEqual([])

    await button(page, "Import 2 items").click()
    await expect(page.getByText("2 items imported")).toBeVisible()
    expect(await axeViolations(page)).toEqual([])
  })
}

test.describe("in an empty project", () => {
  test.beforeEach(async ({ page, manager }) => {
    await page.goto(projectUrl(await manager.createProject(), "register/import"))
  })

  test("a dropped file is previewed", async ({ page }) => {
    const dataTransfer = await page.evaluateHandle(`{
      const dragged = new DataTransfer()
      dragged.items.add(new File(["Snag\\nDoor drags"], "snags.csv"))
      dragged
    }`)
    await page.getByText("Drop a spreadsheet here").dispatchEvent("drop", { dataTransfer })

    await expect(page.getByRole("cell", { name: "Door drags" })).toBeVisible()
  })

  test("a row that is left out is listed with its cause", async ({ page }) => {
    await chooseFile(page, LIST)
    const problems = page.getByRole("region", { name: "1 row to check" })
    await expect(problems).toContainText(/Row 4.*It has no description.*Left out/)
  })

  test("a corrected column shows in the preview", async ({ page }) => {
    await chooseFile(page, LIST)
    await page.getByLabel("Import Cost as").selectOption("Notes")

    await expect(page.getByRole("row", { name: /Door drags/ })).toContainText("£40")
  })

  test("dates that can be read two ways hold the import until the user answers", async ({
    page,
  }) => {
    await chooseFile(page, ["Snag,Due", "Door drags,03/04/2027"])
    await expect(button(page, "Import 1 item")).toBeDisabled()

    await page.getByLabel("Month first").check()
    await expect(page.getByRole("cell", { name: "4 Mar 2027" })).toBeVisible()
    await expect(button(page, "Import 1 item")).toBeEnabled()
  })

  test("the same file again has nothing to import, unless the user wants it twice", async ({
    page,
  }) => {
    await chooseFile(page, LIST)
    await button(page, "Import 2 items").click()
    await button(page, "Import another file").click()
    await chooseFile(page, LIST)
    await expect(button(page, "Nothing to import")).toBeDisabled()

    await page.getByLabel("Skip 2 rows already in this project").uncheck()
    await expect(button(page, "Import 2 items")).toBeEnabled()
  })

  test("a file that is no spreadsheet is explained", async ({ page }) => {
    await chooseFile(page, ["%PDF-1.7"])
    await expect(page.getByText("This is a PDF. Export the list as XLSX or CSV")).toBeVisible()
  })

  test("an import that fails offline can be sent again", async ({ page, context }) => {
    await chooseFile(page, LIST)
    await expect(button(page, "Import 2 items")).toBeEnabled()
    await context.setOffline(true)
    await button(page, "Import 2 items").click()
    await expect(page.getByRole("alert").getByText("You're offline")).toBeVisible()

    await context.setOffline(false)
    await button(page, "Import 2 items").click()
    await expect(page.getByText("2 items imported")).toBeVisible()
  })
})

test("a list past the free plan names the limit", async ({ page, manager }) => {
  await page.goto(projectUrl(await manager.createProject(...newItems(49)), "register/import"))
  await chooseFile(page, LIST)

  await expect(page.getByText("Free plan: 50 items per project")).toBeVisible()
  await expect(button(page, "Import 2 items")).toBeDisabled()
})

test("a viewer is not offered an import", async ({ page, manager, server }) => {
  const company = await createCompany(server, await signIn(server))
  await company.add("viewer", manager)
  await page.goto(projectUrl(await company.createProject(), "register/import"))

  await expect(page.getByText("Viewers can't import")).toBeVisible()
})

test("the register exports what its filter shows", async ({ page, manager }) => {
  const items = [newItem(1), newItem(2, { description: "Door drags" })]
  await page.goto(projectUrl(await manager.createProject(...items), "register"))
  await page.getByRole("searchbox").fill("door")
  await button(page, "Export").click()
  await expect(page.getByText("1 item in this view")).toBeVisible()
  const [download] = await Promise.all([
    page.waitForEvent("download"),
    menuItem(page, "CSV file").click(),
  ])

  expect(download.suggestedFilename()).toMatch(/^Harbour View punch list [\d-]+\.csv$/)
  const [, ...rows] = (await readFile(await download.path(), "utf8")).trim().split("\r\n")
  expect(rows).toEqual(['2,Door drags,"Level 2, Bathroom 3",,Medium,,Open,,,'])
})
