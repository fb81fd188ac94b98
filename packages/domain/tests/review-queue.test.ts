import { expect, test } from "vitest"
import { reviewQueue } from "../src"
import { CREATED, sampleItem } from "./sample-item"

const items = [
  sampleItem({ id: "a" }),
  sampleItem({ id: "b" }),
  sampleItem({ id: "deleted", deletedAt: CREATED }),
]

function submission(itemId, day, decision = "pending") {
  return { itemId, decision, submittedAt: `2027-03-0${day}T09:00:00.000Z` }
}
const queueOf = (...submissions) => reviewQueue(items, submissions).map(({ item }) => item.id)

test("the work that has waited longest comes first", () => {
  expect(queueOf(submission("a", 3), submission("b", 2))).toEqual(["b", "a"])
})

test("work that has been decided does not wait", () => {
  expect(queueOf(submission("a", 2, "accepted"), submission("b", 2, "returned"))).toEqual([])
})

test("work on a deleted item does not wait", () => {
  expect(queueOf(submission("deleted", 2))).toEqual([])
})
