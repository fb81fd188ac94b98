import { type Item, type Photo, photosByItem } from "@fixvouch/domain"
import { useMutation } from "@tanstack/react-query"
import { LoaderCircle } from "lucide-react"
import { PhotoGrid } from "@/components/photos/photo-grid"
import { AddPhotosTile } from "@/components/photos/photo-tile"
import { updatePhoto } from "@/data/photos"
import { usePhotoUpload } from "@/hooks/use-photo-upload"
import { useProject } from "@/hooks/use-project"
import { notify } from "@/lib/notices"

/** The team's own photos. A contractor's stand in the history, with their round. */
export function ItemPhotos({ item }: { item: Item }) {
  const { project, records } = useProject()
  const { upload, uploading } = usePhotoUpload(item)
  const own = records.photos.filter(
    ({ itemId, submissionId }) => itemId === item.id && !submissionId,
  )
  const before = photosByItem(own, "before").get(item.id)
  const completion = photosByItem(own, "completion").get(item.id)

  const restore = useMutation({
    mutationFn: (photo: Photo) => updatePhoto(project.id, photo, { deletedAt: null }),
  })
  const remove = useMutation({
    mutationFn: (photo: Photo) =>
      updatePhoto(project.id, photo, { deletedAt: new Date().toISOString() }),
    onSuccess: (_, photo) => notify("Photo removed", () => restore.mutate(photo)),
  })

  return (
    <>
      {(before || upload) && (
        <div>
          <h3 className="mb-1.5 font-medium">Before photos</h3>
          <PhotoGrid label="Before photo" photos={before ?? []} onRemove={upload && remove.mutate}>
            {Array.from({ length: uploading }, (_, index) => (
              <div
                key={index}
                role="status"
                aria-label="Uploading"
                className="grid aspect-square place-items-center rounded-lg bg-muted"
              >
                <LoaderCircle className="animate-spin" />
              </div>
            ))}
            {upload && <AddPhotosTile onFiles={upload} />}
          </PhotoGrid>
        </div>
      )}
      {completion && (
        <div>
          <h3 className="mb-1.5 font-medium">Completion photos</h3>
          <PhotoGrid label="Completion photo" photos={completion} />
        </div>
      )}
    </>
  )
}
