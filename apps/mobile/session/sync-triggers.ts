import { addNetworkStateListener } from "expo-network"
import { AppState } from "react-native"
import type { RecordStore } from "../store/record-store"
import type { Sync } from "../sync/sync"

const AFTER_EDIT_MS = 1000
const INTERVAL_MS = 30_000

/** Starts a round whenever one may be of use. Returns a function that ends this. */
export function startSyncTriggers(sync: Sync, store: RecordStore): () => void {
  const run = () => void sync.inBackground()

  const foreground = AppState.addEventListener("change", (state) => {
    if (state === "active") run()
  })
  const reconnect = addNetworkStateListener(({ isConnected }) => {
    if (isConnected) run()
  })
  const interval = setInterval(() => {
    if (AppState.currentState === "active") run()
  }, INTERVAL_MS)

  let afterEdit: ReturnType<typeof setTimeout> | undefined
  const unsubscribe = store.state.subscribe(({ workAdded }, previous) => {
    if (workAdded === previous.workAdded) return
    clearTimeout(afterEdit)
    afterEdit = setTimeout(() => void sync.inBackground(sync.edits), AFTER_EDIT_MS)
  })

  run()
  return () => {
    foreground.remove()
    reconnect.remove()
    clearInterval(interval)
    clearTimeout(afterEdit)
    unsubscribe()
  }
}
