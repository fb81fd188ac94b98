import type { ChangeOf, Item } from "@fixvouch/domain"
import { findTakenNumbers } from "../projects/item-queries"
import type { ProjectWrite } from "../projects/write-project"

/**
 * Returns a function that settles a new item's number. A number given offline is kept if it is
 * free. If not, it stays searchable as the reference, because people write numbers on tape.
 */
export async function openNumbering(write: ProjectWrite, changes: ChangeOf<"item">[]) {
  const wanted = changes.flatMap((change) => change.create?.number ?? [])
  const taken = new Set(wanted.length > 0 ? await findTakenNumbers(write, wanted) : [])
  // Past the wanted ones too, so that one clash does not renumber every item after it.
  let highest = Math.max(0, ...wanted, ...taken)

  return (item: Item): Item => {
    if (!taken.has(item.number)) {
      taken.add(item.number)
      return item
    }
    highest += 1
    return { ...item, number: highest, reference: item.reference ?? String(item.number) }
  }
}
