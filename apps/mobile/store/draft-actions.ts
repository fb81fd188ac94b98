import { type ItemInput, itemInput } from "@fixvouch/domain"
import { discardUnsent } from "./discard"
import { finishDraft } from "./item-actions"
import type { ProjectRef } from "./record-store"

/** What a new item takes over from the one before it. */
export type Carried = Pick<ItemInput, "location" | "contractorId" | "dueDate">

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
