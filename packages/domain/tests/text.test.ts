import fc from "fast-check"
import { describe, expect, test } from "vitest"
import { cleanText, compareNaturally, countOf, foldText, punchListFileName } from "../src"

const check = (texts, claim) => fc.assert(fc.property(texts, claim), { seed: 1, numRuns: 500 })

describe("clean text", () => {
  const awkward = fc.string({ unit: fc.constantFrom("a", " ", "\n", "\0", "\uD83D", "\uDE00") })

  test.each([
    [" Door\0 drags\n", "Door drags"],
    ["Fill\r\nSand\vPaint", "Fill\nSand\nPaint"],
    ["Cut off \uD83D", "Cut off \uFFFD"],
    ["Done 👍\nThanks", "Done 👍\nThanks"],
  ])("of %j is %j", (text, clean) => {
    expect(cleanText(text)).toBe(clean)
  })

  test("always survives being stored as UTF-8 without NUL", () => {
    check(awkward.map(cleanText), (clean) => {
      expect(Buffer.from(clean).toString().replaceAll("\0", "")).toBe(clean)
    })
  })

  test("is never changed by cleaning it again", () => {
    check(awkward.map(cleanText), (clean) => {
      expect(cleanText(clean)).toBe(clean)
    })
  })
})

describe("folded text", () => {
  test.each([
    ["Hélène", "helene"],
    ["ŁAZIENKA", "lazienka"],
    ["Straße", "strasse"],
    ["İÇ KAPI", "ic kapi"],
    ["ΤΟΊΧΟΣ", "τοιχοσ"],
    ["Sam’s 2” gap", `sam's 2" gap`],
  ])("of %s is %s", (text, folded) => {
    expect(foldText(text)).toBe(folded)
  })

  test("is the same however a keyboard composes the accents", () => {
    check(fc.string({ unit: "grapheme" }), (text) => {
      expect(foldText(text.normalize("NFC"))).toBe(foldText(text.normalize("NFD")))
    })
  })
})

test("numbers in names sort by their value", () => {
  expect(["Flat 10", "flat 2"].sort(compareNaturally)).toEqual(["flat 2", "Flat 10"])
})

test("only a count of one is singular", () => {
  expect([0, 1, 2].map((count) => countOf(count, "item"))).toEqual(["0 items", "1 item", "2 items"])
})

test.each([
  ["Café Müller", "Café Müller punch list 2027-03-03.csv"],
  ["../A: B?", "A B punch list 2027-03-03.csv"],
  ["***", "Project punch list 2027-03-03.csv"],
])("a file of the project %s is named %s", (name, fileName) => {
  expect(punchListFileName({ name }, "2027-03-03", "csv")).toBe(fileName)
})
