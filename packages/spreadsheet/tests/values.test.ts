import { describe, expect, test } from "vitest"
import { readDay } from "../src/dates"
import { readColumn, readCsv } from "./files"

describe("a date", () => {
  test.each([
    "2027-03-04",
    "2027/3/4",
    "20270304",
    "2027-03-04T23:30:00-08:00",
    "4.3.27",
    "04/03/2027 5:00 PM",
    "4-Mar-27",
    "March 4, 2027",
    "Thursday, 4th March 2027 at 5pm",
    "46450",
    "46,450",
    "46450.75",
  ])("written as %s is 4 March 2027", (text) => {
    expect(readDay(text, "day-first")).toBe("2027-03-04")
  })

  test.each(["29/02/2027", "4 March", "March 2027", "14", "2027", "4/3/0027", "ASAP"])(
    "is not made out of %s",
    (text) => {
      expect(readDay(text, "day-first")).toBeUndefined()
    },
  )
})

describe("the order of day and month", () => {
  test("is settled for the whole column by one date", async () => {
    const { items } = await readColumn("Due", ["3/4/2027", "3/18/2027"])
    expect(items.map((item) => item.dueDate)).toEqual(["2027-03-04", "2027-03-18"])
  })

  test("is asked where the dates disagree", async () => {
    const { questions } = await readColumn("Due", ["18/3/2027", "3/19/2027"])
    expect(questions).toMatchObject([{ about: "dateOrder" }])
  })

  test("is not asked where it makes no difference", async () => {
    const reading = await readColumn("Due", ["3/3/2027", "4 Mar 2027"])
    expect(reading).toMatchObject({ questions: [], dates: null })
  })

  test("follows the user's answer", async () => {
    const reading = await readColumn("Due", ["3/4/2027"], { dateOrder: "month-first" })
    expect(reading).toMatchObject({ questions: [], items: [{ dueDate: "2027-03-04" }] })
  })
})

describe("a priority", () => {
  test.each([
    ["Urgent", "critical"],
    ["Not urgent", "low"],
    ["Major", "high"],
    ["P1", "high"],
    ["1 - Low", "low"],
    ["Low - no safety risk", "low"],
    ["normal", "medium"],
  ])("of %s is %s", async (word, priority) => {
    expect(await readColumn("Priority", [word])).toMatchObject({
      items: [{ priority }],
      problems: [],
    })
  })

  test.each([
    ["A", "low"],
    ["H", "critical"],
  ])("of C in a column with %s is %s", async (letter, priority) => {
    expect((await readColumn("Priority", ["C", letter])).items[0]).toMatchObject({ priority })
  })

  test("is shown beside the file's word for it", async () => {
    const { columns } = await readColumn("Priority", ["1", "Low"])
    expect(columns[1].examples).toEqual(["1 → High", "Low"])
  })
})

describe("a status", () => {
  test.each([
    ["Status", "Completed", "accepted"],
    ["Status", "Closed - not a defect", "accepted"],
    ["Status", "Accepted set by Pat Ready on 3/1/2027", "accepted"],
    ["Status", "Work complete 3/18/27", "accepted"],
    ["Status", "Fixed and verified by AB", "accepted"],
    ["Status", "Re-opened", "open"],
    ["Status", "Work Not Accepted", "open"],
    ["Status", "ready_to_close", "open"],
    ["Status", "Incomplete", "open"],
    ["Done?", "✓", "accepted"],
    ["Sign-off (Y/N)", "Y", "accepted"],
    ["Done?", "No", "open"],
    ["% complete", "100%", "accepted"],
    ["% complete", "0.5", "open"],
    ["Date closed", "3/18/2027", "accepted"],
  ])("under %s of %s is %s", async (heading, word, status) => {
    expect(await readColumn(heading, [word])).toMatchObject({ items: [{ status }], problems: [] })
  })

  test.each([
    "Needs fixed",
    "Will be done Friday",
    "Done by Friday",
    "50% complete",
    "Complete 50%",
    "Isn't fixed",
    "Closed?",
    "Closed - reopened",
    "Complete - rejected",
    "Approved for repair",
    "Completed set by Bo on 3/2/2027\nRejected set by Ana on 3/3/2027",
  ])("of %j does not close the item", async (word) => {
    expect((await readColumn("Status", [word])).items).toMatchObject([{ status: "open" }])
  })

  test("that is blank follows the date closed", async () => {
    const { items } = await readCsv(["Snag,Status,Date closed", "Fix,Open,", "Seal,,3/18/2027"])
    expect(items.map((item) => item.status)).toEqual(["open", "accepted"])
  })
})

describe("a row comes in, and is reported,", () => {
  test.each([
    ["Due", "“soon” is not a date, so the item has no due date."],
    ["Priority", "“soon” is not a known priority, so the item comes in as Medium."],
    ["Status", "“soon” is not a known status, so the item comes in as Open."],
  ])("when its %s cannot be read", async (heading, message) => {
    expect(await readColumn(heading, ["soon"])).toMatchObject({
      items: [{ dueDate: null, priority: "medium", status: "open" }],
      problems: [{ row: 2, message, leftOut: false }],
    })
  })
})

describe("a row is left out, and reported:", () => {
  test.each([
    ["It has no description.", "1,,Hall"],
    ["It has no description.", "First floor,,"],
    ["It has no description.", "1,None,Hall"],
    ["It is a total, not an item.", "Total,12,"],
    ["Description can have at most 2000 characters.", `1,${"x".repeat(2001)},Hall`],
    [
      "It has more cells than the header, so its values may be in the wrong columns.",
      "1,Fill, then sand,Hall",
    ],
  ])("%s", async (message, row) => {
    expect(await readCsv(["No.,Description,Room", "", row, "2,Fix,Hall"])).toMatchObject({
      items: [{ row: 4 }],
      problems: [{ row: 3, message, leftOut: true }],
    })
  })
})
