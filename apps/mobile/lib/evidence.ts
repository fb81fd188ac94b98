import type { Photo } from "@fixvouch/domain"
import type { ProjectLists } from "@/store/project-rows"
import { evidenceSlides } from "./item-photos"

export const SIDE_NAMES: Record<Photo["kind"], string> = { before: "Before", completion: "After" }

/** A submission's pictures, as the two sides that Review compares. */
export function evidenceOf(project: ProjectLists, submissionId: string) {
  const slides = evidenceSlides(project, submissionId)
  const side = (kind: Photo["kind"]) =>
    slides.filter((slide) => slide.kind === kind).map(({ picture }) => picture)
  return { before: side("before"), completion: side("completion") }
}
