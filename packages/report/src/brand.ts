import type { Branding, Project } from "@fixvouch/domain"
import { readableColor } from "color2k"
import { COLORS } from "./layout/theme"

interface BrandOwner {
  id: string
  branding: Branding
  usage: { unlimited: boolean }
}

/**
 * Whose branding a project's report carries: its company's, or else that of the person who makes
 * it. It is printed only while that owner is subscribed.
 */
export function brandOf(
  project: Pick<Project, "ownerId">,
  account: BrandOwner & { companies: BrandOwner[] },
) {
  const owner = account.companies.find(({ id }) => id === project.ownerId) ?? account
  return { ownerId: owner.id, branding: owner.branding, subscribed: owner.usage.unlimited }
}

/** The brand colour is only ever a ground, under black or white text, so any colour reads well. */
export function accentOf(color: string | null) {
  const ground = color ?? COLORS.ink
  return { ground, text: readableColor(ground) }
}
