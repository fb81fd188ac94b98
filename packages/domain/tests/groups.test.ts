import { expect, test } from "vitest"
import { groupBy, groupByContractor, groupByLocation } from "../src"

const sizesOf = (groups) => groups.map(({ title, items }) => `${title}: ${items.length}`)

test("values keep their order within a group", () => {
  expect([...groupBy([3, 2, 1], (value) => value % 2).values()]).toEqual([[3, 1], [2]])
})

test("spellings of one location share a group, in natural order", () => {
  const items = ["Flat 10", "Flat 2, Hall", "flat 2 > hall"].map((location) => ({ location }))
  expect(sizesOf(groupByLocation(items))).toEqual(["Flat 2, Hall: 2", "Flat 10: 1"])
})

test("contractors' groups go by name, with the unassigned items last", () => {
  const items = [null, "z", "a", "z"].map((contractorId) => ({ contractorId }))
  const contractors = [
    { id: "z", name: "Zenith" },
    { id: "a", name: "Acme" },
  ]
  expect(sizesOf(groupByContractor(items, contractors))).toEqual([
    "Acme: 1",
    "Zenith: 2",
    "Unassigned: 1",
  ])
})
