import { ApiError } from "@fixvouch/api"
import type { Item, ItemInput, ItemValues, ProjectRecords } from "@fixvouch/domain"
import { queryClient } from "@/lib/query-client"
import { editOf, pushChanges } from "./changes"
import { type NewPhoto, uploadPhotos } from "./photos"
import { recordsQuery } from "./records"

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

/** Closes items on site. Completion photos go on the first. */
export async function closeItems(projectId: string, items: Item[], photos: NewPhoto[]) {
  const itemId = items[0]?.id
  const uploaded = itemId
    ? await uploadPhotos({ projectId, itemId, kind: "completion" }, photos)
    : []
  await updateItems(projectId, items, { closed: true })

  // A submission that got there first outranks the close, and the server refuses nothing for it.
  const ids = new Set(items.map(({ id }) => id))
  const submitted = queryClient
    .getQueryData(recordsQuery(projectId).queryKey)
    ?.records.items.filter(({ id, status }) => ids.has(id) && status === "awaiting_review")
  if (submitted?.length) {
    const numbers = submitted.map(({ number }) => `#${number}`).join(", ")
    throw new ApiError(
      "conflict",
      `The contractor has just submitted ${numbers}. Decide on that work in Review.`,
    )
  }
  await pushChanges(projectId, uploaded)
}
