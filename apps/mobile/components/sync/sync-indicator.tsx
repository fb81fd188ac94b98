import { useNavigation } from "@react-navigation/native"
import { View } from "react-native"
import { Badge, Touchable } from "@/components/ui"
import { CloudAlert, CloudCheck, CloudOff, CloudUpload, Smartphone } from "@/components/ui/icons"
import { useProjectSummaries } from "@/hooks/use-project-summaries"
import { useSyncState } from "@/hooks/use-session"
import { syncStanding } from "@/lib/sync-standing"

const BADGES = {
  signedOut: { label: "Sign in to sync", tone: "danger", icon: CloudAlert },
  offline: { label: "Offline", tone: "neutral", icon: CloudOff },
  failed: { label: "Sync failed", tone: "danger", icon: CloudAlert },
  stuck: { label: "Sync needs you", tone: "danger", icon: CloudAlert },
  sending: { label: "Syncing", tone: "info", icon: CloudUpload },
  done: { label: "Synced", tone: "neutral", icon: CloudCheck },
} as const

interface SyncIndicatorProps {
  /** False over guest work, which is never uploaded. */
  synced: boolean
}

/** Says whether the server has everything, and opens the Sync screen. */
export function SyncIndicator({ synced }: SyncIndicatorProps) {
  const navigation = useNavigation()
  const state = useSyncState()
  const summaries = useProjectSummaries()
  if (!synced) {
    return (
      <View className="min-h-12 justify-center">
        <Badge icon={Smartphone} label="On this phone only" />
      </View>
    )
  }
  if (!state) return null

  const standing = syncStanding(state, summaries)
  const waiting = summaries.reduce((sum, { unsent }) => sum + unsent.waiting + unsent.failed, 0)
  return (
    <Touchable
      accessibilityHint="Opens Sync"
      className="min-h-12 justify-center"
      onPress={() => navigation.navigate("Sync")}
    >
      {standing === "offline" && waiting > 0 ? (
        <Badge icon={CloudOff} tone="warning" label={`Offline, ${waiting} to sync`} />
      ) : (
        <Badge {...BADGES[standing]} />
      )}
    </Touchable>
  )
}
