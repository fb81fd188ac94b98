import { defineConfig } from "@playwright/test"
import { chromiumOptions } from "./browser/support/chromium"

export default defineConfig({
  testDir: "browser",
  workers: 2,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  forbidOnly: true,
  reporter: "list",
  use: { launchOptions: chromiumOptions },
})
