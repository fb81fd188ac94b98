import { createStore } from "zustand"

export interface FinishedReport {
  fileName: string
  bytes: Uint8Array<ArrayBuffer>
}

/** What the Report screen hands to its preview. It is far too large to be a route's param. */
export const finishedReport = createStore<FinishedReport | null>(() => null)
