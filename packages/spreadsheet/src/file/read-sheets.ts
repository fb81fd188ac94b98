import { IMPORT_TOO_LARGE_MESSAGE, MAX_IMPORT_BYTES } from "@fixvouch/domain"
import { type Sheet, SheetError } from "../sheet"
import { readDelimited } from "./read-delimited"
import { readWorkbook } from "./read-workbook"

const ZIP = "PK\x03\x04"
const OLD_OFFICE = "\xD0\xCF\x11\xE0"
const PDF = "%PDF"

/** The content says what kind of file it is, since exports are often misnamed. */
export async function readSheets(bytes: Buffer): Promise<Sheet[]> {
  if (bytes.length > MAX_IMPORT_BYTES) throw new SheetError("too_large", IMPORT_TOO_LARGE_MESSAGE)

  switch (bytes.toString("latin1", 0, 4)) {
    case ZIP:
      return readWorkbook(bytes)
    case OLD_OFFICE:
      throw new SheetError(
        "invalid",
        "This is an old .xls workbook, or it has a password. Save it as .xlsx without one.",
      )
    case PDF:
      throw new SheetError("invalid", "This is a PDF. Export the list as XLSX or CSV instead.")
    default:
      return [{ name: "", rows: readDelimited(bytes), merges: [] }]
  }
}
