// Rows for records that the server does not have yet. `at` dates them when they are not new work.
import {
  blankContractor,
  blankItem,
  blankPhoto,
  blankProject,
  type Contractor,
  type ContractorValues,
  type Item,
  type ItemValues,
  type Photo,
  type Project,
  type ProjectValues,
} from "@fixvouch/domain"
import { withEdit } from "./edits"
import type { Owner } from "./owner"
import type { ProjectRef } from "./record-store"
import type { ContractorRow, ItemRow, PhotoRow, ProjectRow } from "./rows"

export function newProjectRow(
  { store, id }: ProjectRef,
  { ownerType, ownerId }: Owner,
  values: ProjectValues,
  at = store.now(),
) {
  const record = blankProject({ id, ownerType, ownerId }, at.toISOString())
  return withEdit<ProjectRow>(store, { type: "project", record, edits: [] }, values, at.getTime())
}

export function newContractorRow(
  { store, id: projectId }: ProjectRef,
  id: string,
  values: ContractorValues,
  at = store.now(),
) {
  const record = blankContractor({ id, projectId }, at.toISOString())
  const row: ContractorRow = { type: "contractor", record, edits: [] }
  return withEdit(store, row, values, at.getTime())
}

export function newItemRow(
  { store, id: projectId }: ProjectRef,
  { id, number, reference }: Pick<Item, "id" | "number" | "reference">,
  values: ItemValues,
  at = store.now(),
) {
  const fixed = { id, number, reference, projectId, createdBy: store.userId }
  const record = blankItem(fixed, at.toISOString())
  return withEdit<ItemRow>(store, { type: "item", record, edits: [] }, values, at.getTime())
}

export function newPhotoRow(
  { store }: ProjectRef,
  { id, itemId, kind, width, height }: Pick<Photo, "id" | "itemId" | "kind" | "width" | "height">,
  localPath: string | undefined,
  at = store.now(),
) {
  const record = blankPhoto({ id, itemId, kind, width, height }, at.toISOString())
  const row: PhotoRow = { type: "photo", record, edits: [], localPath }
  return withEdit(store, row, {}, at.getTime())
}

// What an edit can set of each kind of record.

export function projectValues({ name, siteDescription, deletedAt }: Project): ProjectValues {
  return { name, siteDescription, deletedAt }
}

export function contractorValues(contractor: Contractor): ContractorValues {
  const { name, trade, contactEmail, deletedAt } = contractor
  return { name, trade, contactEmail, deletedAt }
}

export function itemValues(item: Item): ItemValues {
  const { description, location, priority, contractorId, dueDate, notes, deletedAt } = item
  const closed = item.status === "accepted"
  return { description, location, priority, contractorId, dueDate, notes, deletedAt, closed }
}
