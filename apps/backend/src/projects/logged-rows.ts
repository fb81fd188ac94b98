import type { LogEntry, Logged } from "@fixvouch/domain"

/** A record's row holds its edit log beside its fields. */
export type LoggedRow<T> = T & { editLog: LogEntry[] }

export function fromRow<T>({ editLog, ...record }: LoggedRow<T>) {
  return { record, log: editLog }
}

/** For `json_to_recordset`, which saves any number of records in one statement. */
export function toRowsJson<T>(records: Logged<T>[]): string {
  return JSON.stringify(records.map(({ record, log }) => ({ editLog: log, ...record })))
}
