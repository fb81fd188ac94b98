// The server sends no time for each field, so the device notes when it sees one change. If the
// server then loses the value, the device can send it again without beating a later edit.
import { contractorValues, itemValues, projectValues } from "../store/new-rows"
import { type EditableRow, isEditable, type Row } from "../store/rows"

/** `row` holds the server's new copy of the record that `before` held. */
export function withChangeTimes(row: Row, before: Row | undefined): Row {
  if (!isEditable(row) || !isEditable(before)) return row
  const { createdAt, updatedAt } = row.record
  const changed = updatedAt === createdAt ? [] : differingFields(before, row)
  if (changed.length === 0) return row

  const times = Object.fromEntries(changed.map((field) => [field, updatedAt]))
  return { ...row, changedAt: { ...row.changedAt, ...times } }
}

function differingFields(before: EditableRow, after: EditableRow): string[] {
  const [was, is] = [valuesOf(before), valuesOf(after)]
  const fields = Object.keys(is).filter((field) => is[field] !== was[field])
  return markupKeyOf(before) === markupKeyOf(after) ? fields : [...fields, "markup"]
}

function markupKeyOf({ type, record }: EditableRow) {
  return type === "photo" ? record.markup?.remoteKey : undefined
}

/** What an edit can set of the server's copy, apart from a photo's files. */
export function valuesOf({ type, record }: EditableRow): Record<string, unknown> {
  switch (type) {
    case "project":
      return projectValues(record)
    case "contractor":
      return contractorValues(record)
    case "item":
      return itemValues(record)
    case "photo":
      return { deletedAt: record.deletedAt }
  }
}
