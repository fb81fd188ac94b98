import { expect, test } from "vitest"
import { alreadyDecided, earlierReturns, hearsOfReturns, isEditedSince } from "../src"

const snapshot = { description: "Cracked tile", location: "Bathroom", notes: null, photos: [] }

const round = (day, decision, itemId = "tile") => ({
  id: `${itemId} ${day}`,
  itemId,
  decision,
  submittedAt: `2027-03-0${day}T12:00:00.000Z`,
})

test.each(["description", "location", "notes"])("a new %s is an edit since submission", (field) => {
  expect(isEditedSince({ snapshot }, { ...snapshot, [field]: "Changed" })).toBe(true)
})

test("a new priority changes nothing that Review shows", () => {
  expect(isEditedSince({ snapshot }, { ...snapshot, priority: "high" })).toBe(false)
})

test("earlier returns are the same item's, latest first", () => {
  const current = round(3, "returned")
  const all = [round(1, "returned"), round(2, "returned"), round(2, "returned", "door"), current]
  expect(earlierReturns(current, all).map(({ id }) => id)).toEqual(["tile 2", "tile 1"])
})

test("whoever decides second is told who decided what, and why", () => {
  expect(alreadyDecided("Ann", { decision: "returned", reason: "Not finished" })).toBe(
    "Ann already returned this work: “Not finished”",
  )
})

test.each([
  ["active", "novak@example.com", true],
  ["active", null, false],
  ["expired", "novak@example.com", false],
])("on a link that is %s, with the address %s, he hears of returns: %s", (state, email, hears) => {
  const contractors = [{ id: "novak", contactEmail: email, deletedAt: null }]
  expect(hearsOfReturns({ contractorId: "novak", state }, contractors)).toBe(hears)
})
