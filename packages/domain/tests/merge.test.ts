import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { logServerEdit, mergeEdits, mergeItemEdits, serverTime } from "../src"
import { CREATED, sampleItem } from "./sample-item"

const hour = (count) => Date.parse(CREATED) + count * 3_600_000
const NOW = hour(100)
const STORED = { record: sampleItem(), log: [] }

/** An edit by a device, so many hours after the item was made. */
function edit(deviceId, hours, values, seen = 0) {
  return { id: `${deviceId}-${hours}`, deviceId, at: hour(hours), seen, values }
}

/** Each edit arrives in a push of its own. The first makes version 1. */
function afterPushes(edits, stored = STORED, merge = mergeEdits) {
  return edits.reduce(
    (merged, { deviceId, ...next }, index) =>
      merge(merged, [next], { deviceId, version: index + 1, now: NOW, sentAt: NOW }),
    stored,
  )
}

const recordAfter = (...edits) => afterPushes(edits).record

describe("of two edits to a field", () => {
  const first = edit("a", 2, { notes: "first" })

  test.each([
    ["a later one wins", edit("b", 3, { notes: "second" }), "second"],
    ["an earlier one loses, though it arrives last", edit("b", 1, { notes: "second" }), "first"],
    ["a tie keeps what is stored", edit("b", 2, { notes: "second" }), "first"],
    ["one made after seeing the other wins", edit("b", 1, { notes: "second" }, 1), "second"],
    ["a device's next wins after its clock went back", edit("a", 1, { notes: "second" }), "second"],
  ])("%s", (_, second, notes) => {
    expect(recordAfter(first, second).notes).toBe(notes)
  })

  test("one that won by having seen the other also beats what the other beat", () => {
    const edits = [first, edit("b", 0, { notes: "seen" }, 1), edit("c", 1, { notes: "stale" })]
    expect(recordAfter(...edits).notes).toBe("seen")
  })
})

test("an edit that loses one field keeps its others", () => {
  const edits = [edit("a", 2, { notes: "A" }), edit("b", 1, { notes: "B", priority: "high" })]
  expect(recordAfter(...edits)).toMatchObject({ notes: "A", priority: "high" })
})

test("updatedAt is the time of the latest edit, not of the last to arrive", () => {
  const edits = [edit("a", 2, { notes: "A" }), edit("b", 1, { priority: "high" })]
  expect(recordAfter(...edits).updatedAt).toBe("2027-03-01T11:00:00.000Z")
})

describe("a deletion", () => {
  const deletion = edit("a", 1, { deletedAt: "2099-01-01T00:00:00.000Z" })

  test("is dated by the server", () => {
    expect(recordAfter(deletion).deletedAt).toBe("2027-03-01T10:00:00.000Z")
  })

  test("is not undone by a later edit", () => {
    expect(recordAfter(deletion, edit("b", 2, { notes: "B" })).deletedAt).not.toBeNull()
  })

  test("is undone by restoring", () => {
    expect(recordAfter(deletion, edit("b", 2, { deletedAt: null })).deletedAt).toBeNull()
  })
})

test.each([
  ["a day fast", hour(123), hour(124), hour(99)],
  ["a day slow", hour(75), hour(76), hour(99)],
  ["set back since the edit", hour(500), hour(100), hour(100)],
])("an edit's time is corrected for a clock that is %s", (_, at, sentAt, corrected) => {
  expect(serverTime(at, { sentAt, now: NOW })).toBe(corrected)
})

describe("after work is returned", () => {
  const returned = {
    record: sampleItem({ status: "returned" }),
    log: logServerEdit([], "closed", { version: 1, now: hour(5) }),
  }

  test.each([
    ["an older offline edit leaves it returned", 4, { notes: "A" }, "returned"],
    ["an older offline close leaves it returned", 4, { closed: true }, "returned"],
    ["a newer edit opens it", 6, { notes: "A" }, "open"],
  ])("%s", (_, hours, values, status) => {
    const { record } = afterPushes([edit("a", hours, values)], returned, mergeItemEdits)
    expect(record.status).toBe(status)
  })
})

describe("after a thousand edits to one field", () => {
  const many = Array.from({ length: 1000 }, (_, index) => edit("a", index / 100, { notes: "A" }))
  const merged = afterPushes([edit("b", 50, { priority: "high" }), ...many])

  test("the log has stopped growing", () => {
    expect(merged.log).toHaveLength(501)
  })

  test("another field still knows when it was set", () => {
    expect(afterPushes([edit("c", 49, { priority: "low" })], merged).record.priority).toBe("high")
  })
})

describe("for any offline edits by different devices, in any order", () => {
  const fields = { description: fc.string(), location: fc.string(), notes: fc.string() }
  const anyEdits = fc
    .uniqueArray(fc.tuple(fc.nat(100), fc.record(fields, { requiredKeys: [] })), {
      selector: ([hours]) => hours,
    })
    .map((made) => made.map(([hours, values], index) => edit(`device-${index}`, hours, values)))
  const check = (claim) => fc.assert(fc.property(anyEdits, claim), { seed: 1 })

  test("each field ends with its latest value", () => {
    check((edits) => {
      const inTime = edits.toSorted((a, b) => a.at - b.at).map(({ values }) => values)
      expect(recordAfter(...edits)).toMatchObject(Object.assign({}, ...inTime))
    })
  })

  test("sending them all again changes nothing", () => {
    check((edits) => {
      expect(afterPushes([...edits, ...edits.toReversed()])).toEqual(afterPushes(edits))
    })
  })
})
