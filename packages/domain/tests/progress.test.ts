import { expect, test } from "vitest"
import { countByStatus, isOverdue, progressOf } from "../src"
import { CREATED, sampleItem } from "./sample-item"

const open = sampleItem()
const accepted = sampleItem({ status: "accepted" })
const progress = (items) => progressOf(countByStatus(items))

test("progress is the accepted share of the items that are not deleted", () => {
  const items = [accepted, open, sampleItem({ deletedAt: CREATED })]
  expect(progress(items)).toEqual({ total: 2, outstanding: 1, percent: 50 })
})

test("an empty project is at 0%", () => {
  expect(progress([]).percent).toBe(0)
})

test("one outstanding item in a thousand keeps a project at 99%", () => {
  expect(progress([open, ...Array(999).fill(accepted)]).percent).toBe(99)
})

test.each([
  ["open", "2027-03-01", true],
  ["awaiting_review", "2027-03-01", true],
  ["accepted", "2027-03-01", false],
  ["open", "2027-03-02", false],
  ["open", null, false],
])("on 2 March, whether an %s item due %s is overdue is %s", (status, dueDate, overdue) => {
  expect(isOverdue({ status, dueDate }, "2027-03-02")).toBe(overdue)
})
