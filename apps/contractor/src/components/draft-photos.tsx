import type { VisitItem } from "@fixvouch/api"
import { Camera, Images, X } from "lucide-preact"
import { useEffect, useState } from "preact/hooks"
import { rememberPlace } from "../lib/use-jump"
import { removePhoto } from "../link/actions"
import { photosOf } from "../link/drafts"
import { readPhoto } from "../link/photo-files"
import { uploading } from "../link/sending"
import { type PhotosProps, Thumbnail } from "./photos"

interface DraftPhotosProps {
  item: VisitItem
  removable: boolean
}

export function DraftPhotos({ item, removable }: DraftPhotosProps) {
  const photos = photosOf(item).map((photo) => ({ ...photo, originalKey: null }))
  if (photos.length === 0) return null
  return (
    <div class="photos">
      {photos.map(({ id, key }, index) => (
        <div key={id} class="draft-photo">
          <DraftPhoto id={id} photoKey={key} photos={photos} title={`New for #${item.number}`} />
          {removable && (
            <button
              class="remove"
              aria-label={`Remove photo ${index + 1}`}
              onClick={() => removePhoto(item, id)}
            >
              <X />
            </button>
          )}
        </div>
      ))}
    </div>
  )
}

interface DraftPhotoProps extends PhotosProps {
  id: string
  photoKey: string | null
}

function DraftPhoto({ id, photoKey, ...others }: DraftPhotoProps) {
  const [url, setUrl] = useState<string>()
  useEffect(() => {
    const made = readPhoto(id).then((jpeg) => jpeg && URL.createObjectURL(jpeg))
    void made.then(setUrl)
    return () => void made.then((address) => address && URL.revokeObjectURL(address))
  }, [id])

  if (photoKey) return <Thumbnail {...others} photoKey={photoKey} localUrl={url} />
  return (
    <div class="tile">
      {url && <img src={url} alt="" />}
      <span class="tile-state">
        {uploading.value?.id === id ? (
          <progress aria-label="Uploading photo" value={uploading.value.fraction} />
        ) : (
          "Waiting"
        )}
      </span>
    </div>
  )
}

interface PhotoButtonsProps {
  itemId: string
  isNextStep: boolean
  disabled: boolean
  onPick: (files: File[]) => void
}

/** Two inputs: `capture` hides the library, and without it some phones offer no camera. */
export function PhotoButtons({ itemId, isNextStep, disabled, onPick }: PhotoButtonsProps) {
  const input = {
    class: "unseen",
    accept: "image/*",
    disabled,
    onClick: () => rememberPlace(itemId),
    onChange({ currentTarget }: { currentTarget: HTMLInputElement }) {
      onPick([...(currentTarget.files ?? [])])
      // Otherwise the same file could not be picked again.
      currentTarget.value = ""
    },
  }
  return (
    <div class="buttons">
      <label class={isNextStep ? "button primary" : "button"}>
        <Camera />
        Take photo
        <input type="file" capture="environment" {...input} />
      </label>
      <label class="button">
        <Images />
        Library
        <input type="file" multiple {...input} />
      </label>
    </div>
  )
}
