import { useState } from "react"
import { notify } from "@/lib/notify"
import { requireSession, useSession } from "./use-session"

/**
 * Props for a `RefreshControl`. It stops its spinner unless the very next render says `refreshing`,
 * and a mutation's state comes a moment too late for that.
 */
export function useRefreshControl(refresh: () => Promise<unknown>) {
  const [refreshing, setRefreshing] = useState(false)

  function onRefresh() {
    setRefreshing(true)
    void refresh()
      .catch(notify.error)
      .finally(() => setRefreshing(false))
  }

  return { refreshing, onRefresh }
}

/** Props for a list of synced records. The spinner waits for the records, not for their photos. */
export function usePullToRefresh(synced: boolean) {
  const session = useSession()
  const { refreshing, onRefresh } = useRefreshControl(async () => {
    const { sync } = requireSession(session)
    await sync.records()
    void sync.inBackground()
  })
  return synced && session ? { refreshing, onRefresh } : {}
}
