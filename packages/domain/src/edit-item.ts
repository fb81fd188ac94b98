import type { ItemValues } from "./changes"
import { itemInput } from "./inputs"
import type { Item } from "./records"
import { advance } from "./status"

const CONTENT_FIELDS = itemInput.keyof().options

/**
 * The item with an edit's values, and with the status that follows from them. An `overtaken` edit
 * was made before the item's latest submission or decision, so it cannot undo that one.
 */
export function editItem(item: Item, { closed, ...fields }: ItemValues, overtaken = false): Item {
  let edited: Item = { ...item, ...fields }
  // Whenever it was made, this edit ends the first contractor's turn.
  if (edited.contractorId !== item.contractorId)
    edited = advance(advance(edited, "withdraw"), "edit")
  if (overtaken) return edited

  if (CONTENT_FIELDS.some((field) => edited[field] !== item[field])) {
    edited = advance(edited, "edit")
  }
  return closed === undefined ? edited : advance(edited, closed ? "close" : "reopen")
}
