import { expect, test } from "vitest"
import { deletionInput } from "../src"

test.each([
  ["DELETE", true],
  [" delete ", true],
  ["DELETE ME", false],
  ["", false],
])("typing %j confirms a deletion: %s", (confirmation, confirms) => {
  expect(deletionInput.safeParse({ confirmation }).success).toBe(confirms)
})
