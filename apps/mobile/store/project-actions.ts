import {
  type ContractorInput,
  contractorInput,
  type ProjectInput,
  projectInput,
  type ProjectValues,
} from "@fixvouch/domain"
import { withoutUnsent } from "./discard"
import { withChanges, withEdit } from "./edits"
import { newContractorRow, newProjectRow } from "./new-rows"
import type { Home } from "./owner"
import type { ProjectRef, RecordStore } from "./record-store"
import { shownRecord } from "./shown"

/** Returns the new project's id. */
export async function createProject(
  store: RecordStore,
  home: Home,
  input: ProjectInput,
): Promise<string> {
  const id = store.newId()
  const row = newProjectRow({ store, id }, home, projectInput.parse(input))
  await store.update(id, () => ({ put: [row], summary: { role: home.role } }))
  return id
}

/** `deletedAt: null` restores a project that was deleted elsewhere. */
export function editProject({ store, id }: ProjectRef, values: ProjectValues): Promise<void> {
  return store.update(id, (rows) => {
    const row = rows.require("project", id)
    return { put: withChanges(store, row, shownRecord(row), values) }
  })
}

/** The user's own unsent work in it goes too. An account's leaves once the server has heard. */
export async function deleteProject({ store, id }: ProjectRef): Promise<void> {
  if (!store.synced) {
    await store.removeProject(id)
    return
  }

  await store.update(id, (rows) => {
    const { put, remove } = withoutUnsent(rows.all().filter((row) => row.type !== "project"))
    const deletedAt = store.now().toISOString()
    return { put: [...put, withEdit(store, rows.require("project", id), { deletedAt })], remove }
  })
}

/** Has sync fetch the project's thumbnails, or all its photos, for use without a signal. */
export function keepPhotos({ store, id }: ProjectRef, keep: "thumbnails" | "all"): Promise<void> {
  return store.update(id, () => ({ summary: { keep } }))
}

/** Returns the new contractor's id. */
export async function addContractor(project: ProjectRef, input: ContractorInput): Promise<string> {
  const row = newContractorRow(project, project.store.newId(), contractorInput.parse(input))
  await project.store.update(project.id, () => ({ put: [row] }))
  return row.record.id
}

export function editContractor(
  { store, id }: ProjectRef,
  contractorId: string,
  values: Partial<ContractorInput>,
): Promise<void> {
  return store.update(id, (rows) => {
    const row = rows.require("contractor", contractorId)
    return { put: withChanges(store, row, shownRecord(row), values) }
  })
}

/** He is no longer offered. The items that he has keep his name. */
export function deleteContractor({ store, id }: ProjectRef, contractorId: string): Promise<void> {
  return store.update(id, (rows) => {
    const deletedAt = store.now().toISOString()
    return { put: [withEdit(store, rows.require("contractor", contractorId), { deletedAt })] }
  })
}
