import { strFromU8, strToU8, unzipSync, zipSync } from "fflate"
import writeExcelFile from "write-excel-file/node"
import { readSpreadsheet } from "../src"

export function readCsv(lines, choices) {
  return readSpreadsheet(Buffer.from(lines.join("\n")), choices)
}

/** The item that a header and one row give. */
export async function itemOf(header, row) {
  return (await readCsv([header, row])).items[0]
}

/** A list with one row for each value of a column. */
export function readColumn(heading, values, choices) {
  return readCsv([`Description,${heading}`, ...values.map((value) => `Fix,"${value}"`)], choices)
}

/** From each sheet's name to its rows. */
export function workbook(sheets) {
  return writeExcelFile(
    Object.entries(sheets).map(([sheet, data]) => ({ sheet, data, dateFormat: "dd/mm/yyyy" })),
  ).toBuffer()
}

/** The workbook with a replacement in one of its parts, for what the writer cannot make. */
export function withXml(bytes, part, from, to) {
  const parts = unzipSync(bytes)
  const xml = strFromU8(parts[`xl/${part}`]).replace(from, to)
  return Buffer.from(zipSync({ ...parts, [`xl/${part}`]: strToU8(xml) }))
}
