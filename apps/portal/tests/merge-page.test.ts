import { expect, test } from "vitest"
import { mergePage } from "../src/data/merge-page"
import { item } from "./items"

function page(version, items) {
  const others = { contractors: [], photos: [], submissions: [], events: [] }
  return {
    cursor: `${version}.tag`,
    more: false,
    records: { project: { id: "p", version }, items, ...others },
  }
}

test("a page replaces the records that changed and keeps the rest", () => {
  const known = page(1, [
    item(1, { version: 1, notes: "old" }),
    item(2, { version: 1, notes: "kept" }),
  ])
  const { records } = mergePage(known, page(2, [item(1, { version: 2, notes: "new" })]))
  expect(records.items.map(({ notes }) => notes)).toEqual(["new", "kept"])
})

test("a pull that answers late does not undo a newer save", () => {
  const known = page(3, [item(1, { version: 3, notes: "saved" })])
  const { records } = mergePage(known, page(2, [item(1, { version: 2, notes: "stale" })]))
  expect(records.items[0].notes).toBe("saved")
})

test("a pull without news gives the very same records", () => {
  const known = page(1, [item(1)])
  expect(mergePage(known, page(1, []))).toBe(known)
})
