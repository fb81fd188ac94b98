import type { Project, ProjectInput, ProjectValues } from "@fixvouch/domain"
import { editOf, pushChanges } from "./changes"

export function createProject(id: string, companyId: string | null, input: ProjectInput) {
  return pushChanges(id, [{ type: "project", create: { companyId }, ...editOf({ id }, input) }])
}

export function updateProject(project: Project, values: ProjectValues) {
  return pushChanges(project.id, [{ type: "project", ...editOf(project, values) }])
}
