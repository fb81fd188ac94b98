import { type Mark, MAX_MARKS } from "@fixvouch/domain"
import { useMutation, useQuery } from "@tanstack/react-query"
import { type RefObject, useState } from "react"
import type { View } from "react-native"
import { flattenMarkup } from "@/lib/flatten-markup"
import { notify } from "@/lib/notify"
import { clearMarkup, saveMarkup } from "@/store/photo-actions"
import { imageOf } from "@/store/photo-folder"
import type { DevicePhoto } from "@/store/shown"
import type { OpenProject } from "./use-project"
import { useSession } from "./use-session"

/** The marks being drawn on a photo, starting from those that it has. `view` shows both. */
export function useMarkup(project: OpenProject, photo: DevicePhoto, view: RefObject<View | null>) {
  const [opened] = useState(photo.markup?.marks ?? [])
  const [marks, setMarks] = useState(opened)
  const changed = marks.length !== opened.length || marks.at(-1) !== opened.at(-1)

  function add(mark: Mark) {
    if (marks.length < MAX_MARKS) setMarks([...marks, mark])
    else notify.info(`A photo can have at most ${MAX_MARKS} marks.`)
  }

  const save = useMutation({
    async mutationFn() {
      if (!changed) return
      if (marks.length === 0) await clearMarkup(project, photo.id)
      else await saveMarkup(project, photo.id, marks, await flattenMarkup(view, photo))
    },
  })

  return { marks, changed, add, undo: () => setMarks(marks.slice(0, -1)), save }
}

/** The address of the unmarked photo in full size, which is fetched if a colleague took it. */
export function useOriginal({ id, store }: OpenProject, photo: DevicePhoto) {
  const session = useSession()
  const image = imageOf(id, photo, true)
  return useQuery({
    queryKey: ["original", photo.id],
    async queryFn() {
      if (store.synced) await session?.sync.downloads.fetch(image, "full")
      const uri = store.photos.uriOf(image, "full")
      if (!uri) throw new Error("This photo hasn't reached this phone.")
      return uri
    },
    gcTime: 0,
  })
}
