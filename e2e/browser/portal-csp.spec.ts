import { portalPath } from "@fixvouch/api"
import { expect } from "@playwright/test"
import { watchFaults } from "./support/portal"
import { test } from "./support/test"

test("the portal's policy blocks an inline style, and these tests notice it", async ({ page }) => {
  const faults = await watchFaults(page)
  await page.goto(portalPath())
  await page.evaluate(`document.head.insertAdjacentHTML("beforeend", "<style>p {}</style>")`)
  await expect.poll(() => faults).toEqual(["CSP: style-src-elem blocked inline"])
})
