import { ApiError } from "@fixvouch/api"
import type { PhotoSize } from "@fixvouch/domain"
import pLimit from "p-limit"
import type { ImageRef } from "@/store/photo-folder"
import type { PhotoDownloads } from "@/sync/photo-downloads"

const AT_ONCE = 4

interface Watcher {
  signal: AbortSignal
  onProgress: (fraction: number) => void
}

/** Fetches as many of the images as it can. Once the server fails to answer, it tries no more. */
export async function fetchImages(
  downloads: PhotoDownloads,
  wanted: { image: ImageRef; size: PhotoSize }[],
  { signal, onProgress }: Watcher,
): Promise<void> {
  let done = 0
  let failure: unknown
  await pLimit(AT_ONCE).map(wanted, async ({ image, size }) => {
    if (failure || signal.aborted) return
    await downloads.fetch(image, size).catch((error: unknown) => (failure = error))
    onProgress(++done / wanted.length)
  })
  // A full phone is for the user to mend, and no reason to leave gaps.
  if (failure && !(failure instanceof ApiError)) throw failure
}
