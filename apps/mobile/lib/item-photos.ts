import { type Photo, photosByItem } from "@fixvouch/domain"
import type { DevicePicture } from "@/store/photo-folder"
import type { ProjectLists } from "@/store/project-rows"
import type { DevicePhoto } from "@/store/shown"

export const PHOTO_NAMES: Record<Photo["kind"], string> = {
  before: "Photo",
  completion: "Completion photo",
}

/** Oldest first, without the deleted ones. */
export function photosOf({ photos }: ProjectLists, itemId: string, kind: Photo["kind"]) {
  const own = photos.filter((photo) => photo.itemId === itemId)
  return photosByItem(own, kind).get(itemId) ?? []
}

interface Slide {
  picture: DevicePicture
  kind: Photo["kind"]
  /** Set unless the picture is a submission's evidence, which nobody can change. */
  changeable?: DevicePhoto
}

export function itemSlides(project: ProjectLists, itemId: string, kind: Photo["kind"]): Slide[] {
  return photosOf(project, itemId, kind).map((photo) => ({
    picture: photo,
    kind,
    changeable: photo.submissionId ? undefined : photo,
  }))
}

/** The before photos as they stood when the work was submitted, then the contractor's. */
export function evidenceSlides(project: ProjectLists, submissionId: string): Slide[] {
  const submission = project.submissions.find(({ id }) => id === submissionId)
  if (!submission) return []
  const sent = photosOf(project, submission.itemId, "completion").filter(
    (photo) => photo.submissionId === submissionId,
  )
  return [
    ...submission.snapshot.photos.map((picture): Slide => ({ picture, kind: "before" })),
    ...sent.map((picture): Slide => ({ picture, kind: "completion" })),
  ]
}
