import { expect, test } from "vitest"
import { inWorkOrder, workSections } from "../src"

test("a contractor's list runs by status, then location, then number", () => {
  const items = [
    { number: 1, status: "accepted", location: "Flat 1" },
    { number: 2, status: "returned", location: "Flat 1" },
    { number: 3, status: "sent", location: "Flat 10" },
    { number: 5, status: "sent", location: "Flat 2" },
    { number: 4, status: "sent", location: "flat 2" },
  ]
  expect(inWorkOrder(items).map((item) => item.number)).toEqual([4, 5, 3, 2, 1])
})

test("a status without items has no section", () => {
  const items = [{ number: 1, status: "returned", location: "Flat 1" }]
  expect(workSections(items).map((section) => section.status)).toEqual(["returned"])
})
