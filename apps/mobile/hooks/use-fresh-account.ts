import { skipToken, useQuery } from "@tanstack/react-query"
import { refreshAccount } from "@/session/change-account"
import { useSession } from "./use-session"

/** Reads the account again when a screen opens. For a guest it does nothing. */
export function useFreshAccount() {
  const session = useSession()
  return useQuery({
    queryKey: ["account", session?.userId],
    queryFn: session ? () => refreshAccount(session) : skipToken,
  })
}
