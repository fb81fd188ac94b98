import type { Problem } from "@fixvouch/api"
import { copyProject } from "../store/copy-project"
import { withEdit } from "../store/edits"
import type { ProjectRef, RecordStore } from "../store/record-store"
import { isEditable } from "../store/rows"
import { holdsUnsentWork } from "../store/summary"
import { isDraft } from "../store/unsent"

const refusal: Problem = {
  code: "forbidden",
  message: "You no longer have access to this project.",
}

/** The project leaves the phone, except for the user's own unsent work and the items it is on. */
export async function leaveProject({ store, id }: ProjectRef): Promise<void> {
  if (await store.removeProject(id, holdsUnsentWork)) return
  if (store.summary(id)?.removed) return

  await store.update(id, (rows) => {
    const { unsent } = rows.lists()
    const hers = new Set([id, ...unsent.flatMap((record) => [record.id, record.itemId])])
    const others = rows.all().filter((row) => !hers.has(row.record.id) && !isDraft(row))
    const refused = unsent.map((record) => rows.get(record.id)).filter(isEditable)
    return {
      // Only the answer to an edit lifts a refusal, and a photo that waits for its upload has none.
      put: refused.map((row) => ({ ...withEdit(store, row, {}), refusal })),
      remove: others.map((row) => row.record.id),
      summary: { removed: true, role: "viewer", people: {}, cursor: undefined, keep: undefined },
    }
  })
  await store.read(id, (rows) => store.photos.keepOnlyNamed(id, rows.lists()))
}

/** Moves her own unsent work to the guest area. No plan limit stands between her and her work. */
export async function keepAsGuestProject(project: ProjectRef, guest: RecordStore): Promise<void> {
  await leaveProject(project)
  await copyProject(project, guest, { ownerType: "guest", ownerId: null, role: "owner" })
  await project.store.removeProject(project.id)
}
