import { afterEach, expect, test, vi } from "vitest"
import { dayOf, formatDay, formatInstant } from "../src"

const INSTANT = "2027-03-03T02:05:00.000Z"

afterEach(() => vi.unstubAllEnvs())

test.each(["America/Los_Angeles", "Pacific/Auckland"])("a due date keeps its day in %s", (zone) => {
  vi.stubEnv("TZ", zone)
  expect(formatDay("2027-03-03")).toBe("3 Mar 2027")
})

test("a moment falls on the user's own day", () => {
  vi.stubEnv("TZ", "America/Los_Angeles")
  expect(dayOf(new Date(INSTANT))).toBe("2027-03-02")
})

test("an instant is shown in the user's own time", () => {
  vi.stubEnv("TZ", "Pacific/Auckland")
  expect(formatInstant(INSTANT)).toBe("3 Mar 2027, 15:05")
})
