import { defineProject } from "vitest/config"

export default defineProject({ test: { name: "portal", include: ["tests/**/*.test.ts"] } })
