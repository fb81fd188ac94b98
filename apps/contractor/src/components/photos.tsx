import { mediaPath, type VisitPhoto } from "@fixvouch/api"
import { ImageOff } from "lucide-preact"
import { useEffect, useRef } from "preact/hooks"
import { loadWhenNear } from "../lib/lazy-images"
import { openViewer } from "./photo-viewer"

export interface PhotosProps {
  photos: VisitPhoto[]
  title: string
}

export function Photos({ photos, title }: PhotosProps) {
  if (photos.length === 0) return null
  return (
    <div class="photos">
      {photos.map(({ key }, index) =>
        key ? (
          <Thumbnail key={key} photoKey={key} photos={photos} title={title} />
        ) : (
          <div key={index} class="tile">
            <span class="gap">
              <ImageOff />
              Photo not uploaded yet
            </span>
          </div>
        ),
      )}
    </div>
  )
}

interface ThumbnailProps extends PhotosProps {
  photoKey: string
  /** A copy that the phone has already. */
  localUrl?: string
}

/** One of `photos`. A tap enlarges it, and the others are a tap further. */
export function Thumbnail({ photoKey, localUrl, photos, title }: ThumbnailProps) {
  const image = useRef<HTMLImageElement>(null)
  useEffect(() => loadWhenNear(image.current), [])

  const shown = photos.filter(({ key }) => key)
  const start = shown.findIndex(({ key }) => key === photoKey)
  return (
    <button
      class="tile"
      aria-label={`${title}: enlarge photo ${start + 1}`}
      onClick={() => openViewer({ photos: shown, start, title })}
    >
      <img alt="" src={localUrl} data-src={mediaPath(photoKey, "thumb")} ref={image} />
    </button>
  )
}
