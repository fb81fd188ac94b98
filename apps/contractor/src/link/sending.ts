// Takes the drafts to the server, one request at a time. Any step can be repeated.
import type { Visit, VisitItem } from "@fixvouch/api"
import { PHOTO_MISSING_MESSAGE } from "@fixvouch/domain"
import { signal } from "@preact/signals"
import { notify } from "../lib/notice"
import { addRefusal, changeDraft, discardDraft, draftOf, type QueuedSubmission } from "./drafts"
import { forgetPhoto, readPhoto } from "./photo-files"
import { problemOf } from "./requests"
import * as server from "./server"
import { isToDo, showItem } from "./visit"

export const uploading = signal<{ id: string; fraction: number } | null>(null)

/** The next request that an item's draft calls for, if any. */
export function nextSend({ linkId }: Visit, item: VisitItem): (() => Promise<void>) | undefined {
  const draft = draftOf(item.id)
  if (!draft || !isToDo(item)) return undefined

  const { submission } = draft
  const [removedId] = draft.removedIds
  const [unsentId] = draft.unsentIds
  if (removedId) return () => remove(linkId, item, removedId)
  if (unsentId) return () => upload(linkId, item, unsentId)
  return submission ? () => submit(item, submission) : undefined
}

/** Settles the queued submissions that a fresh list shows to have arrived, or to be too late. */
export function settleSubmissions({ linkId, items }: Visit): void {
  for (const item of items) {
    const submission = draftOf(item.id)?.submission
    if (!submission) continue

    if (item.rounds.some((round) => round.id === submission.id)) finish(item)
    else if (submission.linkId !== linkId) holdBack(item, "This was not sent. Submit it again.")
    else if (!isToDo(item)) {
      holdBack(item, "Your answer was not sent: someone else dealt with this item first.")
    }
  }
}

async function remove(linkId: string, item: VisitItem, id: string): Promise<void> {
  await server.removeUpload(linkId, id)
  showItem({ ...item, uploads: item.uploads.filter((other) => other.id !== id) })
  changeDraft(item.id, ({ removedIds }) => ({ removedIds: without(removedIds, id) }))
  await forgetPhoto(id)
}

async function upload(linkId: string, item: VisitItem, id: string): Promise<void> {
  if (!item.uploads.some((other) => other.id === id)) {
    await sendPhoto(linkId, item, id).catch((error) => holdBack(item, refusalIn(error)))
  }
  changeDraft(item.id, ({ unsentIds }) => ({ unsentIds: without(unsentIds, id) }))
  await forgetPhoto(id)
}

async function sendPhoto(linkId: string, item: VisitItem, id: string): Promise<void> {
  const jpeg = await readPhoto(id)
  if (!jpeg) return holdBack(item, "The browser lost a photo before it was sent. Add it again.")

  const target = { linkId, itemId: item.id, uploadId: id }
  const { remoteKey } = await server
    .uploadPhoto(target, jpeg, (fraction) => (uploading.value = { id, fraction }))
    .finally(() => (uploading.value = null))
  showItem({ ...item, uploads: [...item.uploads, { id, key: remoteKey }] })
}

async function submit(item: VisitItem, { id, linkId, note, photoIds }: QueuedSubmission) {
  const photoKeys = item.uploads.filter((one) => photoIds.includes(one.id)).map((one) => one.key)
  if (photoKeys.length < photoIds.length) return holdBack(item, PHOTO_MISSING_MESSAGE)

  try {
    showItem(
      await server.submitWork({ linkId, itemId: item.id, submissionId: id, note, photoKeys }),
    )
    finish(item)
  } catch (error) {
    holdBack(item, refusalIn(error))
  }
}

function finish(item: VisitItem): void {
  discardDraft(item.id)
  notify(`Item #${item.number} submitted for review`)
}

/** Hands the form back with a sentence, so that nothing goes out short of what he meant to send. */
function holdBack(item: VisitItem, sentence: string): void {
  changeDraft(item.id, () => ({ submission: null }))
  addRefusal(item.id, sentence)
}

/** The sentence of a refusal that no retry can mend. Any other error is thrown on. */
function refusalIn(error: unknown): string {
  const { code, message } = problemOf(error)
  if (["invalid", "too_large", "not_an_image"].includes(code)) return message
  throw error
}

function without(ids: string[], id: string): string[] {
  return ids.filter((other) => other !== id)
}
