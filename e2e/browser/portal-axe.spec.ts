import { portalPath } from "@fixvouch/api"
import { expect, type Locator } from "@playwright/test"
import { button, test } from "./support/portal"
import { submitWork } from "./support/submitted-work"
import { axeViolations } from "./support/test"

for (const [colorScheme, width] of [
  ["light", 1440],
  ["dark", 768],
] as const) {
  test(`no page has an axe violation in ${colorScheme} at ${width} px`, async ({
    page,
    manager,
  }) => {
    await submitWork(manager, await manager.createProject())
    await page.emulateMedia({ colorScheme })
    await page.setViewportSize({ width, height: 900 })
    await page.goto(portalPath())
    const nav = (name: string) => page.getByRole("navigation").getByRole("link", { name })

    const tour: [opener: Locator, shows: Locator][] = [
      [nav("Projects"), page.getByText("2 to review")],
      [page.getByRole("main").getByRole("link"), page.getByText("Outstanding by location")],
      [nav("Review"), button(page, "Accept")],
      [nav("Contractors"), button(page, "New contractor")],
      [nav("Report"), button(page, "Download PDF")],
      [nav("Register"), button(page, "Cracked tile")],
      [button(page.getByRole("search"), "Status"), page.getByRole("menu")],
      [button(page, "New item"), button(page, "Add item")],
      [button(page, "Cancel"), button(page, "Cracked tile")],
      [button(page, "Cracked tile"), page.getByText("History")],
      [nav("Links"), page.getByText("2 of 2 done")],
      [button(page, "Send link"), button(page, "Create link")],
    ]
    for (const [opener, shows] of tour) {
      await opener.click()
      await shows.waitFor()
      expect(await axeViolations(page), page.url()).toEqual([])
    }
  })
}
