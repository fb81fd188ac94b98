import path from "node:path"
import { type Browser, expect, type Page } from "@playwright/test"
import type { TestServer } from "../../../apps/backend/tests/support/test-server"
import { test as base } from "./contractor"

const PREVIEW_FOLDER = path.join(import.meta.dirname, "../../../dev/dist")

export const test = base.extend<{ newPhone: () => Promise<Page> }>({
  async newPhone({ browser, server }, provide) {
    const phones: Page[] = []
    await provide(async () => {
      const phone = await install(browser, server)
      phones.push(phone)
      return phone
    })
    for (const phone of phones) await phone.context().close()
  },
})

/** The phone app's browser preview, newly installed, on the server's own origin. */
async function install(browser: Browser, server: TestServer): Promise<Page> {
  const context = await browser.newContext({
    permissions: ["camera", "clipboard-read", "clipboard-write"],
  })
  await context.route(
    ({ pathname }) => !pathname.startsWith("/api/"),
    (route) => {
      const file = decodeURIComponent(new URL(route.request().url()).pathname.slice(1))
      return route.fulfill({ path: path.join(PREVIEW_FOLDER, file || "index.html") })
    },
  )
  const page = await context.newPage()
  await page.goto(server.url)
  return page
}

/** Screens further down the stack are still in the page, but have no role there. */
export function control(page: Page, name: string | RegExp) {
  return page.getByRole("button", { name, exact: true })
}

export function field(page: Page, name: string) {
  return page.getByRole("textbox", { name, exact: true })
}

export async function signInByCode(page: Page, server: TestServer, email: string) {
  await control(page, "Open menu").click()
  await control(page, "Sign in").click()
  await field(page, "E-mail address").fill(email)
  const earlierMails = server.inbox.mailsTo(email).length
  await control(page, "Send code").click()
  await expect.poll(() => server.inbox.mailsTo(email).length).toBeGreaterThan(earlierMails)
  await field(page, "Code").fill(server.inbox.codeFor(email))
  await control(page, "Synced").waitFor()
}
