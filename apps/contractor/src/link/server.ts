// The page's calls. The API package's client would be most of the page's weight, so only its types
// are used here.
import type { Upload, Visit, VisitItem, Work } from "@fixvouch/api"
import { answerTo, call, sendFile } from "./requests"

/** Sent from the top of index.html. */
declare const firstOpening: XMLHttpRequest
let isFirst = true

export function openLink(pin?: string): Promise<Visit> {
  if (!isFirst) return call("POST", "/visits", { token: location.hash.slice(1), pin })
  isFirst = false
  return answerTo(firstOpening)
}

export function listItems(linkId: string): Promise<VisitItem[]> {
  return call("GET", `/visits/${linkId}/items`)
}

export function uploadPhoto(
  target: { linkId: string; itemId: string; uploadId: string },
  jpeg: Blob,
  onProgress: (fraction: number) => void,
): Promise<Upload> {
  return sendFile(`/media?${new URLSearchParams(target)}`, jpeg, onProgress)
}

export function removeUpload(linkId: string, uploadId: string): Promise<unknown> {
  return call("DELETE", `/visits/${linkId}/uploads/${uploadId}`)
}

export function submitWork({ linkId, ...work }: Work): Promise<VisitItem> {
  return call("POST", `/visits/${linkId}/submissions`, work)
}
