// Lists that are laid out for people to read.
import { describe, expect, test } from "vitest"
import { readSpreadsheet } from "../src"
import { readCsv, workbook } from "./files"

test("a header of two rows names the columns of both", async () => {
  const lines = ["Snag,Location,,Date,", ",Level,Room,Raised,Due", "Fix,2,Hall,,2027-03-04"]
  expect(await readCsv(lines)).toMatchObject({
    items: [{ location: "Level 2 > Hall", dueDate: "2027-03-04" }],
    problems: [],
  })
})

describe("of several tables on one sheet", () => {
  test("the first is read, though a later one has more columns", async () => {
    const { items } = await readCsv([
      "Snag,Room,",
      "Fix,Hall,",
      "Snag,Room,Trade",
      "Seal,Bath,Tiler",
    ])
    expect(items).toMatchObject([{ description: "Fix" }, { contractor: "Tiler" }])
  })

  test("a header in capitals is no item", async () => {
    const { items } = await readCsv(["Snag,Room", "Fix,Hall", "SNAG,ROOM", "Seal,Bath"])
    expect(items.map((item) => item.row)).toEqual([2, 4])
  })

  test("one with its columns in another order is left out", async () => {
    const message = "It stands under the header in row 3, whose columns differ."
    expect(await readCsv(["Snag,Room", "Fix,Hall", "Room,Snag", "Bath,Seal"])).toMatchObject({
      items: [{ row: 2 }],
      problems: [{ row: 4, message, leftOut: true }],
    })
  })
})

describe("a row that has a text and no number, in a numbered list,", () => {
  const lines = ["No.,Snag", ",Kitchen", "1,Fix", "2,Seal", ",Bedroom", "3,Paint"]

  test("comes in, and is reported", async () => {
    const { problems } = await readCsv(lines)
    const message = "It has no number and no other value, so it may be a heading."
    expect(problems[0]).toEqual({ row: 2, message, leftOut: false })
  })

  test("is on request the location of the rows below it", async () => {
    const { items } = await readCsv(lines, { repeatLocations: true })
    expect(items.map((item) => item.location)).toEqual(["Kitchen", "Kitchen", "Bedroom"])
  })
})

test("a heading that is merged across the table is left out", async () => {
  const List = [
    ["Snag", "Trade"],
    [{ value: "Ground floor", columnSpan: 2 }, null],
    ["Fix", "Tiler"],
  ]
  expect(await readSpreadsheet(await workbook({ List }))).toMatchObject({
    items: [{ description: "Fix" }],
    problems: [{ row: 2, message: "It is a heading, not an item.", leftOut: true }],
  })
})
