import { ImagePlus, X } from "lucide-react"
import type { ReactNode } from "react"

export function PhotoTiles({ children }: { children: ReactNode }) {
  return (
    <div className="grid grid-cols-[repeat(auto-fill,minmax(5.5rem,1fr))] gap-2">{children}</div>
  )
}

interface PhotoTileProps {
  name: string
  onRemove?: () => void
  children: ReactNode
}

export function PhotoTile({ name, onRemove, children }: PhotoTileProps) {
  return (
    <div className="group relative aspect-square overflow-hidden rounded-lg bg-muted">
      {children}
      {onRemove && (
        <button
          type="button"
          aria-label={`Remove ${name}`}
          onClick={onRemove}
          className="absolute top-1 right-1 grid size-7 place-items-center rounded-full bg-black/70 text-white opacity-0 group-hover:opacity-100 focus-visible:opacity-100 pointer-coarse:opacity-100"
        >
          <X />
        </button>
      )}
    </div>
  )
}

/** As the only tile, it takes the whole row. */
export function AddPhotosTile({ onFiles }: { onFiles: (files: File[]) => void }) {
  return (
    <label className="relative flex min-h-22 cursor-pointer flex-col items-center justify-center rounded-lg border border-dashed border-input text-xs text-muted-foreground only:col-span-full hover:bg-muted focus-within:outline-2">
      <ImagePlus className="mb-1.5 size-5" />
      <span className="font-medium text-foreground">Add photos</span> or drop them
      <input
        type="file"
        multiple
        accept="image/jpeg,image/png,image/webp"
        className="sr-only"
        onChange={({ target }) => {
          onFiles([...(target.files ?? [])])
          target.value = ""
        }}
      />
    </label>
  )
}
