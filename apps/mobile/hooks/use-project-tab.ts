import { useNavigationState } from "@react-navigation/native"
import { useState } from "react"
import { type ProjectTab, tabOf } from "@/lib/project-tabs"
import { useProjectSummaries } from "./use-project-summaries"
import { useSession } from "./use-session"

/** The project list's tab, with its projects, newest first. */
export function useProjectTab() {
  const userId = useSession()?.userId
  const listed = useProjectSummaries()
    .filter(({ project, removed }) => !project.deletedAt && !removed)
    .sort((a, b) => Date.parse(b.project.createdAt) - Date.parse(a.project.createdAt))
  const inTab = (tab: ProjectTab) => listed.filter(({ project }) => tabOf(project) === tab)

  const onlyInCompanies = inTab("user").length === 0 && inTab("company").length > 0
  const accountTab = onlyInCompanies ? "company" : "user"
  const usualTab = userId ? accountTab : "guest"

  // A choice holds until someone signs in or out.
  const [choice, setChoice] = useState<{ tab: ProjectTab; userId?: string }>()
  const tab = choice && choice.userId === userId ? choice.tab : usualTab
  const setTab = (chosen: ProjectTab) => setChoice({ tab: chosen, userId })

  // Going back from a project that was just created, copied or moved shows the tab it is in.
  const openId = useOpenProjectId()
  const open = listed.find(({ project }) => project.id === openId)
  if (open && tabOf(open.project) !== tab) setTab(tabOf(open.project))

  return { tab, setTab, summaries: inTab(tab) }
}

function useOpenProjectId() {
  return useNavigationState(({ routes }) => {
    const params = routes.findLast(({ name }) => name === "Project")?.params
    return params && "projectId" in params ? params.projectId : undefined
  })
}
