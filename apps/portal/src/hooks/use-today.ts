import { dayOf } from "@fixvouch/domain"
import { useSyncExternalStore } from "react"

function everyMinute(listener: () => void): () => void {
  const timer = setInterval(listener, 60_000)
  return () => clearInterval(timer)
}

/** The calendar day, also in a tab that stays open overnight. */
export function useToday(): string {
  return useSyncExternalStore(everyMinute, () => dayOf(new Date()))
}
