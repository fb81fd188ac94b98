import { mediaPath, type VisitPhoto } from "@fixvouch/api"
import type { PhotoSize } from "@fixvouch/domain"
import { signal } from "@preact/signals"
import { ChevronLeft, ChevronRight, X, ZoomIn, ZoomOut } from "lucide-preact"
import { useLayoutEffect, useRef, useState } from "preact/hooks"

interface PhotoViewerProps {
  photos: VisitPhoto[]
  start: number
  title: string
}

export const viewing = signal<PhotoViewerProps | null>(null)

/** The viewer is a step in the history, so the phone's back button closes it and not the page. */
export function openViewer(view: PhotoViewerProps): void {
  const opener = document.activeElement
  function leave() {
    viewing.value = null
    if (opener instanceof HTMLElement) setTimeout(() => opener.focus())
  }
  history.pushState(null, "")
  addEventListener("popstate", leave, { once: true })
  viewing.value = view
}

const close = () => history.back()

export function PhotoViewer({ photos, start, title }: PhotoViewerProps) {
  const [index, setIndex] = useState(start)
  const [original, setOriginal] = useState(false)
  const [zoomed, setZoomed] = useState(false)
  const frame = useRef<HTMLDivElement>(null)
  useLayoutEffect(() => {
    if (!frame.current) return
    const { scrollWidth, scrollHeight, clientWidth, clientHeight } = frame.current
    frame.current.scrollTo((scrollWidth - clientWidth) / 2, (scrollHeight - clientHeight) / 2)
    frame.current.focus()
  }, [zoomed])

  const photo = photos[index]
  const key = (original && photo?.originalKey) || photo?.key || ""
  // Each size covers the one before as it arrives. The largest is fetched only to zoom.
  const sizes: PhotoSize[] = zoomed ? ["print", "full"] : ["thumb", "print"]

  function step(by: number) {
    setIndex((index + by + photos.length) % photos.length)
    setOriginal(false)
    setZoomed(false)
  }

  return (
    <div
      class="viewer"
      role="dialog"
      aria-modal
      aria-label={title}
      onKeyDown={(event) => event.key === "Escape" && close()}
    >
      <div class="viewer-bar">
        <button class="icon-button" aria-label="Close" onClick={close}>
          <X />
        </button>
        <h1>
          {title}
          {photos.length > 1 && ` · ${index + 1} of ${photos.length}`}
        </h1>
        <button
          class="icon-button"
          aria-label={zoomed ? "Zoom out" : "Zoom in"}
          onClick={() => setZoomed(!zoomed)}
        >
          {zoomed ? <ZoomOut /> : <ZoomIn />}
        </button>
      </div>
      <div class="viewer-frame" ref={frame} role="img" aria-label="The photo" tabIndex={0}>
        <div class={zoomed ? "zoomed" : ""} onClick={() => setZoomed(!zoomed)}>
          {sizes.map((size) => (
            <img key={key + size} src={mediaPath(key, size)} alt="" />
          ))}
        </div>
      </div>
      <div class="viewer-bar">
        {photos.length > 1 && (
          <button class="icon-button" aria-label="Previous photo" onClick={() => step(-1)}>
            <ChevronLeft />
          </button>
        )}
        {photo?.originalKey && (
          <button class="button" onClick={() => setOriginal(!original)}>
            {original ? "Show markup" : "Show original"}
          </button>
        )}
        {photos.length > 1 && (
          <button class="icon-button" aria-label="Next photo" onClick={() => step(1)}>
            <ChevronRight />
          </button>
        )}
      </div>
    </div>
  )
}
