import { formatInstant } from "@fixvouch/domain"
import { CloudAlert, CloudCheck, CloudOff, CloudUpload, Smartphone } from "lucide-react-native"
import { awaitsSync, type ProjectSummary } from "@/store/summary"
import type { SyncState } from "@/sync/sync"

const SAFE = "Your work is safe on this phone."

/** How sync stands, for the top of the Sync screen. A guest has no state. */
export function syncHeadline(state: SyncState | null, summaries: ProjectSummary[]) {
  if (!state) {
    const message = "Guest projects are never uploaded. Sign in to share work and keep it online."
    return { icon: Smartphone, title: "On this phone only", message }
  }

  const { problem, lastSyncedAt } = state
  const held = summaries.filter(awaitsSync)
  if (problem?.code === "signed_out") {
    return { icon: CloudAlert, title: "You have been signed out", message: SAFE }
  }
  if (problem?.code === "offline") {
    const message = held.length > 0 ? SAFE : "Nothing is waiting to be sent."
    return { icon: CloudOff, title: "You're offline", message }
  }
  if (problem)
    return { icon: CloudAlert, title: "Sync failed", message: `${problem.message} ${SAFE}` }

  if (held.some(({ unsent }) => unsent.failed + unsent.refused > 0 || unsent.waiting === 0)) {
    return { icon: CloudAlert, title: "Some work is not sent", message: SAFE }
  }
  if (held.length > 0 || !lastSyncedAt) {
    return { icon: CloudUpload, title: "Syncing", message: "You can carry on working." }
  }
  const message = `Last synced ${formatInstant(lastSyncedAt)}`
  return { icon: CloudCheck, title: "Everything is sent", message }
}
