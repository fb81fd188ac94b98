import { describe, expect, test } from "vitest"
import { at, contractor, item, jpeg, numbered, photo, report, submission } from "./fixtures"
import { layoutFaults } from "./read-pdf"

const prose = (length) => "The plaster has blown along the wall. ".repeat(300).slice(0, length)
const oneWord = (length) => "W".repeat(length)
const manyLines = (length) => "a\n".repeat(length / 2)
const portraitOrLandscape = (number) => (number % 3 ? {} : { width: 60, height: 80 })

describe.each([
  ["prose", prose],
  ["a word with no spaces", oneWord],
  ["a line for each letter", manyLines],
])("with every text at its limit as %s", (_, fill) => {
  const fields = { description: fill(2000), location: fill(300), notes: fill(2000) }
  const records = {
    project: { name: fill(80), siteDescription: fill(500) },
    contractors: [contractor("ace", fill(160))],
    items: [item(444_444, { ...fields, contractorId: "ace", status: "awaiting_review" })],
    photos: numbered(5, (number) => photo(`p${number}`, 444_444, portraitOrLandscape(number))),
    submissions: [submission("s", 444_444, { contractorName: fill(160), note: fill(500) })],
  }

  test.each([
    { paper: "a4", photoSize: "large", grouping: "location" },
    { paper: "letter", photoSize: "small", grouping: "contractor" },
  ])("nothing is cut off or overlaps on $paper", async (options) => {
    const pdf = await report(records, {
      options: { ...options, contractorId: "ace", signOff: true },
      author: fill(80),
      branding: { name: fill(80), color: "#fff3b0", logo: await jpeg(800, 100) },
    })
    expect(layoutFaults(pdf)).toEqual([])
  })
})

test("a note that runs over several pages loses no word", async () => {
  const words = numbered(1500, (number) => `w${number}`)
  const { text } = await report({ items: [item(1, { notes: words.join(" ") })] })
  expect(text.match(/w\d+/g)).toEqual(words)
})

describe("30 photos on one item", () => {
  const photos = numbered(30, (number) => photo(`p${number}`, 1, portraitOrLandscape(number)))

  test.each(["small", "large"])("all fit their pages when %s", async (photoSize) => {
    const pdf = await report({ items: [item(1), item(2)], photos }, { options: { photoSize } })
    expect(pdf.images).toHaveLength(30)
    expect(layoutFaults(pdf)).toEqual([])
  })

  test("are named again on the next page", async () => {
    const { pages } = await report({ items: [item(1)], photos })
    expect(pages[3].text).toContain("#1, continued")
  })
})

test("an item of ordinary length is never split", async () => {
  const photos = numbered(6, (number) => photo(`p${number}`, number))
  const { pages } = await report({ items: numbered(6, item), photos })
  const numbers = pages.slice(2).map(({ text }) => text.match(/#\d/g).join(" "))
  expect(numbers).toEqual(["#1 #2", "#3 #4", "#5 #6"])
})

test.each(["a4", "letter"])("two finished items share a page of %s", async (paper) => {
  const decided = { decision: "accepted", decidedBy: "maria", decidedAt: at("2027-02-11T09:00") }
  const records = {
    items: numbered(5, (number) => item(number, { notes: "Match the grout", status: "accepted" })),
    photos: numbered(5, (number) => photo(`p${number}`, number)),
    submissions: numbered(5, (number) => submission(`s${number}`, number, decided)),
  }
  const { pages } = await report(records, { options: { paper } })
  expect(pages[3].text.match(/#\d/g)).toHaveLength(2)
})
