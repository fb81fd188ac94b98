// What a project already has of a spreadsheet's rows and contractors.
import { type Contractor, groupBy, type Item, type SheetItem } from "@fixvouch/domain"
import { textKey } from "@fixvouch/spreadsheet"

/**
 * The rows that have an item with the same description and location and, if the row has a number,
 * with that number or reference. An item stands for one row only: of three like rows where the
 * project has two such items, one is new.
 */
export function findExisting(rows: SheetItem[], items: Item[]): Set<SheetItem> {
  const keyed = items
    .filter((item) => !item.deletedAt)
    .flatMap((item) => {
      const text = textOf(item)
      const numbers = new Set(["", item.reference ?? "", String(item.number)])
      return [...numbers].map((number) => ({ key: text + number, item }))
    })
  const candidates = groupBy(keyed, ({ key }) => key)
  const taken = new Set<Item>()

  function takeItemFor(row: SheetItem): boolean {
    const rest = candidates.get(textOf(row) + (row.reference ?? "")) ?? []
    let next = rest.pop()
    while (next && taken.has(next.item)) next = rest.pop()
    if (next) taken.add(next.item)
    return next !== undefined
  }

  // Numbered rows choose first, since a row without a number can take any like item.
  const numberedFirst = rows.toSorted((a, b) => Number(!a.reference) - Number(!b.reference))
  return new Set(numberedFirst.filter(takeItemFor))
}

function textOf({ description, location }: Item | SheetItem): string {
  return `${textKey(description)}\n${textKey(location)}\n`
}

/** Finds a contractor's id by his name, or by his e-mail address, which some exports give instead. */
export function contractorFinder(contractors: Contractor[]) {
  const ids = new Map<string, string>()
  for (const { id, name, contactEmail, deletedAt } of contractors) {
    if (deletedAt) continue
    if (contactEmail) ids.set(textKey(contactEmail), id)
    ids.set(textKey(name), id)
  }
  return (name: string) => ids.get(textKey(name)) ?? null
}
