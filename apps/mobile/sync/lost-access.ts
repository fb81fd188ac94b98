import type { Problem } from "@fixvouch/api"
import { copyProject } from "../store/copy-project"
import { withEdit } from "../store/edits"
import type { ProjectRows } from "../store/project-rows"
import type { ProjectRef, RecordStore } from "../store/record-store"
import { holdsUnsentWork, mayHoldLostWork } from "../store/summary"
import { isDraft } from "../store/unsent"

const refusal: Problem = {
  code: "forbidden",
  message: "You no longer have access to this project.",
}

const NO_ACCESS = { removed: true, role: "viewer", keep: undefined } as const

/** The project leaves the phone, except for the user's own unsent work and the items it is on. */
export async function leaveProject({ store, id }: ProjectRef): Promise<void> {
  if (await store.removeProject(id, { unless: holdsUnsentWork })) return
  if (store.summary(id)?.removed) return

  await store.update(id, (rows) => {
    const { unsent } = rows.lists()
    const hers = new Set([id, ...unsent.flatMap((record) => [record.id, record.itemId])])
    const others = rows.all().filter((row) => !hers.has(row.record.id) && !isDraft(row))
    return {
      put: refusedRows(store, rows),
      remove: others.map((row) => row.record.id),
      summary: { ...NO_ACCESS, people: {}, cursor: undefined },
    }
  })
  await store.read(id, (rows) => store.photos.keepOnlyNamed(id, rows.lists()))
}

/** For when the server has lost her access and work with it. All stays until she is invited again. */
export async function holdProject({ store, id }: ProjectRef): Promise<void> {
  if (await store.removeProject(id, { unless: mayHoldLostWork })) return
  if (store.summary(id)?.removed) return

  await store.update(id, (rows) => ({
    put: refusedRows(store, rows),
    summary: { ...NO_ACCESS, aheadOfServer: true },
  }))
}

/** Moves her own unsent work to the guest area. No plan limit stands between her and her work. */
export async function keepAsGuestProject(project: ProjectRef, guest: RecordStore): Promise<void> {
  await leaveProject(project)
  await copyProject(project, guest, { ownerType: "guest", ownerId: null, role: "owner" })
  await project.store.removeProject(project.id)
}

/** Only the answer to an edit lifts a refusal, and a photo that waits for its upload has no edit. */
function refusedRows(store: RecordStore, rows: ProjectRows) {
  return rows.unsentRows().map((row) => ({ ...withEdit(store, row, {}), refusal }))
}
