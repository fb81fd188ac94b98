import { portalPath } from "@fixvouch/api"
import type { CompanyRole } from "@fixvouch/domain"
import { expect } from "@playwright/test"
import { createCompany } from "../../apps/backend/tests/support/companies"
import type { TestServer } from "../../apps/backend/tests/support/test-server"
import { signIn, type TestUser } from "../../apps/backend/tests/support/users"
import { button, menuItem, projectUrl, returnToTab, test } from "./support/portal"
import { submitWork } from "./support/submitted-work"

/** Someone else's company project, in which the page's user has this role. */
async function joinAs(role: CompanyRole, server: TestServer, user: TestUser) {
  const admin = await signIn(server)
  const company = await createCompany(server, admin)
  await company.add(role, user)
  return { company, ...(await submitWork(admin, await company.createProject())) }
}

test("Acceptance 10: a viewer's Review in the portal has no Accept or Return", async ({
  page,
  server,
  manager,
}) => {
  const { projectId } = await joinAs("viewer", server, manager)
  await page.goto(projectUrl(projectId, "review"))
  await expect(page.getByText("Tile replaced")).toBeVisible()
  await expect(page.getByRole("button", { name: /Accept|Return/ })).toHaveCount(0)
})

test("a viewer reads an item and is offered no way to change it", async ({
  page,
  server,
  manager,
}) => {
  const { projectId, first } = await joinAs("viewer", server, manager)
  await page.goto(projectUrl(projectId, `register?item=${first.id}`))
  await expect(page.getByRole("region", { name: "Item #1" })).toContainText("Level 2, Bathroom 3")
  await expect(page.getByRole("textbox").or(page.getByRole("checkbox"))).toHaveCount(0)
  await expect(page.getByRole("button", { name: /New item|Add photos|Delete$/ })).toHaveCount(0)
})

test("a viewer sees links and cannot send or change one", async ({ page, server, manager }) => {
  const { projectId } = await joinAs("viewer", server, manager)
  await page.goto(projectUrl(projectId, "links"))
  await expect(page.getByRole("table")).toContainText("2 of 2 done")
  await expect(page.getByRole("main").getByRole("button")).toHaveCount(0)
})

test("a company's manager can edit a project and cannot delete it", async ({
  page,
  server,
  manager,
}) => {
  const { projectId } = await joinAs("manager", server, manager)
  await page.goto(portalPath(projectId))
  await button(page, "Actions for Harbour View").click()
  await expect(menuItem(page, "Edit project")).toBeVisible()
  await expect(menuItem(page, "Delete project")).toBeHidden()
})

test("a project closes for a member who is removed", async ({ page, server, manager }) => {
  const { projectId, company } = await joinAs("manager", server, manager)
  await page.goto(projectUrl(projectId, "register"))
  await button(page, "Cracked tile").waitFor()
  await company.remove(manager)
  await returnToTab(page)
  await expect(page.getByText("This project isn't available")).toBeVisible()
})
