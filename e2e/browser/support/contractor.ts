import { endpoints } from "@fixvouch/api"
import type { Page } from "@playwright/test"
import { linkedProject } from "../../../apps/backend/tests/support/contractor"
import type { TestServer } from "../../../apps/backend/tests/support/test-server"
import { signIn } from "../../../apps/backend/tests/support/users"
import { test as base } from "./test"

/** The contractor's page is tested on a phone. */
export const test = base.extend({
  viewport: { width: 390, height: 844 },
  isMobile: true,
  hasTouch: true,
})

/** A manager who has sent a link, and what she can do about it. */
export async function sentLink(server: TestServer, options?: Parameters<typeof linkedProject>[1]) {
  const manager = await signIn(server)
  await server.makePro(manager.email)
  const sent = await linkedProject(manager, { items: 1, ...options })
  const { projectId, linkId } = sent

  return {
    ...sent,
    manager,
    records: async () => (await manager.pull(projectId)).records,
    revoke: () => manager.api.call(endpoints.revokeLink, { projectId, linkId }),
    changePin: (pin: string) =>
      manager.api.call(endpoints.changeLinkPin, { projectId, linkId, pin }),
    returnWork: (submissionId: string, reason: string) =>
      manager.api.call(endpoints.decideSubmission, {
        projectId,
        submissionId,
        decision: "returned",
        reason,
      }),
  }
}

export function press(page: Page, name: string): Promise<void> {
  return page.getByRole("button", { name, exact: true }).first().click()
}

export async function enterPin(page: Page, pin: string): Promise<void> {
  await page.getByLabel("PIN").fill(pin)
  await press(page, "Open work list")
}

/** Opens a new link of one item, and that item's form. */
export async function startAnswer(page: Page, server: TestServer) {
  const sent = await sentLink(server)
  await page.goto(sent.url)
  await press(page, "I've fixed this")
  return sent
}

/** The form's photos that have reached the server. */
export function uploadedPhotos(page: Page) {
  return page.getByRole("button", { name: /^New for #\d+: enlarge/ })
}

export function section(page: Page, title: string) {
  return page.locator("section", { has: page.getByRole("heading", { level: 2, name: title }) })
}
