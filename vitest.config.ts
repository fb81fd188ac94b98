import { defineConfig } from "vitest/config"

export default defineConfig({
  test: {
    projects: [
      {
        test: { name: "packages", include: ["packages/*/tests/**/*.test.ts"], testTimeout: 60_000 },
      },
      "{apps/*,dev,e2e}/vitest.config.{ts,mts}",
    ],
  },
})
