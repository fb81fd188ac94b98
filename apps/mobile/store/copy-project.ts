import * as make from "./new-rows"
import type { Home, Owner } from "./owner"
import { withMarkup } from "./photo-actions"
import { imageOf } from "./photo-folder"
import type { ProjectRef, RecordStore } from "./record-store"
import type { PhotoRow, Row } from "./rows"
import { type DevicePhoto, shownRecord } from "./shown"
import type { ProjectSummary } from "./summary"

type OnProgress = (photosDone: number, photos: number) => void

/** The latest copy of a project that has not been deleted. */
export function findCopy(summaries: ProjectSummary[], sourceId: string) {
  return summaries
    .filter(({ copiedFrom, project }) => copiedFrom === sourceId && !project.deletedAt)
    .sort((a, b) => Date.parse(a.project.createdAt) - Date.parse(b.project.createdAt))
    .findLast(({ removed }) => !removed)
}

/**
 * Copies a project and its files into another area under new ids, and returns the copy's id. The
 * records are saved in one write, after the files, so an interruption leaves no half copy.
 */
export async function copyProject(
  source: ProjectRef,
  store: RecordStore,
  home: Home,
  onProgress?: OnProgress,
): Promise<string> {
  const copy = { store, id: store.newId() }
  try {
    const put = await copyRows(source, copy, home, onProgress)
    await store.update(copy.id, () => ({
      put,
      summary: { role: home.role, copiedFrom: source.id },
    }))
    return copy.id
  } catch (error) {
    // The files copied so far would keep a full disk full.
    await store.photos.removeProject(copy.id)
    throw error
  }
}

async function copyRows(
  source: ProjectRef,
  copy: ProjectRef,
  owner: Owner,
  onProgress?: OnProgress,
) {
  const { store } = copy
  const { project, contractors, items, drafts, photos } = await source.store.read(
    source.id,
    (rows) => ({ ...rows.lists(), project: shownRecord(rows.require("project", source.id)) }),
  )
  const newIds = new Map([...contractors, ...items, ...drafts].map(({ id }) => [id, store.newId()]))
  const newId = (id: string) => newIds.get(id) ?? store.newId()
  const contractorOf = ({ contractorId }: { contractorId: string | null }) => ({
    contractorId: newIds.get(contractorId ?? "") ?? null,
  })

  const rows: Row[] = [
    make.newProjectRow(copy, owner, { ...make.projectValues(project), deletedAt: null }),
  ]
  for (const contractor of contractors) {
    rows.push(make.newContractorRow(copy, newId(contractor.id), make.contractorValues(contractor)))
  }
  for (const item of items) {
    const values = { ...make.itemValues(item), ...contractorOf(item) }
    rows.push(
      make.newItemRow(copy, { ...item, id: newId(item.id) }, values, new Date(item.createdAt)),
    )
  }
  for (const draft of drafts) {
    rows.push({ type: "draft", record: { ...draft, ...contractorOf(draft), id: newId(draft.id) } })
  }

  const livePhotos = photos.filter((photo) => !photo.deletedAt)
  for (const [index, photo] of livePhotos.entries()) {
    const row = await copyPhoto(source, copy, { ...photo, itemId: newId(photo.itemId) })
    const ofDraft = drafts.some(({ id }) => id === photo.itemId)
    if (row) rows.push(ofDraft ? { ...row, draft: true } : row)
    onProgress?.(index + 1, livePhotos.length)
  }
  return rows
}

/** A photo with no file here is left out, since it could never be more than a placeholder. */
async function copyPhoto(
  source: ProjectRef,
  copy: ProjectRef,
  photo: DevicePhoto,
): Promise<PhotoRow | undefined> {
  const copyImage = (original: boolean) =>
    copy.store.photos.copyFrom(source.store.photos, imageOf(source.id, photo, original), copy.id)

  // Of a colleague's photo that she marked up, the phone may have only the marked copy.
  const localPath = (await copyImage(true)) ?? (await copyImage(false))
  if (!localPath) return undefined

  const fixed = { ...photo, id: copy.store.newId() }
  const row = make.newPhotoRow(copy, fixed, localPath, new Date(photo.createdAt))
  const markupPath = photo.markup && (await copyImage(false))
  return photo.markup && markupPath
    ? withMarkup(copy.store, row, photo.markup.marks, markupPath)
    : row
}
