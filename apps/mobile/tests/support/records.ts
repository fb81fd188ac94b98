// Work that is already on a phone when a test begins, made with the app's own actions.
import { preparePhoto } from "@/lib/prepare-photo"
import { finishDraft, saveDraft } from "@/store/item-actions"
import { addPhoto } from "@/store/photo-actions"
import { createProject } from "@/store/project-actions"
import { cachedPicture } from "./camera"

/** A guest's or a personal project, by the store. Returns it as the actions take it. */
export async function seedProject(store, values = {}) {
  const owner = { ownerType: store.synced ? "user" : "guest", ownerId: store.userId, role: "owner" }
  const input = { name: "Harbour View", siteDescription: null, ...values }
  return { store, id: await createProject(store, owner, input) }
}

/** Returns the item's id. */
export async function seedItem(project, values = {}) {
  const id = project.store.newId()
  await saveDraft(project, id, {
    description: "Cracked tile",
    location: "Level 2, Bathroom 3",
    ...values,
  })
  await finishDraft(project, id)
  return id
}

/** A before photo of 640 by 480 pixels. Returns its id. */
export async function seedPhoto(project, itemId) {
  const photo = await preparePhoto(cachedPicture({ width: 640, height: 480 }))
  return addPhoto(project, itemId, "before", photo)
}
