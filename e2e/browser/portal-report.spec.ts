import { readFile } from "node:fs/promises"
import { endpoints } from "@fixvouch/api"
import { expect, type Page } from "@playwright/test"
import { newItem, newPhoto } from "../../apps/backend/tests/support/changes"
import { jpeg } from "../../apps/backend/tests/support/images"
import { readPdf } from "../../packages/report/tests/read-pdf"
import { button, projectUrl, test } from "./support/portal"
import { submitWork } from "./support/submitted-work"

async function download(page: Page, label = "Download PDF") {
  const [file] = await Promise.all([page.waitForEvent("download"), button(page, label).click()])
  const pdf = await readPdf(new Uint8Array(await readFile(await file.path())))
  return { ...pdf, name: file.suggestedFilename() }
}

test("the report has every item, with its photos", async ({ page, manager }) => {
  const { projectId } = await submitWork(manager, await manager.createProject())
  await page.goto(projectUrl(projectId, "report"))
  const { name, text, images } = await download(page)
  expect(name).toMatch(/^Harbour View punch list [\d-]{10}\.pdf$/)
  expect(text).toMatch(/Cracked tile.*Loose hinge/)
  expect(images).toHaveLength(2)
})

test("a subscriber's report carries her name and logo", async ({ page, manager, server }) => {
  await server.makePro(manager.email)
  const logo = await manager.api.uploadImage({ brandOwnerId: manager.id }, await jpeg())
  const branding = { name: "Keel Construction", color: "#1d4ed8", logoKey: logo.remoteKey }
  await manager.api.call(endpoints.saveBranding, { ownerId: manager.id, ...branding })
  await page.goto(projectUrl(await manager.createProject(), "report"))
  const { text, images } = await download(page)
  expect(text).toContain("Keel Construction")
  expect(images).toHaveLength(1)
})

test("missing photos are counted before the report is made", async ({ page, manager }) => {
  const item = newItem(1)
  await page.goto(projectUrl(await manager.createProject(item, newPhoto(item.id)), "report"))
  await button(page, "Download PDF").click()
  await expect(page.getByRole("dialog")).toContainText("1 photo could not be fetched")
  expect((await download(page, "Download anyway")).text).toContain("Cracked tile")
})

test("a report can be cancelled while its photos are fetched", async ({ page, manager }) => {
  const { projectId } = await submitWork(manager, await manager.createProject())
  await page.route("**/api/media/**", () => {})
  await page.goto(projectUrl(projectId, "report"))
  await button(page, "Download PDF").click()
  await page.getByRole("progressbar", { name: "Fetching photos" }).waitFor()
  await button(page, "Cancel").click()
  await expect(button(page, "Download PDF")).toBeVisible()
  await expect(page.getByLabel("Notices")).toBeEmpty()
})

test("the options are remembered", async ({ page, manager }) => {
  await page.goto(projectUrl(await manager.createProject(), "report"))
  await page.getByLabel("Letter").check()
  await page.reload()
  expect((await download(page)).pages[0]).toMatchObject({ width: 612, height: 792 })
})
