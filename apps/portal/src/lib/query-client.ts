import { QueryClient } from "@tanstack/react-query"
import { notifyError } from "./notices"

/** How often an open page asks for what colleagues and contractors have done. */
export const REFRESH_MS = 15_000

// With `networkMode: "always"`, a call without a connection fails and says so, and does not wait.
export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: "always", refetchOnReconnect: true, retry: false },
    mutations: { networkMode: "always", onError: (error) => notifyError(error) },
  },
})
