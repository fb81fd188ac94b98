import { blankItem, cleanText, EXPORT_FORMATS, PRIORITIES } from "@fixvouch/domain"
import fc from "fast-check"
import { strFromU8, unzipSync } from "fflate"
import { readSheet } from "read-excel-file/node"
import { describe, expect, test } from "vitest"
import { readSpreadsheet, writeSpreadsheet } from "../src"

const blank = blankItem({ id: "i", number: 7, reference: null }, "2027-03-01T09:00:00.000Z")

function exportOne(format, { contractor, ...values }) {
  const item = { ...blank, description: "Fix", location: "Hall", contractorId: "c", ...values }
  return writeSpreadsheet(format, [item], contractor ? [{ id: "c", name: contractor }] : [])
}

const accented = { description: "Repaint 5 m²", location: "Hélène's room", contractor: "Łukasz" }

describe("a CSV export", () => {
  test("has a byte-order mark, a header and the users' words", async () => {
    const csv = await exportOne("csv", { ...accented, status: "awaiting_review" })
    expect(csv.toString()).toBe(
      "\uFEFFNo.,Description,Location,Contractor,Priority,Due date,Status,Notes,Reason for return,Reference\r\n" +
        "7,Repaint 5 m²,Hélène's room,Łukasz,Medium,,Awaiting review,,,\r\n",
    )
  })

  test("imports without its byte-order mark too", async () => {
    const csv = await exportOne("csv", accented)
    expect((await readSpreadsheet(csv.subarray(3))).items).toMatchObject([accented])
  })

  test.each(["=1+1", "+5 mm", "-3 mm", "@Sam", "=1\n+1"])("keeps %j text", async (description) => {
    expect((await exportOne("csv", { description })).toString()).toContain(`,"'${description}",`)
  })
})

describe("an XLSX export", () => {
  test("holds a number, text and a real date", async () => {
    const [, row] = await readSheet(await exportOne("xlsx", { dueDate: "2027-03-04" }))
    expect(row.slice(0, 6)).toEqual([7, "Fix", "Hall", null, "Medium", new Date("2027-03-04")])
  })

  test("stores what looks like a formula as text", async () => {
    const parts = unzipSync(await exportOne("xlsx", { description: "=1+1" }))
    expect(strFromU8(parts["xl/sharedStrings.xml"])).toContain("=1+1")
  })
})

describe.each(EXPORT_FORMATS)("an export as %s imports back unchanged", (format) => {
  async function expectRoundTrip(values) {
    const reading = await readSpreadsheet(await exportOne(format, values))
    expect(reading).toMatchObject({ items: [values], problems: [], questions: [] })
  }

  test.each([
    ["accents", accented],
    ["formulas", { description: "=A1", location: "-1", contractor: "@Sam", notes: "'=quoted" }],
    [
      "words that other files use for nothing",
      { description: "None", location: "-", contractor: "TBC", notes: "#N/A" },
    ],
    [
      "the words of its own header",
      { description: "Description", location: "Location", contractor: "Contractor" },
    ],
    ["a name that repeats itself", { contractor: "Smith, Smith" }],
    ["a location's own spacing", { location: "East>Hall" }],
    ["accepted work", { status: "accepted" }],
  ])("with %s", (_, values) => expectRoundTrip(values))

  test("with any text, priority and due date", async () => {
    const unit = fc.oneof(
      fc.constantFrom(",", ";", "\t", "\n", '"', "'", "=", "<", "&", "_x000A_"),
      fc.string({ unit: "grapheme", maxLength: 2 }),
    )
    const text = fc.string({ unit }).map(cleanText).filter(Boolean)
    const days = { min: new Date("1950-01-01"), max: new Date("2999-12-31"), noInvalidDate: true }
    const values = fc.record({
      description: text,
      location: text,
      contractor: text,
      notes: text,
      priority: fc.constantFrom(...PRIORITIES),
      dueDate: fc.date(days).map((date) => date.toISOString().slice(0, 10)),
    })
    await fc.assert(fc.asyncProperty(values, expectRoundTrip), { seed: 7, numRuns: 50 })
  })
})
