import { useCallback } from "react"
import { useController } from "react-hook-form"
import { z } from "zod"
import { type NewPhoto, newPhotos } from "@/data/photos"
import { useFileDrop } from "@/hooks/use-file-drop"
import { cn } from "@/lib/cn"
import { AddPhotosTile, PhotoTile, PhotoTiles } from "./photo-tile"

export const photosForm = z.object({ photos: z.array(z.custom<NewPhoto>()) })
export type PhotosForm = z.infer<typeof photosForm>

/** A form's `photos`: files that go up when it is submitted. */
export function FormPhotos({ label }: { label: string }) {
  const { value: photos, onChange } = useController<PhotosForm, "photos">({ name: "photos" }).field
  const add = (files: File[]) => onChange([...photos, ...newPhotos(files)])
  const { over, dropProps } = useFileDrop(add)

  return (
    <fieldset className={cn("rounded-lg outline-offset-4", over && "outline-2")} {...dropProps}>
      <legend className="mb-1.5 font-medium">{label}</legend>
      <PhotoTiles>
        {photos.map(({ id, file }) => (
          <PhotoTile
            key={id}
            name={file.name}
            onRemove={() => onChange(photos.filter((other) => other.id !== id))}
          >
            <FilePreview file={file} />
          </PhotoTile>
        ))}
        <AddPhotosTile onFiles={add} />
      </PhotoTiles>
    </fieldset>
  )
}

function FilePreview({ file }: { file: File }) {
  const show = useCallback(
    (image: HTMLImageElement) => {
      image.src = URL.createObjectURL(file)
      return () => URL.revokeObjectURL(image.src)
    },
    [file],
  )
  return (
    <img ref={show} alt={file.name} draggable={false} className="size-full object-cover text-xs" />
  )
}
