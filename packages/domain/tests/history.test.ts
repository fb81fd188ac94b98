import { expect, test } from "vitest"
import { historyOf } from "../src"
import { sampleItem } from "./sample-item"

const march = (day) => `2027-03-0${day}T09:00:00.000Z`
const event = (kind, day, actorId = "maya") => ({
  kind,
  at: march(day),
  actorId,
  contractorName: "Acme",
})
const pending = {
  id: "s1",
  contractorName: "Acme",
  note: "Relaid",
  submittedAt: march(3),
  decision: "pending",
}

function history(records) {
  const nothing = { item: sampleItem(), events: [], submissions: [], photos: [] }
  return historyOf({ ...nothing, ...records }, { maya: "Maya" })
}

test("a history tells who did what, oldest first", () => {
  const decision = {
    decision: "returned",
    decidedAt: march(4),
    decidedBy: "maya",
    reason: "Uneven",
  }
  const events = [event("closed", 5), event("sent", 2)]

  expect(history({ events, submissions: [{ ...pending, ...decision }] })).toMatchObject([
    { title: "Created", by: "Maya" },
    { title: "Sent to Acme", by: "Maya" },
    { title: "Submitted", by: "Acme", text: "Relaid" },
    { title: "Returned", by: "Maya", text: "Uneven" },
    { title: "Closed on site", by: "Maya" },
  ])
})

test("an imported item's history starts with its import", () => {
  expect(history({ item: sampleItem({ imported: true }) })).toMatchObject([{ title: "Imported" }])
})

test("a submission shows only its own photos", () => {
  const photos = [{ submissionId: "s1" }, { submissionId: "s2" }, { submissionId: null }]
  expect(history({ submissions: [pending], photos }).at(-1).photos).toEqual([
    { submissionId: "s1" },
  ])
})

test("someone whose account is gone is a former member", () => {
  expect(history({ events: [event("closed", 2, null)] }).at(-1).by).toBe("Former member")
})

test("a link's expiry is nobody's doing", () => {
  expect(history({ events: [event("withdrawn", 2, null)] }).at(-1).by).toBeNull()
})
