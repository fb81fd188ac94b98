import type { Usage } from "@fixvouch/api"
import type { People, Project, ProjectRecords, Role } from "@fixvouch/domain"
import { createContext, use } from "react"

interface OpenProject {
  project: Project
  records: ProjectRecords
  role: Role
  people: People
  /** What counts against the plan of the project's owner. */
  usage: Usage
}

export const ProjectContext = createContext<OpenProject | null>(null)

export function useProject(): OpenProject {
  const project = use(ProjectContext)
  if (!project) throw new Error("useProject needs an open project.")
  return project
}
