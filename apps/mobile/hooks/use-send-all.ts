import { useIsMutating, useMutation } from "@tanstack/react-query"
import { requireSession, useSession } from "./use-session"

const mutationKey = ["send-all"]

/** Sends everything now. It is busy on every button that offers it, whichever was pressed. */
export function useSendAll() {
  const session = useSession()
  const busy = useIsMutating({ mutationKey }) > 0
  const { mutate } = useMutation({
    mutationKey,
    mutationFn: () => requireSession(session).sync.sendAll(),
  })
  return { sendAll: () => mutate(), busy }
}
