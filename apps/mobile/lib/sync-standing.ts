import { awaitsSync, type ProjectSummary } from "@/store/summary"
import type { SyncState } from "@/sync/sync"

/** How sync stands, in a word. `stuck` work needs a retry or a decision. */
export function syncStanding({ problem, lastSyncedAt }: SyncState, summaries: ProjectSummary[]) {
  if (problem?.code === "signed_out") return "signedOut"
  if (problem) return problem.code === "offline" ? "offline" : "failed"

  const held = summaries.filter(awaitsSync).map(({ unsent }) => unsent)
  if (held.some(({ failed, refused, waiting }) => failed + refused > 0 || waiting === 0))
    return "stuck"
  return held.length > 0 || !lastSyncedAt ? "sending" : "done"
}
