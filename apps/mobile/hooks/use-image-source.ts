import { mediaPath } from "@fixvouch/api"
import { PHOTO_SIZES, type PhotoSize } from "@fixvouch/domain"
import type { ImageRef } from "@/store/photo-folder"
import { useServices } from "./use-device"
import { useProjectStore } from "./use-project"
import { useSession } from "./use-session"

interface Source {
  uri: string
  headers?: Record<string, string>
}

/**
 * Where to load an image from: the phone if it is here, else the server. `source` is null while
 * the file is still on a colleague's phone. `standIn` is another size that is here, to show until
 * the server answers.
 */
export function useImageSource(
  image: ImageRef,
  size: PhotoSize,
): { source: Source | null; standIn: Source | null } {
  const { photos } = useProjectStore(image.projectId)
  const { http } = useServices()
  const session = useSession()

  const uri = photos.uriOf(image, size)
  if (uri) return { source: { uri }, standIn: null }

  const otherUri = PHOTO_SIZES.map((other) => photos.uriOf(image, other)).find(Boolean)
  const standIn = otherUri ? { uri: otherUri } : null
  if (!image.remoteKey || !session) return { source: standIn, standIn: null }

  const url = mediaPath(image.remoteKey, size)
  return { source: { uri: http.getUri({ url }), headers: session.api.authorization }, standIn }
}
