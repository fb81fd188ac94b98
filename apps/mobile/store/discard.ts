import { withDeletion } from "./photo-actions"
import type { ProjectRef } from "./record-store"
import { isEditable, type PhotoRow, type Row } from "./rows"
import { isDraft, unsentOf } from "./unsent"

/** Removes the rows that the server never had, and returns the others to the server's copy. */
export function withoutUnsent(rows: Row[]) {
  const put: Row[] = []
  const remove: string[] = []
  for (const row of rows) {
    if (!isDraft(row) && !unsentOf(row)) continue
    if (!isEditable(row) || row.record.version === 0) remove.push(row.record.id)
    else if (row.type !== "photo") put.push({ ...row, edits: [], refusal: undefined })
    else put.push({ type: "photo", record: row.record, edits: [] })
  }
  return { put, remove }
}

/** Gives up a draft, or a record's unsent edits. A new item takes its photos with it. */
export function discardUnsent({ store, id }: ProjectRef, recordIds: string[]): Promise<void> {
  return store.update(id, (rows) => {
    const named = recordIds.flatMap((recordId) => rows.get(recordId) ?? [])
    const deleted = named.filter(isAwaitedPhoto).map((row) => withDeletion(store, row))
    const chosen = withoutUnsent(named.filter((row) => !isAwaitedPhoto(row)))
    const gone = new Set(chosen.remove)
    const orphans = rows.lists().photos.filter((photo) => gone.has(photo.itemId))
    return {
      put: [...chosen.put, ...deleted],
      remove: [...gone, ...orphans.map((photo) => photo.id)],
    }
  })
}

/** The server has its record and not its file. Unless it is deleted, it stays a placeholder. */
function isAwaitedPhoto(row: Row): row is PhotoRow {
  if (row.type !== "photo" || !row.localPath || row.refusal) return false
  return row.record.version > 0 && !row.record.remoteKey
}
