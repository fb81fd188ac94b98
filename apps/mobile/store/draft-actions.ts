import { type ItemInput, itemInput } from "@fixvouch/domain"
import { discardUnsent } from "./discard"
import { EMPTY_DRAFT, finishDraft } from "./item-actions"
import type { ProjectRef } from "./record-store"

/** What a new item takes over from the one before it. */
export type Carried = Pick<ItemInput, "location" | "contractorId" | "dueDate">

/** Gives a first photo something to belong to. An existing draft or item stays as it is. */
export function ensureDraft({ store, id }: ProjectRef, draftId: string, carried?: Carried) {
  return store.update(id, (rows) => {
    if (rows.get(draftId)) return {}
    const createdAt = store.now().toISOString()
    return {
      put: [{ type: "draft", record: { ...EMPTY_DRAFT, ...carried, id: draftId, createdAt } }],
    }
  })
}

/** For a draft that she walks away from: a complete one becomes an item, and an empty one goes. */
export async function settleDraft(project: ProjectRef, draftId: string, planHasRoom: boolean) {
  const { draft, hasPhoto } = await project.store.read(project.id, (rows) => ({
    draft: rows.find("draft", draftId)?.record,
    hasPhoto: rows.lists().photos.some((photo) => photo.itemId === draftId),
  }))
  if (!draft) return

  const hasText = [draft.description, draft.location, draft.notes].some((text) => text?.trim())
  if (!hasText && !hasPhoto) await discardUnsent(project, [draftId])
  else if (planHasRoom && itemInput.safeParse(draft).success) await finishDraft(project, draftId)
}
