import { type Picture, shownKey } from "@fixvouch/domain"
import { useState } from "react"
import { Button } from "@/components/ui"
import { PhotoImage } from "./photo-image"
import { ZoomPhoto } from "./zoom-photo"

interface GalleryProps {
  /** "Before photo", which gets a number. */
  label: string
  pictures: Picture[]
  firstId?: string
}

/** One large photo, with a strip of the others. The marked copy shows first. */
export function Gallery({ label, pictures, firstId }: GalleryProps) {
  const [shownId, setShownId] = useState(firstId)
  const [original, setOriginal] = useState(false)
  const shown = pictures.find(({ id }) => id === shownId) ?? pictures[0]
  if (!shown) return null

  return (
    <div className="flex min-w-0 flex-1 flex-col gap-1">
      <div className="relative min-h-56 flex-1">
        <ZoomPhoto
          key={shown.id}
          remoteKey={original ? shown.remoteKey : shownKey(shown)}
          alt={`${label} ${pictures.indexOf(shown) + 1} of ${pictures.length}`}
        />
        {shown.markup && (
          <Button className="absolute right-2 bottom-2" onClick={() => setOriginal(!original)}>
            {original ? "Show markup" : "Show original"}
          </Button>
        )}
      </div>
      {pictures.length > 1 && (
        <div className="flex shrink-0 gap-2 overflow-x-auto p-1">
          {pictures.map((picture, index) => (
            <button
              key={picture.id}
              type="button"
              aria-current={picture === shown}
              onClick={() => setShownId(picture.id)}
              className="size-11 shrink-0 overflow-hidden rounded-md ring-primary ring-offset-background aria-[current=true]:ring-2 aria-[current=true]:ring-offset-1"
            >
              <PhotoImage
                remoteKey={shownKey(picture)}
                size="thumb"
                alt={`Show ${label.toLowerCase()} ${index + 1}`}
              />
            </button>
          ))}
        </div>
      )}
    </div>
  )
}
