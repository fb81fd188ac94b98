import { expect, test } from "vitest"
import { limitLabel, PLAN_LIMITS, roomLeft } from "../src"

test("the free plan names its four limits", () => {
  expect(PLAN_LIMITS.map(limitLabel)).toEqual([
    "Free plan: 3 projects",
    "Free plan: 50 items per project",
    "Free plan: 4 photos per item",
    "Free plan: 3 active links",
  ])
})

test.each([
  [49, 1],
  [50, 0],
  [80, 0],
])("a free project with %i items has room for %i", (used, room) => {
  expect(roomLeft("items", used, false)).toBe(room)
})

test("a subscriber always has room", () => {
  expect(roomLeft("items", 20_000, true)).toBe(Infinity)
})
