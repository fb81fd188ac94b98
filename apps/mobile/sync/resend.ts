// After the server is restored from a backup, the device holds work that the server once had and
// has lost. This turns that work back into unsent edits. Links and submissions are the server's
// own, so they cannot be sent again, but a contractor's photos are, where the device has them.
import { type Api, hasCode } from "@fixvouch/api"
import type { Edit } from "@fixvouch/domain"
import { withEdit } from "../store/edits"
import * as make from "../store/new-rows"
import { withMarkup } from "../store/photo-actions"
import { imageOf } from "../store/photo-folder"
import { ProjectRows } from "../store/project-rows"
import type { ProjectRef } from "../store/record-store"
import { type EditableRow, isEditable, type PhotoRow, type Row } from "../store/rows"
import { shownPhoto } from "../store/shown"
import { mayHoldLostWork } from "../store/summary"
import { withRecords } from "./answers"
import { valuesOf } from "./change-times"
import { pullPages } from "./exchange"

interface Resend extends ProjectRef {
  /** A time on the server's clock, as the device's clock would have read it. */
  onDeviceClock: (instant: string) => Date
}

/** The fresh pull and the edits that it calls for are one write, so a crash loses neither. */
export async function resendProject(api: Api, project: ProjectRef, clockAheadMs: number) {
  if (await project.store.removeProject(project.id, { unless: mayHoldLostWork })) return

  const { onServer, cursor } = await pullAfresh(api, project.id)
  const resend: Resend = {
    ...project,
    onDeviceClock: (instant) => new Date(Date.parse(instant) + clockAheadMs),
  }

  await project.store.update(project.id, (rows) => {
    const put = new Map(onServer)
    const remove: string[] = []
    for (const row of rows.all()) {
      const { id } = row.record
      const server = onServer.get(id)
      if (isEditable(row)) put.set(id, mend(resend, row, isEditable(server) ? server : undefined))
      else if (row.type !== "draft" && !server) remove.push(id)
    }
    return { put: [...put.values()], remove, summary: { cursor } }
  })
}

async function pullAfresh(api: Api, projectId: string) {
  const onServer = new Map<string, Row>()
  let cursor: string | undefined
  try {
    await pullPages(api, { projectId }, async (page) => {
      withRecords(new ProjectRows(true), page.records).forEach((row, id) => onServer.set(id, row))
      cursor = page.cursor
    })
  } catch (error) {
    if (!hasCode(error, "not_found")) throw error
  }
  return { onServer, cursor }
}

/** The server's row or a new one, then an edit for each lost value, then the edits not yet sent. */
function mend(resend: Resend, local: EditableRow, server?: EditableRow): EditableRow {
  if (!server && local.record.version === 0) return local

  let row = server ?? recreate(resend, local)
  const lostAt = (field: string) => {
    // A value that the device never saw change may be as old as the record.
    const instant = local.changedAt?.[field] ?? (isAhead(local, server) && local.record.createdAt)
    return instant ? resend.onDeviceClock(instant) : undefined
  }
  for (const [field, value] of Object.entries(valuesOf(local))) {
    const at = value !== valuesOf(row)[field] && lostAt(field)
    if (at) row = withEdit(resend.store, row, { [field]: value }, +at)
  }
  if (row.type === "photo" && local.type === "photo") {
    row = withFiles(resend, row, local, lostAt("markup"))
  }
  return followedBy({ ...row, changedAt: local.changedAt }, local.edits)
}

/** Whether the server once gave the device a later copy of the record than any that it has now. */
function isAhead({ record }: EditableRow, server?: EditableRow): boolean {
  return !server || (record.version > 0 && record.updatedAt > server.record.updatedAt)
}

function recreate(resend: Resend, { type, record }: EditableRow): EditableRow {
  const createdAt = resend.onDeviceClock(record.createdAt)
  switch (type) {
    case "project":
      return make.newProjectRow(resend, record, {}, createdAt)
    case "contractor":
      return make.newContractorRow(resend, record.id, {}, createdAt)
    case "item":
      return make.newItemRow(resend, record, {}, createdAt)
    case "photo":
      return make.newPhotoRow(resend, record, undefined, createdAt)
  }
}

/** A photo with a local path and no remote key is uploaded, be it taken here or fetched. */
function withFiles({ store, id }: Resend, row: PhotoRow, local: PhotoRow, lostAt?: Date): PhotoRow {
  const photo = shownPhoto({ ...local, edits: [] })
  const fullSize = (original: boolean) => store.photos.pathOf(imageOf(id, photo, original), "full")
  const { markupPath, markupKey } = local
  const withPaths = { ...row, markupPath, markupKey, localPath: local.localPath ?? fullSize(true) }

  const markupIsLost = photo.markup?.remoteKey !== row.record.markup?.remoteKey
  const isRedrawn = local.edits.some((edit) => "markup" in edit.values)
  const path = fullSize(false)
  if (!lostAt || !photo.markup || !markupIsLost || isRedrawn || !path) return withPaths
  return withMarkup(store, withPaths, photo.markup.marks, path, +lostAt)
}

/** None of these edits was made in sight of what the server has now, so only their times count. */
function followedBy<R extends EditableRow>(row: R, unsent: Edit<object>[]): R {
  return { ...row, edits: [...row.edits, ...unsent].map((edit) => ({ ...edit, seen: 0 })) }
}
