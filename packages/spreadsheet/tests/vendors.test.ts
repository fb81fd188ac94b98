// Lists in the columns and words of other tools.
import { describe, expect, test } from "vitest"
import { itemOf, readCsv } from "./files"

describe("Procore", () => {
  test("names a company once for each of its assignees", async () => {
    const item = await itemOf("Title,Assignee Company", 'Fix,"Doors, Inc., Doors, Inc."')
    expect(item.contractor).toBe("Doors, Inc.")
  })

  test("has an item open until it is closed, though its assignee has resolved it", async () => {
    const item = await itemOf("Title,Date Resolved,Status", "Fix,03/15/27,Ready to Close")
    expect(item.status).toBe("open")
  })
})

describe("Fieldwire", () => {
  test("has an open task's priority for its status", async () => {
    const item = await itemOf("Title,Status", "Fix,Priority 1")
    expect(item).toMatchObject({ priority: "high", status: "open" })
  })

  test("has a completed task open until it is verified", async () => {
    const lines = ["Title,Status,Verified", "Fix,Completed,", "Seal,Completed,2027-03-04"]
    const { items } = await readCsv(lines)
    expect(items.map((item) => item.status)).toEqual(["open", "accepted"])
  })

  test("names the innermost tier again as the location", async () => {
    const item = await itemOf("Title,Location,Tier 1,Tier 2", "Fix,Hall,East,Hall")
    expect(item.location).toBe("East > Hall")
  })

  test("lists deleted tasks, which are left out", async () => {
    expect(await readCsv(["Title,Deleted", "Fix,2027-03-04 08:21:52 AM", "Seal,"])).toMatchObject({
      items: [{ description: "Seal" }],
      problems: [{ row: 2, message: "It is marked as deleted.", leftOut: true }],
    })
  })
})

describe("Bluebeam", () => {
  const HEADER = "Subject,Page Label,Comments"

  test("has the defect in the comment where the subject only names a drawing tool", async () => {
    const item = await itemOf(HEADER, "Cloud+,A101,Patch the wall")
    expect(item).toMatchObject({ description: "Patch the wall", notes: null })
  })

  test("has some subjects filled in among the tools", async () => {
    const rows = ["Cloud,A1,Patch", "Arrow,A1,Paint", "Cracked pane,A1,Replace", "Loose rail,A1,"]
    const { items } = await readCsv([HEADER, ...rows])
    const descriptions = ["Patch", "Paint", "Cracked pane: Replace", "Loose rail"]
    expect(items.map((item) => item.description)).toEqual(descriptions)
  })

  test("has the trade as the subject of a punch key", async () => {
    const item = await itemOf(HEADER, "Electrical,A101,Missing cover plate")
    expect(item).toMatchObject({ description: "Missing cover plate", contractor: "Electrical" })
  })

  test("heads each group with its count, which is left out", async () => {
    expect(await readCsv([HEADER, "Loose rail (1),,", "Loose rail,A1,"])).toMatchObject({
      items: [{ row: 3 }],
      problems: [{ row: 2, message: "It is a total, not an item.", leftOut: true }],
    })
  })

  test("lists replies, which are left out", async () => {
    const lines = [`ID,Parent,${HEADER}`, "QW,,Loose rail,A1,", "ZX,QW,Re: Loose rail,A1,On Friday"]
    expect(await readCsv(lines)).toMatchObject({
      items: [{ row: 2 }],
      problems: [{ row: 3, message: "It is a reply to another markup, or a part of one." }],
    })
  })
})

describe("PlanGrid and Autodesk Build", () => {
  test("write a time after the due date", async () => {
    const item = await itemOf("Title,Due Date", 'Fix,"Mar 4, 2027 @ 12:00 PM"')
    expect(item.dueDate).toBe("2027-03-04")
  })

  test("name the assignee's company in brackets", async () => {
    const item = await itemOf("Title,Assigned to,Assigned to (Company)", "Fix,Ana,Acme")
    expect(item.contractor).toBe("Acme")
  })
})
