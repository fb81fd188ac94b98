import { AxeBuilder } from "@axe-core/playwright"
import { expect, test as base, type Page } from "@playwright/test"
import { startTestServer, type TestServer } from "../../../apps/backend/tests/support/test-server"

/** Each worker has a real server of its own, which serves the built pages. */
export const test = base.extend<object, { server: TestServer }>({
  server: [
    // oxlint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from it
    async ({}, provide) => {
      const server = await startTestServer()
      await provide(server)
      await server.stop()
    },
    { scope: "worker" },
  ],
  baseURL: ({ server }, provide) => provide(server.url),
})

/** What axe finds wrong with the page, a line for each element. */
export async function axeViolations(page: Page): Promise<string[]> {
  // A button that is still fading in has not reached its contrast.
  await expect.poll(() => page.evaluate("document.getAnimations().length")).toBe(0)
  const { violations } = await new AxeBuilder({ page }).analyze()
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`))
}
