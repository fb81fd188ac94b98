import { describe, expect, test } from "vitest"
import { advance, allows, editItem, nextStatus, STATUSES } from "../src"
import { CREATED, sampleItem } from "./sample-item"

const returned = sampleItem({ status: "returned", returnReason: "Still cracked" })

test.each([
  ["send", ["open", "sent", "returned"], "sent"],
  ["submit", ["sent", "returned"], "awaiting_review"],
  ["accept", ["awaiting_review"], "accepted"],
  ["return", ["awaiting_review"], "returned"],
  ["withdraw", ["sent"], "open"],
  ["edit", ["returned"], "open"],
  ["close", ["open", "sent", "returned"], "accepted"],
  ["reopen", ["accepted"], "open"],
])("%s leads from %j, and no other status, to %s", (transition, from, to) => {
  expect(STATUSES.map((status) => nextStatus(status, transition))).toEqual(
    STATUSES.map((status) => (from.includes(status) ? to : undefined)),
  )
})

test("a step that the table lacks leaves the item as it is", () => {
  expect(advance(returned, "accept")).toBe(returned)
})

test("a deleted item allows no step", () => {
  expect(allows(sampleItem({ deletedAt: CREATED }), "send")).toBe(false)
})

test.each([
  ["send", "Still cracked"],
  ["edit", "Still cracked"],
  ["submit", null],
  ["close", null],
])("after %s, the reason for a return is %s", (transition, reason) => {
  expect(advance(returned, transition).returnReason).toBe(reason)
})

describe("an edit", () => {
  test.each([
    ["opens a returned item", "returned", { notes: "Use grey" }, "open"],
    ["that changes nothing leaves it returned", "returned", { location: "Hall" }, "returned"],
    ["that deletes it leaves it returned", "returned", { deletedAt: CREATED }, "returned"],
    ["leaves a sent item sent", "sent", { notes: "Use grey" }, "sent"],
    ["of the contractor takes an item off its link", "sent", { contractorId: "other" }, "open"],
    ["can close an item on site", "open", { closed: true }, "accepted"],
    ["can reopen an accepted item", "accepted", { closed: false }, "open"],
    [
      "cannot close work that awaits review",
      "awaiting_review",
      { closed: true },
      "awaiting_review",
    ],
  ])("%s", (_, status, values, next) => {
    expect(editItem(sampleItem({ status }), values).status).toBe(next)
  })

  test("from before the return changes the text, but not the status", () => {
    const edited = editItem(returned, { notes: "Use grey" }, true)
    expect(edited).toMatchObject({ notes: "Use grey", status: "returned" })
  })
})
