// The reader gives a merged cell's value to its first row only, and doesn't say which are merged.
import { type Merge, columnIndex } from "../sheet"

const SHEET = /<(?:\w+:)?sheet\s[^<]*/g
const RELATIONSHIP = /<Relationship\s[^<]*/g
const MERGE = /mergeCell ref="([A-Z]{1,3})(\d+):([A-Z]{1,3})(\d+)"/g

/** For each sheet of a workbook, in order. */
export function mergesOf(parts: Record<string, Buffer>): Merge[][] {
  const find = (path: string, pattern: RegExp) => [...String(parts[path] ?? "").matchAll(pattern)]
  const paths = new Map(
    find("xl/_rels/workbook.xml.rels", RELATIONSHIP).map(([tag]) => [
      attribute(tag, "Id"),
      attribute(tag, "Target").replace(/^(\/xl\/)?/, "xl/"),
    ]),
  )
  return find("xl/workbook.xml", SHEET).map(([tag]) =>
    find(paths.get(attribute(tag, "id")) ?? "", MERGE).map(
      ([, left = "", first, right = "", last]) => ({
        firstColumn: columnIndex(left),
        lastColumn: columnIndex(right),
        firstRow: Number(first),
        lastRow: Number(last),
      }),
    ),
  )
}

function attribute(tag: string, name: string): string {
  return new RegExp(`\\b${name}="([^"]*)`).exec(tag)?.[1] ?? ""
}
