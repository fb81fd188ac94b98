import { dayOf } from "@fixvouch/domain"
import { useSyncExternalStore } from "react"
import { AppState } from "react-native"
import { useServices } from "./use-device"

function onReturn(check: () => void) {
  const listener = AppState.addEventListener("change", check)
  return () => listener.remove()
}

/** Today's calendar day. It moves on for a screen that was left open overnight. */
export function useToday(): string {
  const { now } = useServices()
  return useSyncExternalStore(onReturn, () => dayOf(now()))
}
