import { endpoints } from "@fixvouch/api"
import { expect, type Page } from "@playwright/test"
import { editOf } from "../../apps/backend/tests/support/changes"
import { createCompany } from "../../apps/backend/tests/support/companies"
import type { TestUser } from "../../apps/backend/tests/support/users"
import { button, projectUrl, test } from "./support/portal"
import { submitWork } from "./support/submitted-work"

const title = (page: Page) => page.getByRole("main").getByRole("heading", { level: 2 })

async function openReview(page: Page, manager: TestUser, projectId?: string) {
  const work = await submitWork(manager, projectId ?? (await manager.createProject()))
  await page.goto(projectUrl(work.projectId, "review"))
  await expect(title(page)).toHaveText("#1 Cracked tile")
  return work
}

test("the before photo stands beside the completion photo and the note", async ({
  page,
  manager,
}) => {
  await openReview(page, manager)
  await expect(page.getByAltText("Before photo 1 of 1")).toHaveJSProperty("naturalWidth", 640)
  await expect(page.getByAltText("Completion photo 1 of 1")).toHaveJSProperty("naturalWidth", 640)
  await expect(page.getByRole("region", { name: "Completion" })).toContainText("Tile replaced")
})

test("Review shows the item as it stood when the work was submitted", async ({ page, manager }) => {
  const { projectId, first } = await openReview(page, manager)
  await manager.push(projectId, editOf(first, { description: "Retile the whole wall" }))
  await page.reload()
  await expect(title(page)).toHaveText("#1 Cracked tile")
})

test("A accepts the work and moves on", async ({ page, manager }) => {
  await openReview(page, manager)
  await page.keyboard.press("a")
  await expect(title(page)).toHaveText("#2 Loose hinge")
  expect((await manager.overview()).projects).toMatchObject([{ counts: { accepted: 1 } }])
})

test("selecting all the text accepts nothing", async ({ page, manager }) => {
  await openReview(page, manager)
  await page.keyboard.press("Control+a")
  expect(await page.evaluate("String(getSelection())")).toContain("Tile replaced")
  expect((await manager.overview()).projects).toMatchObject([{ counts: { accepted: 0 } }])
})

test("Acceptance 7: the portal flags a submission without photos", async ({ page, manager }) => {
  await openReview(page, manager)
  await expect(page.getByText("No completion photos")).toBeHidden()
  await page.keyboard.press("j")
  await expect(page.getByText("No completion photos")).toBeVisible()
})

test("Acceptance 8: the portal returns work only with a reason, and shows it", async ({
  page,
  manager,
}) => {
  const { projectId, first } = await openReview(page, manager)
  await page.keyboard.press("r")
  await button(page, "Return work").click()
  await expect(page.getByText("Give a reason of at least 3 characters.")).toBeVisible()

  await page.keyboard.type("Grout has a gap")
  await button(page, "Return work").click()
  await page.getByText("Returned item #1").waitFor()
  await page.goto(projectUrl(projectId, `register?item=${first.id}`))
  await expect(page.getByRole("row", { name: "Cracked tile" })).toContainText("Returned")
  await expect(page.getByRole("alert")).toContainText("Grout has a gap")
})

test("Review ends by offering Share again for a contractor without an address", async ({
  page,
  manager,
}) => {
  await openReview(page, manager)
  await button(page, "Return").click()
  await page.getByLabel("Reason").fill("Grout has a gap")
  await button(page, "Return work").click()
  await button(page, "Accept").click()
  await button(page, "Share again").click()
  const mail = await page.getByRole("link", { name: "Write an e-mail" }).getAttribute("href")
  expect(decodeURIComponent(mail ?? "")).toContain("1 item returned to you")
})

test("whoever decides second is told who decided what", async ({ page, manager, server }) => {
  const company = await createCompany(server, manager)
  const colleague = await company.add("manager")
  const { projectId, submissionId } = await openReview(page, manager, await company.createProject())
  await button(page, "Return").click()
  await page.getByLabel("Reason").fill("Grout has a gap")
  await colleague.api.call(endpoints.decideSubmission, {
    projectId,
    submissionId,
    decision: "accepted",
  })
  await button(page, "Return work").click()
  await expect(page.getByRole("alert")).toContainText(new RegExp(`${colleague.email}.*accepted`))
})

test("a decision without a connection says so", async ({ page, manager, context }) => {
  await openReview(page, manager)
  await context.setOffline(true)
  await button(page, "Accept").click()
  await expect(page.getByLabel("Notices")).toHaveText("You're offline – try again when connected")
})

test("the offline notice goes once a decision gets through", async ({ page, manager }) => {
  await openReview(page, manager)
  await page.route("**/decision", (route) => route.abort(), { times: 1 })
  await page.keyboard.press("a")
  await page.getByLabel("Notices").getByText("You're offline").waitFor()
  await button(page, "Accept").click()
  await expect(page.getByLabel("Notices")).toHaveText("Accepted item #1")
})
