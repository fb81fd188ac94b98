import { expect, test } from "vitest"
import { item, report } from "./fixtures"

const printedNotes = async (notes) => {
  const { pages } = await report({ items: [item(1, { notes })] })
  return /Notes (.*) Made with/.exec(pages[2].text)[1]
}

test.each([
  ["Polish", "Zażółć gęślą jaźń"],
  ["Turkish", "İşçiliği ığüşöç"],
  ["Vietnamese", "Sửa chữa tường bị nứt"],
  ["Greek", "Ρωγμή στο πλακάκι"],
  ["Cyrillic", "Трещина в стене, ґанок"],
  ["the signs of the trade", "5 m² → ⅜″, don’t (14:05) ->"],
  ["PDF's own syntax", ") Tj ET \\ <41> endstream"],
])("%s can be found as it was typed", async (_, notes) => {
  expect(await printedNotes(notes)).toBe(notes)
})

test("a letter and a separate accent print as one letter", async () => {
  expect(await printedNotes("tường".normalize("NFD"))).toBe("tường")
})

test.each([
  ["an emoji", "Fix 🔧 now"],
  ["an emoji with a selector", "Fix 🛠️ now"],
  ["a Chinese character", "Fix 墙 now"],
  ["half a surrogate pair", "Fix \uD83D now"],
])("%s prints as one placeholder", async (_, notes) => {
  expect(await printedNotes(notes)).toBe("Fix □ now")
})

test("line breaks are kept, and a tab is a space", async () => {
  const { pages } = await report({ items: [item(1, { notes: "Sand\tfirst\r\nPrime\nPaint" })] })
  const lines = pages[2].texts.map(({ text }) => text)
  expect(lines.slice(-5, -2)).toEqual(["Sand first", "Prime", "Paint"])
})
