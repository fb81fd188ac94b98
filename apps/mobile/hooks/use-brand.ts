import { can } from "@fixvouch/domain"
import { brandOf } from "@fixvouch/report"
import type { OpenProject } from "./use-project"
import { useAccount } from "./use-session"

/** The branding that the project's reports carry. Null for a guest, and on the free plan. */
export function useBrand({ project, role }: OpenProject) {
  const account = useAccount()
  const brand = account && brandOf(project, account)
  if (!brand?.subscribed) return null
  return { ...brand, editable: project.ownerType !== "company" || can(role, "editBranding") }
}
