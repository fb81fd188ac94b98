// How the server's answers change the device's rows.
import type { Problem, Refusal } from "@fixvouch/api"
import type { Change, ProjectRecords } from "@fixvouch/domain"
import { withEdits, withMarkupKey, withoutFields } from "../store/edits"
import type { ProjectRows } from "../store/project-rows"
import { type EditableRow, isEditable, type PhotoRow, type Row } from "../store/rows"
import { withChangeTimes } from "./change-times"
import { changeOf } from "./outbox"

/** Rows with the server's new copies, and the unsent edits still laid over them. */
export function withRecords(rows: ProjectRows, records: ProjectRecords): Map<string, Row> {
  const { project } = records
  const received: Row[] = [
    { type: "project", edits: [], ...rows.find("project", project.id), record: project },
  ]
  for (const record of records.contractors) {
    received.push({ type: "contractor", edits: [], ...rows.find("contractor", record.id), record })
  }
  for (const record of records.items) {
    received.push({ type: "item", edits: [], ...rows.find("item", record.id), record })
  }
  for (const record of records.photos) {
    received.push({ type: "photo", edits: [], ...rows.find("photo", record.id), record })
  }
  for (const record of records.submissions) received.push({ type: "submission", record })
  for (const record of records.events) received.push({ type: "event", record })
  return new Map(
    received.map((row) => [row.record.id, withChangeTimes(row, rows.get(row.record.id))]),
  )
}

/** Drops the edits that the server took, but none made since. Refused ones stay, with the reason. */
export function withAnswers(
  rows: ProjectRows,
  received: Map<string, Row>,
  pushed: Change[],
  refusals: Refusal[],
): Row[] {
  const problems = new Map(refusals.map(({ id, ...problem }) => [id, problem]))
  for (const change of pushed) {
    const row = received.get(change.id) ?? rows.get(change.id)
    if (!isEditable(row)) continue

    const refusal = problems.get(change.id)
    received.set(
      change.id,
      refusal ? withRefusal(row, change, refusal) : withoutEditsOf(row, change),
    )
  }
  return [...received.values()]
}

/** An edit made since the push may be the remedy, so it gets a try of its own. */
function withRefusal(row: EditableRow, pushed: Change, refusal: Problem): EditableRow {
  if (refusal.code === "file_missing" && row.type === "photo") return uploadAgain(row)
  const isAsPushed = changeOf(row).edits.at(-1)?.id === pushed.edits.at(-1)?.id
  return isAsPushed ? { ...row, refusal } : row
}

function withoutEditsOf<R extends EditableRow>(row: R, change: Change): R {
  const edits = row.edits.filter(({ id }) => !change.edits.some((pushed) => pushed.id === id))
  return withEdits(row, edits)
}

/** The server no longer has the uploads that the edits name. Without their keys, they go up again. */
function uploadAgain(row: PhotoRow): PhotoRow {
  return withEdits(row, withoutFields(withMarkupKey(row.edits, null), ["remoteKey"]))
}
