import { type Edit, MAX_CHANGE_EDITS, type PhotoValues } from "@fixvouch/domain"
import type { RecordStore } from "./record-store"
import type { EditableRow } from "./rows"

type ValuesOf<R extends EditableRow> = R["edits"][number]["values"]

/** The row with one more unsent edit. It replaces earlier unsent values, and gets a fresh try. */
export function withEdit<R extends EditableRow>(
  store: RecordStore,
  row: R,
  values: ValuesOf<R>,
  at = store.now().getTime(),
): R {
  const earlier = withoutFields(row.edits, Object.keys(values))
  const edit = { id: store.newId().slice(-12), at, seen: row.record.version, values }
  return withEdits(row, [...withinLimit(earlier), edit])
}

/** A refusal was of the edits that the row had before, so it goes with them. */
export function withEdits<R extends EditableRow>(row: R, edits: Edit<object>[]): R {
  return row.refusal ? { ...row, edits, refusal: undefined } : { ...row, edits }
}

export function withoutFields(edits: Edit<object>[], fields: string[]): Edit<object>[] {
  return edits.map((edit) => {
    const left = Object.entries(edit.values).filter(([field]) => !fields.includes(field))
    return { ...edit, values: Object.fromEntries(left) }
  })
}

/** Names the uploaded file of an unsent markup. With null, the markup waits for an upload. */
export function withMarkupKey(edits: Edit<PhotoValues>[], remoteKey: string | null) {
  return edits.map((edit): Edit<PhotoValues> => {
    const { markup } = edit.values
    return markup ? { ...edit, values: { markup: { ...markup, remoteKey } } } : edit
  })
}

/** Makes room by dropping the oldest emptied edit. The first stays, as it dates a new record. */
function withinLimit(edits: Edit<object>[]): Edit<object>[] {
  if (edits.length < MAX_CHANGE_EDITS) return edits
  const spent = edits.find((edit, index) => index > 0 && Object.keys(edit.values).length === 0)
  return edits.filter((edit) => edit !== spent)
}

/**
 * The row with an edit of the values that differ from those shown, or nothing. Saving a field that
 * the user did not change would beat a colleague's edit to it.
 */
export function withChanges<R extends EditableRow>(
  store: RecordStore,
  row: R,
  shown: object,
  values: ValuesOf<R>,
): R[] {
  const current = new Map<string, unknown>(Object.entries(shown))
  const changed = Object.entries(values).filter(
    ([field, value]) => value !== undefined && value !== current.get(field),
  )
  return changed.length > 0 ? [withEdit(store, row, Object.fromEntries(changed))] : []
}
