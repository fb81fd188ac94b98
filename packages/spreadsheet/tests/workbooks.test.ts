import { describe, expect, test } from "vitest"
import { readSpreadsheet } from "../src"
import { withXml, workbook } from "./files"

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

  test("asks about a second list that has only defects and rooms", async () => {
    const Garden = [
      ["Snag", "Area"],
      ["Oil", "Deck"],
    ]
    const { questions } = await readSpreadsheet(await workbook({ House: list("Fix"), Garden }))
    expect(questions).toMatchObject([{ about: "sheet" }])
  })

  test("can have a chart for a sheet", async () => {
    const bytes = withXml(
      await twoPlots(),
      "_rels/workbook.xml.rels",
      '/worksheet"',
      '/chartsheet"',
    )
    expect((await readSpreadsheet(bytes)).items).toMatchObject([{ description: "Seal" }])
  })

  test("reports a formula that ends in an error", async () => {
    const failed = '<c r="C2" t="e"><f>VLOOKUP(B2,Trades,2)</f><v>#N/A</v></c>'
    const sound = await workbook({ List: list("Fix") })
    const bytes = withXml(sound, "worksheets/sheet1.xml", /<c r="C2".*?<\/c>/, failed)

    expect(await readSpreadsheet(bytes)).toMatchObject({
      items: [{ contractor: null }],
      problems: [{ message: "Column C shows the error #N/A, so it counts as blank." }],
    })
  })

  test("gives Windows line ends as plain ones", async () => {
    const sound = await workbook({ List: list("Fix") })
    const bytes = withXml(sound, "sharedStrings.xml", "Fix", "Fill_x000D_\nSand")
    expect((await readSpreadsheet(bytes)).items[0].description).toBe("Fill\nSand")
  })
})
