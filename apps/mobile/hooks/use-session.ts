import type { Account } from "@fixvouch/api"
import { createStore, type StoreApi, useStore } from "zustand"
import type { Session } from "@/session/device"
import type { SyncState } from "@/sync/sync"
import { useDevice } from "./use-device"

type Readable<State> = Pick<StoreApi<State>, "getState" | "getInitialState" | "subscribe">

const NOBODY = createStore(() => null)

/** Null for a guest. */
export function useSession(): Session | null {
  return useStore(useDevice().state, (state) => state.session)
}

/** For an action that is offered only to someone who is signed in. */
export function requireSession(session: Session | null): Session {
  if (!session) throw new Error("Sign in to carry on.")
  return session
}

/** Part of some state that exists only while someone is signed in. */
export function useSessionState<State, T>(
  state: Readable<State> | undefined,
  select: (state: State) => T,
): T | null {
  const source: Readable<State | null> = state ?? NOBODY
  return useStore(source, (current) => (current === null ? null : select(current)))
}

export function useAccount(): Account | null {
  return useSessionState(useSession()?.sync.state, (state) => state.account)
}

export function useSyncState(): SyncState | null {
  return useSessionState(useSession()?.sync.state, (state) => state)
}
