// What the contractor has done to an item and the server does not have yet. It is saved at every
// change, because opening the camera can reload the page.
import type { VisitItem } from "@fixvouch/api"
import { type Signal, signal } from "@preact/signals"

export interface QueuedSubmission {
  id: string
  linkId: string
  note: string
  photoIds: string[]
}

export interface Draft {
  note: string
  /** Photos that are still to be uploaded. */
  unsentIds: string[]
  /** Photos that the server is still to forget. */
  removedIds: string[]
  submission: QueuedSubmission | null
  /** A sentence for each photo or submission that was refused. */
  refusals: string[]
}

const BLANK: Draft = { note: "", unsentIds: [], removedIds: [], submission: null, refusals: [] }

const drafts = new Map<string, Signal<Draft | null>>()

// By item and not by link, so that a new link to the same item finds the unsent work.
const storageKey = (itemId: string) => `fixvouch.draft.${itemId}`

export function draftOf(itemId: string): Draft | null {
  return signalOf(itemId).value
}

export function changeDraft(itemId: string, change: (draft: Draft) => Partial<Draft>): void {
  const draft = draftOf(itemId) ?? BLANK
  save(itemId, { ...draft, ...change(draft) })
}

export function discardDraft(itemId: string): void {
  save(itemId, null)
}

export function addRefusal(itemId: string, sentence: string): void {
  changeDraft(itemId, ({ refusals }) => ({ refusals: [...new Set([...refusals, sentence])] }))
}

/** The photos of the item's next submission. One without a key is not uploaded yet. */
export function photosOf(item: VisitItem): { id: string; key: string | null }[] {
  const { unsentIds, removedIds } = draftOf(item.id) ?? BLANK
  const uploaded = item.uploads.filter(({ id }) => !removedIds.includes(id))
  const unsent = unsentIds.filter((id) => !uploaded.some((upload) => upload.id === id))
  return [...uploaded, ...unsent.map((id) => ({ id, key: null }))]
}

function signalOf(itemId: string): Signal<Draft | null> {
  const draft = drafts.get(itemId) ?? signal(load(itemId))
  drafts.set(itemId, draft)
  return draft
}

// Some in-app browsers have no storage. The page still works there, until it is reloaded.

function load(itemId: string): Draft | null {
  try {
    return JSON.parse(localStorage.getItem(storageKey(itemId)) ?? "null")
  } catch {
    return null
  }
}

/** False once a draft could not be saved. */
export const survivesReload = signal(true)

function save(itemId: string, draft: Draft | null): void {
  signalOf(itemId).value = draft
  try {
    if (draft) localStorage.setItem(storageKey(itemId), JSON.stringify(draft))
    else localStorage.removeItem(storageKey(itemId))
  } catch {
    survivesReload.value = false
  }
}
