import { expect, test } from "vitest"
import { sortItems } from "../src/lib/register-rows"
import { readView, writeView } from "../src/lib/register-view"
import { item } from "./items"

const numbersOf = (items) => items.map(({ number }) => number)

test("a view comes back whole from its address", () => {
  const view = {
    filter: {
      search: "tile & grout #3",
      statuses: ["open", "returned"],
      priorities: ["high"],
      contractorIds: ["c1", null],
      place: "Level 2 > Flat 3",
      overdue: true,
      deleted: true,
    },
    sort: "dueDate",
    descending: true,
    grouping: "location",
    itemId: "i1",
  }
  expect(readView(new URLSearchParams(writeView(view).toString()))).toEqual(view)
})

test("unknown values in an address are left out", () => {
  const view = readView(new URLSearchParams("status=lost&status=sent&sort=colour&group=x"))
  expect(writeView(view).toString()).toBe("status=sent")
})

test("item 9 sorts before item 10", () => {
  expect(numbersOf(sortItems([item(10), item(9)], "number", false, []))).toEqual([9, 10])
})

test("priorities sort by urgency", () => {
  const items = [item(1, { priority: "low" }), item(2, { priority: "critical" }), item(3)]
  expect(numbersOf(sortItems(items, "priority", true, []))).toEqual([2, 3, 1])
})

test.each([
  [false, [2, 3, 1]],
  [true, [3, 2, 1]],
])("an item without a due date comes last (descending: %s)", (descending, numbers) => {
  const items = [item(1), item(2, { dueDate: "2027-02-01" }), item(3, { dueDate: "2027-10-01" })]
  expect(numbersOf(sortItems(items, "dueDate", descending, []))).toEqual(numbers)
})
