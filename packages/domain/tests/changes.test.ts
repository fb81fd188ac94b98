import { describe, expect, test } from "vitest"
import { changeSchema, markupSchema, MAX_MARKS } from "../src"

const ID = "0a1b2c3d-0000-4000-8000-00000000abcd"
const itemChange = (values) => ({
  type: "item",
  id: ID,
  edits: [{ id: "e", at: 1, seen: 0, values }],
})

describe("a change", () => {
  test("holds only the fields that were edited", () => {
    expect(changeSchema.parse(itemChange({ notes: "" })).edits[0].values).toStrictEqual({
      notes: null,
    })
  })

  test("cannot set what the server owns", () => {
    const change = itemChange({ status: "accepted", number: 1, imported: true })
    expect(changeSchema.parse(change).edits[0].values).toStrictEqual({})
  })

  test("has its id in lower case, as PostgreSQL returns it", () => {
    expect(changeSchema.parse({ ...itemChange({}), id: ID.toUpperCase() }).id).toBe(ID)
  })

  test.each([
    ["without an edit", { ...itemChange({}), edits: [] }],
    ["to a submission", { ...itemChange({}), type: "submission" }],
    ["that empties a description", itemChange({ description: "" })],
  ])("%s is refused", (_, change) => {
    expect(changeSchema.safeParse(change).success).toBe(false)
  })
})

const arrow = { tool: "arrow", color: "red", from: [0, 0], to: [1, 1] }

test.each([
  [true, "an arrow from corner to corner", [arrow]],
  [false, "a mark outside the photo", [{ ...arrow, to: [1.1, 1] }]],
  [false, "an empty label", [{ tool: "text", color: "red", at: [0, 0], label: " " }]],
  [false, "too many marks", Array(MAX_MARKS + 1).fill(arrow)],
])("whether markup is valid is %s with %s", (valid, _, marks) => {
  expect(markupSchema.safeParse({ marks, remoteKey: null }).success).toBe(valid)
})
