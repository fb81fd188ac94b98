import { can, type Item } from "@fixvouch/domain"
import { useIsMutating, useMutation } from "@tanstack/react-query"
import { addPhoto, type NewPhoto, newPhotos } from "@/data/photos"
import { useProject } from "./use-project"

/** Adds before photos to an item, in turn. A file that fails is named, and the rest go on. */
export function usePhotoUpload(item: Item) {
  const { role } = useProject()
  const mutationKey = ["photos", item.id]
  const { mutate } = useMutation({
    mutationKey,
    scope: { id: item.id },
    mutationFn: (photo: NewPhoto) =>
      addPhoto({ projectId: item.projectId, itemId: item.id, kind: "before" }, photo),
  })

  function upload(files: File[]) {
    for (const photo of newPhotos(files)) mutate(photo)
  }

  return {
    upload: can(role, "edit") && !item.deletedAt ? upload : undefined,
    uploading: useIsMutating({ mutationKey }),
  }
}
