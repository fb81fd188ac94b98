import { portalPath } from "@fixvouch/api"
import { expect, type Locator, type Page } from "@playwright/test"
import { SESSION_COOKIE } from "../../../apps/backend/src/sign-in/sessions"
import { signIn, type TestUser } from "../../../apps/backend/tests/support/users"
import { test as base } from "./test"

interface PortalFixtures {
  /** A new user on the free plan, whose session the page has. */
  manager: TestUser
}

/** A test of the portal fails on a Content Security Policy violation or an uncaught error. */
export const test = base.extend<PortalFixtures>({
  page: async ({ page }, provide) => {
    const faults = await watchFaults(page)
    await provide(page)
    expect(faults).toEqual([])
  },
  manager: async ({ server, context }, provide) => {
    const manager = await signIn(server)
    await context.addCookies([{ name: SESSION_COOKIE, value: manager.token, url: server.url }])
    await provide(manager)
  },
})

export async function watchFaults(page: Page): Promise<string[]> {
  const faults: string[] = []
  page.on("pageerror", (error) => faults.push(error.message))
  await page.addInitScript(`
    addEventListener("securitypolicyviolation", (event) => {
      throw new Error("CSP: " + event.violatedDirective + " blocked " + event.blockedURI)
    })`)
  return faults
}

export function projectUrl(projectId: string, page: string): string {
  return `${portalPath(projectId)}/${page}`
}

/** A button by its whole name, in the page or in a part of it. */
export function button(scope: Page | Locator, name: string): Locator {
  return scope.getByRole("button", { name, exact: true })
}

export function menuItem(page: Page, name: string): Locator {
  return page.getByRole("menuitem", { name, exact: true })
}

/** The descriptions of the register's rows, in order. */
export function descriptions(page: Page): Locator {
  return page.getByRole("table", { name: "Items" }).getByRole("cell").getByRole("button")
}

/** The portal asks for news when the user comes back to its tab. */
export async function returnToTab(page: Page): Promise<void> {
  await page.dispatchEvent("body", "visibilitychange")
}
