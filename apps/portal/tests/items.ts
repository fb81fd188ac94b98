import { blankItem, type Item } from "@fixvouch/domain"

export function item(number: number, fields: Partial<Item> = {}): Item {
  const fixed = { id: `item-${number}`, projectId: "p", number, reference: null, createdBy: null }
  return { ...blankItem(fixed, "2027-01-01T00:00:00.000Z"), ...fields }
}
