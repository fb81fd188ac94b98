import { describe, expect, test } from "vitest"
import { readCsv } from "./files"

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

  test("in unknown words leads to a question", async () => {
    const reading = await readCsv(["Usterki", "Opis;Miejsce", "Rysa;Hol"])
    expect(reading).toMatchObject({
      headerRow: 2,
      columns: [{ heading: "Opis" }, { heading: "Miejsce" }],
      questions: [{ about: "fields", message: "Choose the column that holds the description." }],
    })
  })

  test("is asked about where the fullest row is the last", async () => {
    const { questions } = await readCsv(["Fix,Hall", "Seal,Bath,Tiler"])
    expect(questions).toMatchObject([{ about: "fields" }])
  })

  test("can be absent, so that the first row is an item", async () => {
    const choices = { headerRow: 0, fields: { A: "description", B: "location" } }
    const { items } = await readCsv(["Fix,Hall", "Seal,Bath"], choices)
    expect(items.map((item) => item.location)).toEqual(["Hall", "Bath"])
  })
})
