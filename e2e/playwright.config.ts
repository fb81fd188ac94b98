import { defineConfig } from "@playwright/test"
import { chromiumOptions } from "./browser/support/chromium"

export default defineConfig({
  projects: [
    { name: "browser", testDir: "browser" },
    // `npm run dev` builds the pages anew, so it waits until no other test is using them.
    { name: "dev", testDir: "dev", dependencies: ["browser"] },
  ],
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: "list",
  use: { launchOptions: chromiumOptions },
})
