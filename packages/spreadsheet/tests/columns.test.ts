import { describe, expect, test } from "vitest"
import { meaningOf } from "../src/headings"
import { itemOf, readCsv } from "./files"

test.each([
  ["Punch Item #*", "reference"],
  ["S/N", "reference"],
  ["Item Name*", "description"],
  ["Description of work", "description"],
  ["Room No.", "location"],
  ["Location details", "location"],
  ["assigned_to", "contractor"],
  ["Sub-contractor", "contractor"],
  ["SEVERITY", "priority"],
  ["dueDate", "dueDate"],
  ["Target date (dd/mm/yyyy)", "dueDate"],
  ["Rectify by", "dueDate"],
  ["Done?", "status"],
  ["Architect's comments", "notes"],
  ["Date raised", undefined],
  ["Punch Item Manager", undefined],
  ["Closed By", undefined],
])("the heading %s means %s", (heading, field) => {
  expect(meaningOf(heading)?.field).toBe(field)
})

describe("the description", () => {
  test("is the title, and a longer text beside it becomes the notes", async () => {
    const item = await itemOf("Description,Title", "Plane 3 mm off,Door drags")
    expect(item).toMatchObject({ description: "Door drags", notes: "Plane 3 mm off" })
  })

  test("is the longer text in a row without a title", async () => {
    const { items } = await readCsv(["Title,Description", "Fix,", ",Plane the door"])
    expect(items[1]).toMatchObject({ description: "Plane the door", notes: null })
  })

  test("is not an Item column that holds numbers", async () => {
    const item = await itemOf("Item,Action required", "1.04,Fix")
    expect(item).toMatchObject({ reference: "1.04", description: "Fix" })
  })
})

describe("the location", () => {
  test.each([
    ["runs from the outermost place", "Room,Building", "Hall,East", "East > Hall"],
    ["follows the tiers' numbers", "Tier 2,Tier 1", "Hall,East", "East > Hall"],
    ["names bare numbers", "Level,Room No.", "2,14", "Level 2 > Room 14"],
    ["names an apartment", "Apartment,Room", "4,Hall", "Apartment 4 > Hall"],
    ["names a place once", "Location Path,Location", "East>Hall,Hall", "East > Hall"],
    ["is not Bluebeam's measured area", "Page Label,Space,Area", "A101,Hall,12 sf", "Hall"],
    ["is the drawing where nothing else says", "Page Label,Author", "A101,Ana", "A101"],
    ["is not a unit of measure", "Room,Qty,Unit", "Hall,4,m²", "Hall"],
    ["is Unspecified for a dash", "Room", "-", "Unspecified"],
  ])("%s", async (_, headings, cells, location) => {
    expect(await itemOf(`Subject,${headings}`, `Fix,${cells}`)).toMatchObject({ location })
  })

  test("is repeated from above on request, but a room never into another level", async () => {
    const lines = ["Level,Room,Snag", "Ground,Hall,A", ",,B", ",Bath,C", "Roof,,D"]
    const { items } = await readCsv(lines, { repeatLocations: true })
    const locations = ["Ground > Hall", "Ground > Hall", "Ground > Bath", "Roof"]
    expect(items.map((item) => item.location)).toEqual(locations)
  })
})

describe("the contractor", () => {
  test.each([
    ["is the company before the person and the trade", "Tiling,Sam,Acme", "Acme"],
    ["is the trade where the better columns are empty", "Tiling,,", "Tiling"],
    ["is nobody where it is still to be decided", ",,TBC", null],
  ])("%s", async (_, cells, contractor) => {
    const item = await itemOf("Title,Trade,Assignee Name,Assignee Company", `Fix,${cells}`)
    expect(item.contractor).toBe(contractor)
  })
})

test("several notes keep their headings", async () => {
  const item = await itemOf("Snag,Comments,Client remarks", "Fix,Again,Before Friday")
  expect(item.notes).toBe("Comments: Again\nClient remarks: Before Friday")
})

test("a column that is left out is still shown, with examples", async () => {
  const { columns } = await readCsv(["Snag,Cost", "Fix,120"])
  expect(columns[1]).toEqual({ letter: "B", heading: "Cost", field: null, examples: ["120"] })
})

test("a correction changes only the columns that it names", async () => {
  const fields = { B: null, C: "notes" }
  const { items } = await readCsv(["Snag,Room,Cost", "Fix,Hall,120"], { fields })
  expect(items).toMatchObject([{ description: "Fix", location: "Unspecified", notes: "120" }])
})

test("a column that the user assigns takes the place of the importer's choice", async () => {
  const fields = { C: "contractor" }
  const { items } = await readCsv(["Snag,Company,Trade", "Fix,Keel,Tiler"], { fields })
  expect(items[0].contractor).toBe("Tiler")
})
