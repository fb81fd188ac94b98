import {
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
  deviceId?: string
  /** The first pull is still under way. */
  arriving?: boolean
  /** Which photos are fetched for offline use. */
  keep?: "thumbnails" | "all"
  /** The user has lost access. Only her own unsent work is left. */
  removed?: boolean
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

export function holdsUnsentWork({ unsent }: ProjectSummary): boolean {
  return Object.values(unsent).some((count) => count > 0)
}

/** A draft is not for sending, so it counts only once its project can no longer be opened. */
export function awaitsSync({ unsent, removed, project }: ProjectSummary): boolean {
  const strandedDrafts = removed || project.deletedAt ? unsent.drafts : 0
  return unsent.waiting + unsent.failed + unsent.refused + strandedDrafts > 0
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
