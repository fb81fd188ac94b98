import { buffer } from "node:stream/consumers"
import { isValid } from "date-fns"
import { zipSync } from "fflate"
import readExcelFile from "read-excel-file/universal"
import { type Entry, fromBufferPromise } from "yauzl"
import { rowOf, type Sheet, SheetError, tooManyCells } from "../sheet"
import { mergesOf } from "./merged-cells"
import { checkExtent } from "./workbook-extent"

const MAX_UNPACKED_BYTES = 64 * 1024 * 1024
const MAX_PARTS = 5000
const MAX_SHEETS = 500

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const parts = await unpack(bytes)
    checkExtent(Object.values(parts))
    // The reader has no limits of its own, so it gets only what has been checked.
    const read = await readExcelFile(zipSync(parts, { level: 0 }))
    // A sheet that is a chart has no data.
    const sheets = read.map(({ sheet, data }) => ({ sheet, data: data ?? [] }))
    checkContent(sheets)
    const merges = mergesOf(parts)
    return sheets.map(({ sheet, data }, position) => ({
      name: sheet,
      merges: merges[position] ?? [],
      rows: data.flatMap((cells, index) => rowOf(index + 1, cells.map(textOf)) ?? []),
    }))
  } catch (error) {
    if (error instanceof SheetError) throw error
    throw new SheetError("invalid", "This workbook can't be read. Save it again as XLSX or CSV.")
  }
}

/** The XML in a workbook. yauzl stops at a part that is larger than the archive says. */
async function unpack(bytes: Buffer): Promise<Record<string, Buffer>> {
  const archive = await fromBufferPromise(bytes)
  const entries: Entry[] = []
  for await (const entry of archive.eachEntry()) {
    if (/\.(xml|rels)$/.test(entry.fileName)) entries.push(entry)
  }
  const size = entries.reduce((sum, entry) => sum + entry.uncompressedSize, 0)
  if (size > MAX_UNPACKED_BYTES || entries.length > MAX_PARTS) throw tooManyCells()

  const parts: Record<string, Buffer> = {}
  for (const entry of entries) {
    parts[entry.fileName] = withErrorsAsText(
      await buffer(await archive.openReadStreamPromise(entry)),
    )
  }
  return parts
}

/** The reader would give a cell that shows #N/A or #REF! as blank, and nobody would be told. */
function withErrorsAsText(xml: Buffer): Buffer {
  if (!xml.includes(' t="e"')) return xml
  return Buffer.from(xml.toString().replace(/(<c [^<>]{0,80}) t="e"/g, '$1 t="str"'))
}

/** A workbook stores a text once, however many cells show it, so its size says too little. */
function checkContent(sheets: { data: unknown[][] }[]): void {
  if (sheets.length > MAX_SHEETS) throw tooManyCells()
  let size = 0
  for (const { data } of sheets) {
    for (const cell of data.flat()) size += typeof cell === "string" ? cell.length : 1
    if (size > MAX_UNPACKED_BYTES) throw tooManyCells()
  }
}

function textOf(cell: unknown): string {
  if (cell instanceof Date) return isValid(cell) ? cell.toISOString().slice(0, 10) : "#####"
  // Excel shows 15 digits, so a numbering formula's 1.2000000000000002 is 1.2 to its user.
  if (typeof cell === "number") return String(Number(cell.toPrecision(15)))
  return typeof cell === "string" || typeof cell === "boolean" ? String(cell) : ""
}
