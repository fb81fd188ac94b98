import { useMutation } from "@tanstack/react-query"
import { requireSession, useSession } from "./use-session"

/** Props for a list of synced records. The spinner waits for the records, not for their photos. */
export function usePullToRefresh(synced: boolean) {
  const session = useSession()
  const { mutate, isPending } = useMutation({
    async mutationFn() {
      const { sync } = requireSession(session)
      await sync.records()
      void sync.inBackground()
    },
  })
  return synced && session ? { refreshing: isPending, onRefresh: () => mutate() } : {}
}
