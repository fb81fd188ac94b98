import type { Tone } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import {
  CloudAlert,
  CloudCheck,
  CloudOff,
  CloudUpload,
  type LucideIcon,
  Smartphone,
} from "lucide-react-native"
import { Badge, Touchable } from "@/components/ui"
import { useProjectSummaries } from "@/hooks/use-project-summaries"
import { useSyncState } from "@/hooks/use-session"
import type { ProjectSummary } from "@/store/summary"
import type { Unsent } from "@/store/unsent"
import type { SyncState } from "@/sync/sync"

interface SyncIndicatorProps {
  /** False over guest work, which is never uploaded. */
  synced: boolean
}

/** Says whether the server has everything, and opens the Sync screen. */
export function SyncIndicator({ synced }: SyncIndicatorProps) {
  const navigation = useNavigation()
  const state = useSyncState()
  const summaries = useProjectSummaries()
  if (!synced) return <Badge icon={Smartphone} label="On this phone only" />
  if (!state) return null

  return (
    <Touchable
      accessibilityHint="Opens Sync"
      className="min-h-12 justify-center"
      onPress={() => navigation.navigate("Sync")}
    >
      <Badge {...describe(state, summaries)} />
    </Touchable>
  )
}

function describe(
  { problem, lastSyncedAt }: SyncState,
  summaries: ProjectSummary[],
): { label: string; tone: Tone; icon: LucideIcon } {
  const count = (state: Unsent["state"]) =>
    summaries.reduce((sum, { unsent }) => sum + unsent[state], 0)
  const stuck = count("failed") + count("refused")
  const unsent = count("waiting") + stuck

  if (problem?.code === "offline") {
    if (unsent === 0) return { label: "Offline", tone: "neutral", icon: CloudOff }
    return { label: `Offline, ${unsent} to sync`, tone: "warning", icon: CloudOff }
  }
  if (problem?.code === "signed_out")
    return { label: "Sign in to sync", tone: "danger", icon: CloudAlert }
  if (stuck > 0) return { label: `${stuck} not synced`, tone: "danger", icon: CloudAlert }
  if (problem) return { label: "Sync failed", tone: "danger", icon: CloudAlert }
  if (unsent > 0) return { label: `${unsent} to sync`, tone: "info", icon: CloudUpload }
  if (!lastSyncedAt) return { label: "Syncing", tone: "neutral", icon: CloudUpload }
  return { label: "Synced", tone: "neutral", icon: CloudCheck }
}
