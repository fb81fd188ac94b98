import { describe, expect, test } from "vitest"
import { readSpreadsheet } from "../src"
import { readCsv, workbook } from "./files"

describe("the header", () => {
  test("is not a title block that names several fields", async () => {
    const { headerRow } = await readCsv([
      "Location:,Plot 4,Contractor:,Acme,Status:,Draft",
      "Snag,Room,,,,",
      "Fix,Hall,,,,",
    ])
    expect(headerRow).toBe(2)
  })

  test("decides the separator, however many commas the text has", async () => {
    const { items } = await readCsv(["Walk, 2 May, am", "Snag\tRoom", "Fill, sand, paint\tHall"])
    expect(items).toMatchObject([{ description: "Fill, sand, paint", location: "Hall" }])
  })

  test("is no item where it is repeated further down", async () => {
    const { items } = await readCsv(["Snag,Room", "Fix,Hall", "Snag,Room", "Seal,Bath"])
    expect(items.map((item) => item.row)).toEqual([2, 4])
  })

  test("in unknown words leads to a question", async () => {
    const reading = await readCsv(["Usterki", "Opis;Miejsce", "Rysa;Hol"])
    expect(reading).toMatchObject({
      headerRow: 2,
      columns: [{ heading: "Opis" }, { heading: "Miejsce" }],
      questions: [{ about: "fields", message: "Choose the column that holds the description." }],
    })
  })

  test("can be absent, so that the first row is an item", async () => {
    const choices = { headerRow: 0, fields: { A: "description", B: "location" } }
    const { items } = await readCsv(["Fix,Hall", "Seal,Bath"], choices)
    expect(items.map((item) => item.location)).toEqual(["Hall", "Bath"])
  })
})

describe("a workbook", () => {
  const list = (snag) => [
    ["Snag", "Room", "Trade"],
    [snag, "Hall", "Joiner"],
  ]
  const twoPlots = () => workbook({ "Plot 1": list("Fix"), "Plot 2": list("Seal") })

  test("with two lists asks which to import", async () => {
    const { questions } = await readSpreadsheet(await twoPlots())
    const message =
      "The sheets “Plot 1” and “Plot 2” each hold a list. Choose the one to import now."
    expect(questions).toEqual([{ about: "sheet", message }])
  })

  test("gives the chosen sheet", async () => {
    const reading = await readSpreadsheet(await twoPlots(), { sheet: 1 })
    expect(reading).toMatchObject({ questions: [], items: [{ description: "Seal" }] })
  })

  test("is not misled by a table that explains the columns", async () => {
    const Help = [
      ["Column", "Description"],
      ["Room", "Where it is"],
    ]
    const reading = await readSpreadsheet(await workbook({ Help, List: list("Fix") }))
    expect(reading).toMatchObject({ sheet: 1, questions: [] })
  })

  test("gives a merged cell to each of its rows, and to no other", async () => {
    const List = [
      ["Room", "Snag"],
      [{ value: "Hall", rowSpan: 2 }, "Fix"],
      [null, "Seal"],
      [null, "Paint"],
    ]
    const { items } = await readSpreadsheet(await workbook({ Help: [["Read me"]], List }))
    expect(items.map((item) => item.location)).toEqual(["Hall", "Hall", "Unspecified"])
  })

  test("gives numbers as Excel shows them", async () => {
    const List = [
      ["No.", "Snag"],
      [1.1 + 0.1, "Fix"],
    ]
    const { items } = await readSpreadsheet(await workbook({ List }))
    expect(items[0].reference).toBe("1.2")
  })
})
