import { foldText, ROLE_LABELS } from "@fixvouch/domain"
import { FolderPlus, Plus, SearchX } from "lucide-react"
import { useState } from "react"
import { DeletedProjects } from "@/components/projects/deleted-projects"
import { NewProjectDialog } from "@/components/projects/project-dialogs"
import { ProjectRow } from "@/components/projects/project-row"
import { Badge, Button, EmptyState, Page, PageBody, SearchField } from "@/components/ui"
import { useSession } from "@/hooks/use-session"

export function ProjectsPage() {
  const { account, projects } = useSession()
  const [search, setSearch] = useState("")
  const [creating, setCreating] = useState(false)

  const found = projects.filter(({ project }) =>
    foldText(`${project.name} ${project.siteDescription ?? ""}`).includes(foldText(search.trim())),
  )
  const current = found.filter(({ project }) => !project.deletedAt)
  const sections = [{ id: account.id, name: "My projects", role: null }, ...account.companies]
    .map((owner) => ({
      owner,
      listings: current.filter(({ project }) => project.ownerId === owner.id),
    }))
    .filter(({ listings }) => listings.length > 0)

  const newProject = (
    <Button variant="primary" icon={Plus} onClick={() => setCreating(true)}>
      New project
    </Button>
  )

  return (
    <Page
      title="Projects"
      actions={
        projects.length > 0 && (
          <>
            <SearchField
              label="Search projects"
              value={search}
              onChange={setSearch}
              className="w-52"
            />
            {newProject}
          </>
        )
      }
    >
      <PageBody className="min-h-full gap-8">
        {sections.map(({ owner, listings }) => (
          <section key={owner.id}>
            <h2 className="mb-3 flex items-center gap-2 font-semibold wrap-anywhere">
              {owner.name}
              {owner.role && <Badge>{ROLE_LABELS[owner.role]}</Badge>}
            </h2>
            <ul className="divide-y overflow-hidden rounded-lg border bg-card">
              {listings.map((listing) => (
                <ProjectRow key={listing.project.id} listing={listing} />
              ))}
            </ul>
          </section>
        ))}
        {current.length === 0 && search && (
          <EmptyState
            icon={SearchX}
            title="No projects match"
            message="Try another name or address."
          />
        )}
        {current.length === 0 && !search && (
          <EmptyState
            icon={FolderPlus}
            title="No projects yet"
            message="Create one here, or copy a guest project to your account in the app."
          >
            {newProject}
          </EmptyState>
        )}
        <DeletedProjects listings={found} />
      </PageBody>
      {creating && <NewProjectDialog onClose={() => setCreating(false)} />}
    </Page>
  )
}
