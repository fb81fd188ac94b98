import { EMPTY_ITEM, itemInput, type ItemInput, type ItemValues } from "@fixvouch/domain"
import { withChanges } from "./edits"
import { itemValues, newItemRow } from "./new-rows"
import type { ProjectRef, RecordStore } from "./record-store"
import type { RowOf } from "./rows"
import { shownItem } from "./shown"

export function newDraftRow(
  store: RecordStore,
  id: string,
  typed?: Partial<ItemInput>,
): RowOf<"draft"> {
  const createdAt = store.now().toISOString()
  return { type: "draft", record: { ...EMPTY_ITEM, ...typed, id, createdAt } }
}

/** Makes the draft if it is new. Its id will be the item's. */
export function saveDraft({ store, id }: ProjectRef, draftId: string, typed: Partial<ItemInput>) {
  return store.update(id, (rows) => {
    const row = rows.get(draftId) ? rows.require("draft", draftId) : newDraftRow(store, draftId)
    return { put: [{ ...row, record: { ...row.record, ...typed } }] }
  })
}

/** Turns a draft that has a description and a location into the project's next item. */
export function finishDraft(project: ProjectRef, draftId: string): Promise<void> {
  return project.store.update(project.id, (rows) => {
    const input = itemInput.parse(rows.require("draft", draftId).record)
    const numbering = { id: draftId, number: rows.highestNumber + 1, reference: null }
    const photos = rows
      .lists()
      .photos.filter((photo) => photo.itemId === draftId)
      .map((photo) => ({ ...rows.require("photo", photo.id), draft: undefined }))
    return { put: [newItemRow(project, numbering, input), ...photos] }
  })
}

/** `closed` closes on site or reopens, and `deletedAt: null` restores. */
export function editItems({ store, id }: ProjectRef, itemIds: string[], values: ItemValues) {
  return store.update(id, (rows) => ({
    put: [...new Set(itemIds)].flatMap((itemId) => {
      const row = rows.require("item", itemId)
      return withChanges(store, row, itemValues(shownItem(row)), values)
    }),
  }))
}

export function deleteItems(project: ProjectRef, itemIds: string[]): Promise<void> {
  return editItems(project, itemIds, { deletedAt: project.store.now().toISOString() })
}
