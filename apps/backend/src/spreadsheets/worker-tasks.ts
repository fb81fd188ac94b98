// What the spreadsheet thread does.
import {
  type ExportFormat,
  filterItems,
  type ImportChoices,
  type ItemFilter,
} from "@fixvouch/domain"
import { readSpreadsheet, SheetError, writeSpreadsheet } from "@fixvouch/spreadsheet"
import type { Register } from "./queries"

export interface ReadTask {
  file: Uint8Array
  choices: ImportChoices
}

export interface WriteTask extends Register {
  format: ExportFormat
  filter: ItemFilter
  today: string
}

/** A refusal is returned, because an error loses its class and code on its way out of a thread. */
export async function read({ file, choices }: ReadTask) {
  try {
    return { reading: await readSpreadsheet(Buffer.from(file), choices) }
  } catch (error) {
    if (!(error instanceof SheetError)) throw error
    return { refusal: { code: error.code, message: error.message } }
  }
}

export function write({ format, items, contractors, filter, today }: WriteTask) {
  return writeSpreadsheet(format, filterItems(items, filter, today), contractors)
}
