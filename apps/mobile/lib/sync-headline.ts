import { formatInstant } from "@fixvouch/domain"
import { CloudAlert, CloudCheck, CloudOff, CloudUpload, Smartphone } from "@/components/ui/icons"
import { awaitsSync, type ProjectSummary } from "@/store/summary"
import type { SyncState } from "@/sync/sync"
import { syncStanding } from "./sync-standing"

const SAFE = "Your work is safe on this phone."

/** How sync stands, for the top of the Sync screen. A guest has no state. */
export function syncHeadline(state: SyncState | null, summaries: ProjectSummary[]) {
  if (!state) {
    const message = "Guest projects are never uploaded. Sign in to share work and keep it online."
    return { icon: Smartphone, title: "On this phone only", message }
  }

  const { problem, lastSyncedAt } = state
  const whileOffline = summaries.some(awaitsSync) ? SAFE : "Nothing is waiting to sync."
  const lastSynced = lastSyncedAt ? `Last synced ${formatInstant(lastSyncedAt)}` : ""
  const headlines = {
    signedOut: { icon: CloudAlert, title: "You have been signed out", message: SAFE },
    offline: { icon: CloudOff, title: "You're offline", message: whileOffline },
    failed: { icon: CloudAlert, title: "Sync failed", message: `${problem?.message} ${SAFE}` },
    stuck: { icon: CloudAlert, title: "Some work is not synced", message: SAFE },
    sending: { icon: CloudUpload, title: "Syncing", message: "You can carry on working." },
    done: { icon: CloudCheck, title: "Everything is synced", message: lastSynced },
  }
  return headlines[syncStanding(state, summaries)]
}
