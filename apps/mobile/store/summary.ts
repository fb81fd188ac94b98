import {
  can,
  countByStatus,
  type People,
  type Project,
  type Role,
  type StatusCounts,
} from "@fixvouch/domain"
import type { Row } from "./rows"
import { shownItem, shownRecord } from "./shown"
import { type Unsent, unsentOf } from "./unsent"

/** What the project list and sync need to know of a project without loading its records. */
export interface ProjectSummary {
  project: Project
  role: Role
  people: People
  counts: StatusCounts
  /** How many records exist only on this device, by state. */
  unsent: Record<Unsent["state"] | "drafts", number>
  /** Stored values that could not be read. They are kept. */
  unreadable: number
  cursor?: string
  /** Made for the first push. */
  deviceId?: string
  /** The first pull is still under way. */
  arriving?: boolean
  /** Which photos are fetched for offline use. */
  keep?: "thumbnails" | "all"
  /** The user has lost access. Only her own unsent work is left, unless it is `aheadOfServer`. */
  removed?: boolean
  /** The server lacks some of it, and she cannot ask what, so all of it counts as unsent. */
  aheadOfServer?: boolean
  copiedFrom?: string
}

export function emptySummary(project: Project): ProjectSummary {
  return {
    project,
    role: project.legacy ? "viewer" : "owner",
    people: {},
    counts: countByStatus([]),
    unsent: { waiting: 0, failed: 0, refused: 0, drafts: 0 },
    unreadable: 0,
  }
}

export function holdsUnsentWork(summary: ProjectSummary): boolean {
  return awaitsSync(summary) || summary.unsent.drafts > 0
}

/** After a restore of the server, a phone that has only ever read the project has nothing to give. */
export function mayHoldLostWork(summary: ProjectSummary): boolean {
  return can(summary.role, "edit") || summary.deviceId !== undefined || holdsUnsentWork(summary)
}

/** A draft is not for sending, so it counts only once its project can no longer be opened. */
export function awaitsSync({ unsent, removed, aheadOfServer, project }: ProjectSummary): boolean {
  const strandedDrafts = removed || project.deletedAt ? unsent.drafts : 0
  return aheadOfServer || unsent.waiting + unsent.failed + unsent.refused + strandedDrafts > 0
}

/** The summary after some rows have replaced others. */
export function recount(
  summary: ProjectSummary,
  replaced: Row[],
  added: Row[],
  synced: boolean,
): ProjectSummary {
  const next = { ...summary, counts: { ...summary.counts }, unsent: { ...summary.unsent } }
  const count = (row: Row, by: number) => {
    const item = row.type === "item" && shownItem(row)
    if (item && !item.deletedAt) next.counts[item.status] += by
    const state = row.type === "draft" ? "drafts" : synced && unsentOf(row)?.state
    if (state) next.unsent[state] += by
  }

  for (const row of replaced) count(row, -1)
  for (const row of added) {
    count(row, 1)
    if (row.type === "project") next.project = shownRecord(row)
  }
  return next
}
