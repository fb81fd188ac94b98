import { skipToken, useQuery } from "@tanstack/react-query"
import { useSession } from "./use-session"

/** Reads the account again when a screen opens. For a guest it does nothing. */
export function useFreshAccount() {
  const session = useSession()
  return useQuery({
    queryKey: ["account", session?.userId],
    queryFn: session ? () => session.sync.readOverview() : skipToken,
  })
}
