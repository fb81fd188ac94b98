import { type Photo, shownKey } from "@fixvouch/domain"
import { type ReactNode, useState } from "react"
import { Dialog } from "@/components/ui"
import { Gallery } from "./gallery"
import { PhotoImage } from "./photo-image"
import { PhotoTile, PhotoTiles } from "./photo-tile"

interface PhotoGridProps {
  /** "Before photo", which gets a number. */
  label: string
  photos: Photo[]
  onRemove?: (photo: Photo) => void
  /** Further tiles. */
  children?: ReactNode
}

/** Thumbnails that open large. */
export function PhotoGrid({ label, photos, onRemove, children }: PhotoGridProps) {
  const [openId, setOpenId] = useState<string>()
  return (
    <PhotoTiles>
      {photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          name={`photo ${index + 1}`}
          onRemove={onRemove && (() => onRemove(photo))}
        >
          <button
            type="button"
            onClick={() => setOpenId(photo.id)}
            className="block size-full rounded-lg -outline-offset-2"
          >
            <PhotoImage remoteKey={shownKey(photo)} size="thumb" alt={`${label} ${index + 1}`} />
          </button>
        </PhotoTile>
      ))}
      {children}
      {openId && (
        <Dialog title={`${label}s`} onClose={() => setOpenId(undefined)} className="h-full w-300">
          <div className="flex flex-1 px-5 pt-2 pb-3">
            <Gallery label={label} pictures={photos} firstId={openId} />
          </div>
        </Dialog>
      )}
    </PhotoTiles>
  )
}
