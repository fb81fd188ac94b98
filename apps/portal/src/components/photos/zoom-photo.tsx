import { type MouseEvent, useState } from "react"
import { cn } from "@/lib/cn"
import { PhotoImage } from "./photo-image"

interface ZoomPhotoProps {
  remoteKey: string | null
  alt: string
}

/** Covers its parent. A click zooms in, and the enlarged part then follows the pointer. */
export function ZoomPhoto({ remoteKey, alt }: ZoomPhotoProps) {
  const [zoomed, setZoomed] = useState(false)
  const [origin, setOrigin] = useState("center")

  function follow({ currentTarget, clientX, clientY }: MouseEvent) {
    const { left, top } = currentTarget.getBoundingClientRect()
    setOrigin(`${clientX - left}px ${clientY - top}px`)
  }

  return (
    <button
      type="button"
      title={zoomed ? "Zoom out" : "Zoom in"}
      aria-pressed={zoomed}
      disabled={!remoteKey}
      onClick={() => setZoomed(!zoomed)}
      onPointerDown={follow}
      onPointerMove={zoomed ? follow : undefined}
      className={cn(
        "absolute inset-0 size-full overflow-hidden rounded-lg bg-muted",
        zoomed ? "cursor-zoom-out touch-none" : "enabled:cursor-zoom-in",
      )}
    >
      <span
        className={cn("block size-full motion-safe:transition-[scale]", zoomed && "scale-250")}
        style={{ transformOrigin: origin }}
      >
        <PhotoImage remoteKey={remoteKey} size="full" alt={alt} />
      </span>
    </button>
  )
}
