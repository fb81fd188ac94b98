import { mediaPath } from "@fixvouch/api"
import type { PhotoSize } from "@fixvouch/domain"
import { CloudUpload, ImageOff } from "lucide-react"
import { useState } from "react"
import { cn } from "@/lib/cn"

interface PhotoImageProps {
  /** Null while the file is still on the phone that took it. */
  remoteKey: string | null
  size: PhotoSize
  alt: string
}

/** Fills its parent: a thumbnail is cropped to it, and a larger copy is shown whole. */
export function PhotoImage({ remoteKey, size, alt }: PhotoImageProps) {
  const [failedKey, setFailedKey] = useState<string>()
  const isThumb = size === "thumb"

  if (!remoteKey || remoteKey === failedKey) {
    const reason = remoteKey ? "The photo could not be loaded" : "The photo is not uploaded yet"
    return (
      <span
        role="img"
        aria-label={reason}
        title={reason}
        className="flex size-full items-center justify-center gap-2 bg-muted text-muted-foreground"
      >
        {remoteKey ? <ImageOff /> : <CloudUpload />}
        {!isThumb && reason}
      </span>
    )
  }
  return (
    <img
      // A new element, or the last photo would stay in sight while this one loads.
      key={remoteKey}
      src={mediaPath(remoteKey, size)}
      alt={alt}
      draggable={false}
      loading="lazy"
      onError={() => setFailedKey(remoteKey)}
      className={cn("size-full", isThumb ? "object-cover" : "object-contain")}
    />
  )
}
