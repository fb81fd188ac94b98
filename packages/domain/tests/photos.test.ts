import { expect, test } from "vitest"
import { photosByItem, shownKey } from "../src"

test.each([
  ["original", "without markup", null],
  ["marked", "with markup", { remoteKey: "marked" }],
  ["original", "until the marked one is uploaded", { remoteKey: null }],
])("the %s file is shown %s", (key, _, markup) => {
  expect(shownKey({ remoteKey: "original", markup })).toBe(key)
})

function photo(id, day, values?) {
  return { id, itemId: "item", kind: "before", createdAt: `2027-03-0${day}`, ...values }
}
const idsOf = (photos) =>
  photosByItem(photos, "before")
    .get("item")
    .map(({ id }) => id)

test("an item's photos go by age, and by id within one moment", () => {
  expect(idsOf([photo("a", 2), photo("c", 1), photo("b", 1)])).toEqual(["b", "c", "a"])
})

test.each([{ deletedAt: "2027-03-02" }, { kind: "completion" }, { itemId: "other" }])(
  "an item's before photos leave out one with %j",
  (values) => {
    expect(idsOf([photo("a", 1), photo("b", 1, values)])).toEqual(["a"])
  },
)
