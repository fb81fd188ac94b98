import { focusManager, QueryClient } from "@tanstack/react-query"
import { AppState } from "react-native"
import { notify } from "./notify"

focusManager.setEventListener((setFocused) => {
  const listener = AppState.addEventListener("change", (state) => setFocused(state === "active"))
  return () => listener.remove()
})

/** For what needs a connection. A call is tried at once and once, and its failure is shown. */
export function createQueryClient() {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: "always", gcTime: 0, retry: false },
      mutations: { networkMode: "always", gcTime: 0, onError: notify.error },
    },
  })
}
