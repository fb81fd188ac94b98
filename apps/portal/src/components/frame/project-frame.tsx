import type { ProjectListing } from "@fixvouch/api"
import { useQuery } from "@tanstack/react-query"
import { FolderX } from "lucide-react"
import { useMemo } from "react"
import { Outlet, useMatch, useParams } from "react-router"
import { EmptyState, LinkButton, Page, QueryState } from "@/components/ui"
import { recordsQuery } from "@/data/records"
import { ProjectContext } from "@/hooks/use-project"
import { useSession } from "@/hooks/use-session"
import { usageOf } from "@/lib/plan"

export function ProjectFrame() {
  const { projectId } = useParams()
  const { account, projects } = useSession()
  const listing = projects.find(({ project }) => project.id === projectId && !project.deletedAt)
  if (listing) return <OpenProject key={projectId} listing={listing} />

  return (
    <Page title="Project">
      <EmptyState
        icon={FolderX}
        title="This project isn't available"
        message={`It was deleted, has not synced from the phone yet, or is not shared with ${account.email}.`}
      >
        <LinkButton to="/">All projects</LinkButton>
      </EmptyState>
    </Page>
  )
}

function OpenProject({ listing: { project, role, people } }: { listing: ProjectListing }) {
  const usage = usageOf(useSession().account, project.ownerId)
  const query = useQuery(recordsQuery(project.id))
  const onOverview = useMatch("/projects/:projectId")
  const records = query.data?.records
  const open = useMemo(
    () => records && { project: records.project, records, role, people, usage },
    [records, role, people, usage],
  )
  if (!open) return <QueryState query={query} />
  return (
    <ProjectContext value={open}>
      {/* A narrow window has no room for the name in its sidebar. */}
      {!onOverview && (
        <p className="shrink-0 truncate border-b bg-muted/40 px-4 py-1.5 text-xs font-medium lg:hidden">
          {project.name}
        </p>
      )}
      <Outlet />
    </ProjectContext>
  )
}
