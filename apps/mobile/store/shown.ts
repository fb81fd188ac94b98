// A record as screens show it: the server's last copy with the unsent edits laid over it.
import { type Edit, editItem, type Item, type Photo } from "@fixvouch/domain"
import type { ItemRow, PhotoRow, Row } from "./rows"

export interface DevicePhoto extends Photo {
  localPath: string | null
  markupPath: string | null
  uploadState: "local" | "uploading" | "uploaded" | "failed"
}

export function shownRecord<T>(row: { record: T; edits: Edit<Partial<NoInfer<T>>>[] }): T {
  return row.edits.reduce((record, edit) => ({ ...record, ...edit.values }), row.record)
}

export function shownItem({ record, edits }: ItemRow): Item {
  return edits.reduce((item, edit) => editItem(item, edit.values), record)
}

export function shownPhoto(row: PhotoRow): DevicePhoto {
  const photo = shownRecord(row)
  return {
    localPath: row.localPath ?? null,
    markupPath: ownMarkupPath(row, photo),
    uploadState: nextUpload(row, photo) ? (row.upload?.state ?? "local") : "uploaded",
    ...photo,
  }
}

/** The local marked copy no longer counts once a colleague's markup has replaced it. */
function ownMarkupPath({ markupPath, markupKey }: PhotoRow, { markup }: Photo): string | null {
  if (!markup || !markupPath) return null
  return markup.remoteKey === null || markup.remoteKey === markupKey ? markupPath : null
}

/** The path of the photo's next file that the server lacks. */
export function nextUpload(row: PhotoRow, photo: Photo = shownRecord(row)): string | undefined {
  if (row.localPath && !photo.remoteKey && !photo.deletedAt) return row.localPath
  return photo.markup?.remoteKey === null ? row.markupPath : undefined
}

/** For a guest, whose edits go nowhere. */
export function withEditsApplied(row: Row, updatedAt: string): Row {
  switch (row.type) {
    case "project":
    case "contractor":
    case "photo":
      return applied(row, shownRecord<object>(row), updatedAt)
    case "item":
      return applied(row, shownItem(row), updatedAt)
    default:
      return row
  }
}

function applied<R extends Row>(row: R, shown: object, updatedAt: string): R {
  return { ...row, record: { ...row.record, ...shown, updatedAt }, edits: [] }
}
