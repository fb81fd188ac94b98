// Which of a project's edits to push, and in what order.
import { type Change, CHANGE_TYPES, MAX_PUSH_CHANGES } from "@fixvouch/domain"
import { companyIdOf } from "../store/owner"
import type { ProjectRows } from "../store/project-rows"
import { type EditableRow, isEditable } from "../store/rows"

// Far below the server's limit, so that a batch also gets through on a weak signal.
const BATCH_CHARACTERS = 1_000_000

/**
 * The records to push, last first. Parents go before their children, and records that the server
 * has go before new ones, as a deletion may make room for those.
 */
export function queueOf(rows: ProjectRows): string[] {
  const rank = (row: EditableRow) => CHANGE_TYPES.indexOf(row.type) * 2 + (isNew(row) ? 1 : 0)
  return rows
    .unsentRows()
    .filter((row) => changeOf(row).edits.length > 0)
    .map((row) => ({ id: row.record.id, rank: rank(row), at: row.edits[0]?.at ?? 0 }))
    .sort((a, b) => a.rank - b.rank || a.at - b.at)
    .map(({ id }) => id)
    .reverse()
}

/** Takes the next push's changes off the queue, as they stand now. */
export function takeBatch(rows: ProjectRows, queue: string[]): Change[] {
  const changes: Change[] = []
  let characters = 0
  while (queue.length > 0 && changes.length < MAX_PUSH_CHANGES && characters < BATCH_CHARACTERS) {
    const row = rows.get(queue.pop() ?? "")
    const change = isEditable(row) && changeOf(row)
    if (!change || change.edits.length === 0) continue
    changes.push(change)
    characters += JSON.stringify(change).length
  }
  return changes
}

function isNew(row: EditableRow): boolean {
  return row.record.version === 0
}

/** A markup stays behind until its file is uploaded. */
export function changeOf(row: EditableRow): Change {
  const { type, record, edits } = row
  const { id } = record
  const ifNew = <Fixed>(fixed: Fixed) => (isNew(row) ? fixed : undefined)
  switch (type) {
    case "project":
      return { type, id, create: ifNew({ companyId: companyIdOf(record) }), edits }
    case "contractor":
      return { type, id, create: ifNew({}), edits }
    case "item": {
      const { number, reference } = record
      return { type, id, create: ifNew({ number, reference }), edits }
    }
    case "photo": {
      const { itemId, kind, width, height } = record
      const ready = edits.filter((edit) => edit.values.markup?.remoteKey !== null)
      return { type, id, create: ifNew({ itemId, kind, width, height }), edits: ready }
    }
  }
}
