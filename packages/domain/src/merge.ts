// How the server settles edits from many devices: per field, the later edit wins.
import type { Edit, ItemValues } from "./changes"
import { editItem } from "./edit-item"
import type { Item } from "./records"

/** One edit that the server has applied to a record. */
export interface LogEntry {
  id: string
  deviceId: string
  /** On the server's clock. */
  at: number
  version: number
  /** The fields whose stored value came from this edit. */
  fields: string[]
}

/** A record with the log that the server keeps beside it. */
export interface Logged<T> {
  record: T
  log: LogEntry[]
}

/** One write to a project: its version, and the server's time. */
interface Write {
  version: number
  now: number
}

export interface Push extends Write {
  deviceId: string
  /** The device's clock when it sent the push. */
  sentAt: number
}

interface Editable {
  updatedAt: string
  deletedAt: string | null
}

// An entry that holds no field serves only to spot a repeat, and repeats are of recent edits.
const RECENT_ENTRIES = 500

/** When an edit was made, on the server's clock. */
export function serverTime(deviceTime: number, { sentAt, now }: Push): number {
  return Math.max(0, now - Math.max(0, sentAt - deviceTime))
}

export function mergeEdits<T extends Editable>(
  stored: Logged<T>,
  edits: Edit<Partial<NoInfer<T>>>[],
  push: Push,
): Logged<T> {
  return merge(stored, edits, push, (record, values) => ({ ...record, ...values }))
}

export function mergeItemEdits(
  stored: Logged<Item>,
  edits: Edit<ItemValues>[],
  push: Push,
): Logged<Item> {
  return merge(stored, edits, push, (item, values, wins) => editItem(item, values, !wins("closed")))
}

/**
 * Notes a value that the server set, so that an older offline edit loses to it: `contractorId`
 * when sending assigns an item, and `closed` for a submission or a decision.
 */
export function logServerEdit(
  log: LogEntry[],
  field: keyof ItemValues,
  { version, now }: Write,
): LogEntry[] {
  return append(log, { id: "", deviceId: "", at: now, version, fields: [field] })
}

function merge<T extends Editable, Values extends Partial<Editable>>(
  stored: Logged<T>,
  edits: Edit<Values>[],
  push: Push,
  apply: (record: T, values: Partial<Values>, wins: (field: string) => boolean) => T,
): Logged<T> {
  let { record, log } = stored
  for (const edit of edits) {
    if (log.some((entry) => entry.id === edit.id)) continue

    const madeAt = serverTime(edit.at, push)
    const holderOf = (field: string) => log.find((entry) => entry.fields.includes(field))
    // Whatever the clocks say, an edit beats a value that its device had seen or had written.
    const wins = (field: string) => {
      const holder = holderOf(field)
      if (!holder || holder.deviceId === push.deviceId) return true
      return edit.seen >= holder.version || madeAt > holder.at
    }

    const values: Partial<Values> = {}
    let at = madeAt
    for (const field in edit.values) {
      if (!wins(field)) continue
      values[field] = edit.values[field]
      at = Math.max(at, holderOf(field)?.at ?? 0)
    }

    const fields = Object.keys(values)
    if (fields.length > 0) {
      record = dated(apply(record, values, wins), new Date(at).toISOString(), values)
    }
    log = append(log, { id: edit.id, deviceId: push.deviceId, at, version: push.version, fields })
  }
  return { record, log }
}

function dated<T extends Editable>(record: T, instant: string, values: Partial<Editable>): T {
  return {
    ...record,
    updatedAt: instant > record.updatedAt ? instant : record.updatedAt,
    deletedAt: values.deletedAt ? instant : record.deletedAt,
  }
}

function append(log: LogEntry[], added: LogEntry): LogEntry[] {
  const earlier = log
    .map((entry) => ({
      ...entry,
      fields: entry.fields.filter((field) => !added.fields.includes(field)),
    }))
    .filter((entry, index) => entry.fields.length > 0 || index > log.length - RECENT_ENTRIES)
  return [...earlier, added]
}
