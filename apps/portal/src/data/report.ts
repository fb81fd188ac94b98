import regularUrl from "@expo-google-fonts/inter/400Regular/Inter_400Regular.ttf?url"
import boldUrl from "@expo-google-fonts/inter/600SemiBold/Inter_600SemiBold.ttf?url"
import { ApiError, mediaPath } from "@fixvouch/api"
import {
  type Branding,
  OFFLINE_MESSAGE,
  type Photo,
  type PhotoSize,
  shownKey,
} from "@fixvouch/domain"
import pLimit from "p-limit"

const PARALLEL_FETCHES = 6

function failAsOffline(): never {
  throw new ApiError("offline", OFFLINE_MESSAGE)
}

/** Null if the server does not hand the file out. */
function fetchBytes(url: string, signal: AbortSignal): Promise<Uint8Array | null> {
  return fetch(url, { signal })
    .then(async (response) => (response.ok ? new Uint8Array(await response.arrayBuffer()) : null))
    .catch(failAsOffline)
}

export async function fetchFonts(signal: AbortSignal) {
  const [regular, bold] = await Promise.all(
    [regularUrl, boldUrl].map((url) => fetchBytes(url, signal)),
  )
  if (regular && bold) return { regular, bold }
  throw new ApiError("not_found", "FixVouch has been updated. Reload the page and try again.")
}

export async function fetchBranding({ logoKey, ...brand }: Branding, signal: AbortSignal) {
  return { ...brand, logo: logoKey ? await fetchBytes(mediaPath(logoKey, "print"), signal) : null }
}

/** The JPEGs that can be had, by photo id. */
export async function fetchPictures(
  wanted: { photo: Photo; size: PhotoSize }[],
  signal: AbortSignal,
  onProgress: (fraction: number) => void,
): Promise<Map<string, Uint8Array>> {
  const pictures = new Map<string, Uint8Array>()
  let done = 0
  onProgress(0)
  await pLimit(PARALLEL_FETCHES).map(wanted, async ({ photo, size }) => {
    const key = shownKey(photo)
    const bytes = key && (await fetchBytes(mediaPath(key, size), signal))
    if (bytes) pictures.set(photo.id, bytes)
    done += 1
    onProgress(done / wanted.length)
  })
  return pictures
}
