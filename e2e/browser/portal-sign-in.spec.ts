import { portalPath } from "@fixvouch/api"
import { expect, type Page } from "@playwright/test"
import { newItem } from "../../apps/backend/tests/support/changes"
import { newEmail, signIn } from "../../apps/backend/tests/support/users"
import { button, descriptions, menuItem, projectUrl, test } from "./support/portal"
import { axeViolations } from "./support/test"

async function askForCode(page: Page, email: string) {
  await page.getByLabel("E-mail address").fill(email)
  await button(page, "Send code").click()
  await page.getByLabel("Code").waitFor()
}

test("signing in lands on the address that was asked for", async ({ page, server }) => {
  const user = await signIn(server)
  const projectId = await user.createProject(newItem(1), newItem(2, { description: "Loose hinge" }))
  await page.goto(projectUrl(projectId, "register?q=hinge"))
  await askForCode(page, user.email)
  await page.getByLabel("Code").fill(server.inbox.codeFor(user.email))
  await button(page, "Sign in").click()
  await expect(descriptions(page)).toHaveText(["Loose hinge"])
})

test("a wrong code is refused, and a new one is offered", async ({ page, server }) => {
  const email = newEmail()
  await page.goto(portalPath())
  await askForCode(page, email)
  await page.getByLabel("Code").fill(server.inbox.codeFor(email) === "000000" ? "111111" : "000000")
  await button(page, "Sign in").click()
  await expect(page.getByRole("alert")).toContainText("code")
  await expect(button(page, "Send a new code")).toBeEnabled()
})

test("the sign-in page has no axe violation", async ({ page }) => {
  await page.goto(portalPath())
  await page.getByLabel("E-mail address").waitFor()
  expect(await axeViolations(page)).toEqual([])
})

test("signing out ends the session", async ({ page, manager }) => {
  await page.goto(portalPath())
  await page.getByTitle("Account").click()
  await menuItem(page, "Sign out").click()
  await expect(page.getByRole("heading", { name: "Sign in to FixVouch" })).toBeVisible()
  await expect(manager.overview()).rejects.toThrow("Sign in to carry on.")
})
