import { expect, test } from "vitest"
import { readSpreadsheet } from "../src"
import { readCsv } from "./files"

const description = "The coating on the railing is peeling at the café entrance"
const text = `Description,Location\r\n${description},Landing\r\n`

test.each([
  ["UTF-8", Buffer.from(text)],
  ["UTF-16", Buffer.from(`\uFEFF${text}`, "utf16le")],
  ["big-endian UTF-16", Buffer.from(`\uFEFF${text}`, "utf16le").swap16()],
  ["Windows-1252", Buffer.from(text, "latin1")],
])("a single accent in English text survives %s", async (_, bytes) => {
  expect((await readSpreadsheet(bytes)).items).toMatchObject([{ description }])
})

test("line endings can be mixed", async () => {
  const { items } = await readCsv(["Snag\r\nFix\rSeal", "Paint"])
  expect(items.map((item) => item.description)).toEqual(["Fix", "Seal", "Paint"])
})

test("Excel's separator hint is not counted as a row", async () => {
  expect((await readCsv(["sep=;", "Snag;Room", "Fix;Hall"])).items).toMatchObject([{ row: 2 }])
})

test("quoted text stays whole all through a long file", async () => {
  const row = `"${'A 2"" gap,\n'.repeat(99)}",Hall`
  const { items } = await readCsv(["Snag,Room", ...Array(1000).fill(row)])
  expect(items.map((item) => item.description.length)).toEqual(Array(1000).fill(989))
})
