import { expect, test } from "vitest"
import { readSpreadsheet } from "../src"
import { readCsv, withXml, workbook } from "./files"

const TOO_MANY_ROWS = "The file has more than 20,000 rows. Import it in parts."
const TOO_MUCH = "The file holds too much to read."

const snags = (count) => ["Snag", ...Array(count).fill("Fix")]
const smallWorkbook = () => workbook({ List: [["Snag"], ["Fix"]] })

/** Changes what a workbook's directory says about the unpacked size of its last part. */
async function workbookClaiming(size) {
  const bytes = await smallWorkbook()
  bytes.writeUInt32LE(size, bytes.lastIndexOf("PK\x01\x02") + 24)
  return bytes
}

test("20,000 rows are read", async () => {
  expect((await readCsv(snags(20_000))).items).toHaveLength(20_000)
})

test("20,001 rows are refused", async () => {
  await expect(readCsv(snags(20_001))).rejects.toThrow(TOO_MANY_ROWS)
})

test("empty rows don't count against the limit", async () => {
  const { items } = await readCsv(["Snag,Room", ...Array(30_000).fill(","), "Fix,Hall"])
  expect(items).toMatchObject([{ row: 30_002 }])
})

test("a file over 20 MB is refused", async () => {
  const bytes = Buffer.alloc(20 * 1024 * 1024 + 1)
  await expect(readSpreadsheet(bytes)).rejects.toThrow("larger than 20 MB")
})

test("a workbook that unpacks to over 64 MB is refused", async () => {
  await expect(readSpreadsheet(await workbookClaiming(2 ** 26))).rejects.toThrow(TOO_MUCH)
})

test("a workbook that understates its size is refused", async () => {
  await expect(readSpreadsheet(await workbookClaiming(10))).rejects.toThrow("can't be read")
})

test("a workbook with a value in its far corner is refused", async () => {
  const corner = '<row r="1048576"><c r="XFD1048576"><v>1</v></c></row></sheetData>'
  const bytes = withXml(await smallWorkbook(), "worksheets/sheet1.xml", "</sheetData>", corner)

  await expect(readSpreadsheet(bytes)).rejects.toThrow(TOO_MUCH)
})

test("a workbook that was cut short is refused", async () => {
  const bytes = (await smallWorkbook()).subarray(0, 900)
  await expect(readSpreadsheet(bytes)).rejects.toThrow("This workbook can't be read.")
})

test("a quotation mark that would swallow later rows is refused, by its row", async () => {
  const lines = ["Snag,Room", "Fix,Hall", '"Gap,Bath', "Seal,Hall"]
  await expect(readCsv(lines)).rejects.toThrow("Row 3 has a quotation mark out of place")
})

test.each([
  ["The file is empty.", ""],
  ["This is a web page or XML.", "<html><body><table><tr><th>Title</th></tr>"],
  ["This is a PDF.", "%PDF-1.7"],
  ["This is an old .xls workbook", "\xD0\xCF\x11\xE0\xA1\xB1"],
  ["This file can't be read.", "\x89PNG\r\n\x1A\n\0\0\0\rIHDR\0\0\0\x01\0\0\0\x01"],
])("another kind of file is named: %s", async (message, content) => {
  await expect(readSpreadsheet(Buffer.from(content, "latin1"))).rejects.toThrow(message)
})

test("a small workbook that shows one long text in thousands of cells is refused", async () => {
  const short = await workbook({ List: Array(3000).fill(["Fix"]) })
  const bytes = withXml(short, "sharedStrings.xml", "Fix", "x".repeat(30_000))

  await expect(readSpreadsheet(bytes)).rejects.toThrow(TOO_MUCH)
})
