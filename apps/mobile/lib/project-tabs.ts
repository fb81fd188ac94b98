import type { Project } from "@fixvouch/domain"

export const PROJECT_TABS = [
  { value: "guest", label: "Guest" },
  { value: "user", label: "My projects" },
  { value: "company", label: "Company", name: "Company projects" },
  { value: "older", label: "Older", name: "Older device work" },
] as const
export type ProjectTab = (typeof PROJECT_TABS)[number]["value"]

export function tabOf(project: Project): ProjectTab {
  return project.legacy ? "older" : project.ownerType
}
