import { expect, test } from "vitest"
import { workloadByLocation } from "../src/lib/workload"
import { item } from "./items"

const TODAY = "2027-03-10"

function titlesFor(...locations) {
  const items = locations.map((location, index) => item(index, { location }))
  return workloadByLocation(items, TODAY).map(({ title }) => title)
}

test("a place counts the outstanding and overdue work inside it", () => {
  const items = [
    item(1, { location: "Level 2, Hall", dueDate: "2027-03-09" }),
    item(2, { location: "level 2 > Kitchen", dueDate: TODAY }),
    item(3, { location: "Level 2", status: "accepted" }),
    item(4, { location: "Level 2", deletedAt: "2027-03-01T00:00:00.000Z" }),
    item(5, { location: "Level 20" }),
  ]
  expect(workloadByLocation(items, TODAY)).toEqual([
    { title: "Level 2", filter: { place: "Level 2" }, outstanding: 2, overdue: 1 },
    { title: "Level 20", filter: { place: "Level 20" }, outstanding: 1, overdue: 0 },
  ])
})

test("the place with the most work comes first", () => {
  expect(titlesFor("Attic", "Roof, North", "Roof, South")).toEqual(["Roof", "Attic"])
})

test("work that is all in one building is shown by floor", () => {
  expect(titlesFor("Block A, Level 1", "Block A, Level 2, Hall")).toEqual([
    "Block A > Level 1",
    "Block A > Level 2",
  ])
})
