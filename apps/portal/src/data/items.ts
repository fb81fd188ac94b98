import type { Item, ItemInput, ItemValues, ProjectRecords } from "@fixvouch/domain"
import { editOf, pushChanges } from "./changes"
import { type NewPhoto, uploadPhotos } from "./photos"

/** The files go first, so that one which is no photo leaves nothing half made. */
export async function createItem(
  { project, items }: ProjectRecords,
  id: string,
  input: ItemInput,
  photos: NewPhoto[],
) {
  const uploaded = await uploadPhotos({ projectId: project.id, itemId: id, kind: "before" }, photos)
  const number = items.reduce((highest, item) => Math.max(highest, item.number), 0) + 1
  const create = { number, reference: null }
  await pushChanges(project.id, [{ type: "item", create, ...editOf({ id }, input) }, ...uploaded])
}

export function updateItems(projectId: string, items: Item[], values: ItemValues) {
  return pushChanges(
    projectId,
    items.map((item) => ({ type: "item", ...editOf(item, values) })),
  )
}

export async function closeItem(item: Item, photos: NewPhoto[]) {
  const { projectId, id: itemId } = item
  const uploaded = await uploadPhotos({ projectId, itemId, kind: "completion" }, photos)
  await pushChanges(projectId, [{ type: "item", ...editOf(item, { closed: true }) }, ...uploaded])
}
