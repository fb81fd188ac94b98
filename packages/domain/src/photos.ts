import { groupBy } from "./group-by"
import type { Photo, Picture } from "./records"

export const PHOTO_SIZES = ["full", "print", "thumb"] as const
export type PhotoSize = (typeof PHOTO_SIZES)[number]

/** Every photo is kept as three upright JPEGs, made once and never enlarged. */
export const PHOTO_FORMATS: Record<PhotoSize, { longEdge: number; quality: number }> = {
  full: { longEdge: 2048, quality: 0.8 },
  print: { longEdge: 800, quality: 0.7 },
  thumb: { longEdge: 320, quality: 0.7 },
}

/** The file that lists, links and reports show: the marked copy where there is one. */
export function shownKey(picture: Pick<Picture, "remoteKey" | "markup">): string | null {
  return picture.markup?.remoteKey ?? picture.remoteKey
}

/** Each item's photos of one kind, oldest first, without the deleted ones. */
export function photosByItem<T extends Photo>(photos: T[], kind: Photo["kind"]): Map<string, T[]> {
  const groups = groupBy(
    photos.filter((photo) => photo.kind === kind && !photo.deletedAt),
    (photo) => photo.itemId,
  )
  for (const group of groups.values()) {
    group.sort((a, b) => (a.createdAt + a.id < b.createdAt + b.id ? -1 : 1))
  }
  return groups
}
