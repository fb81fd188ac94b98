import type { Branding, Project } from "@fixvouch/domain"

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
