// Changes as a device would send them.
import { randomUUID } from "node:crypto"
import type {
  ChangeOf,
  ContractorValues,
  Edit,
  ItemValues,
  PhotoValues,
  ProjectValues,
} from "@fixvouch/domain"

type Timing = Partial<Pick<Edit<unknown>, "at" | "seen">>

function edit<Values>(values: Values, timing?: Timing): Edit<Values> {
  return { id: randomUUID(), at: Date.now(), seen: 0, values, ...timing }
}

export function newProject(
  values?: ProjectValues,
  companyId: string | null = null,
): ChangeOf<"project"> {
  const edits = [edit({ name: "Harbour View", ...values })]
  return { type: "project", id: randomUUID(), create: { companyId }, edits }
}

export function newContractor(values?: ContractorValues): ChangeOf<"contractor"> {
  const edits = [edit({ name: "Novak Tiling", ...values })]
  return { type: "contractor", id: randomUUID(), create: {}, edits }
}

export function newItem(number: number, values?: ItemValues): ChangeOf<"item"> {
  const edits = [edit({ description: "Cracked tile", location: "Level 2, Bathroom 3", ...values })]
  return { type: "item", id: randomUUID(), create: { number, reference: null }, edits }
}

export function newItems(count: number, firstNumber = 1): ChangeOf<"item">[] {
  return Array.from({ length: count }, (_, index) => newItem(firstNumber + index))
}

export function newPhoto(
  itemId: string,
  values: PhotoValues = {},
  kind: "before" | "completion" = "before",
): ChangeOf<"photo"> {
  const create = { itemId, kind, width: 640, height: 480 }
  return { type: "photo", id: randomUUID(), create, edits: [edit(values)] }
}

/** A later edit to a record that one of the above made. */
export function editOf(record: { type: string; id: string }, values: object, timing?: Timing) {
  return { type: record.type, id: record.id, edits: [edit(values, timing)] }
}
