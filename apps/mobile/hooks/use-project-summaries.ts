import { useStore } from "zustand"
import type { ProjectSummary } from "@/store/summary"
import { useDevice } from "./use-device"
import { useSession, useSessionState } from "./use-session"

/** Every project on the phone. A deleted or removed one is here while it holds unsent work. */
export function useProjectSummaries(): ProjectSummary[] {
  const guest = useStore(useDevice().guest.state, (state) => state.summaries)
  const account = useSessionState(useSession()?.store.state, (state) => state.summaries)
  return Object.values({ ...guest, ...account })
}
