import { ApiError, type Refusal } from "@fixvouch/api"
import { type Change, type Logged, type Push, serverTime } from "@fixvouch/domain"
import type { UserWrite } from "../projects/write-project"

/** A push while it is being applied. */
export interface PushWrite extends UserWrite {
  push: Push
  unlimited: boolean
  refusals: Refusal[]
}

export function refusalOf(id: string, error: unknown): Refusal {
  if (!(error instanceof ApiError)) throw error
  return { id, ...error.problem }
}

/**
 * Merges each change into its record, and returns the records to save. `merge` refuses a change by
 * throwing, which holds up no other.
 */
export function settle<C extends Change, T extends { id: string }>(
  write: PushWrite,
  changes: C[],
  stored: Logged<T>[],
  merge: (change: C, stored: Logged<T> | undefined) => Logged<T>,
): Logged<T>[] {
  const storedById = new Map(stored.map((logged) => [logged.record.id, logged]))
  const changed = new Map<string, Logged<T>>()
  for (const change of changes) {
    const before = changed.get(change.id) ?? storedById.get(change.id)
    try {
      const after = merge(change, before)
      if (after.log !== before?.log) changed.set(change.id, after)
    } catch (error) {
      write.refusals.push(refusalOf(change.id, error))
    }
  }
  return [...changed.values()]
}

/** What a new record starts from, and when its first edit was made. */
export function creationOf<Fixed>(
  { type, create, edits }: Pick<Change, "type" | "edits"> & { create?: Fixed },
  push: Push,
) {
  if (!create) throw new ApiError("not_found", `The server does not have this ${type}.`)
  const createdAt = new Date(serverTime(edits[0]?.at ?? push.sentAt, push)).toISOString()
  return { fixed: create, createdAt }
}

export function touches(change: Change, field: string): boolean {
  return change.edits.some((edit) => field in edit.values)
}
