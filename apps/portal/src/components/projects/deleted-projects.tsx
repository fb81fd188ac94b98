import type { ProjectListing } from "@fixvouch/api"
import { can, type Project } from "@fixvouch/domain"
import { useMutation } from "@tanstack/react-query"
import { ArchiveRestore } from "lucide-react"
import { Button } from "@/components/ui"
import { updateProject } from "@/data/projects"
import { notify } from "@/lib/notices"

/** Those of the listed projects that are deleted, and that the user may restore. */
export function DeletedProjects({ listings }: { listings: ProjectListing[] }) {
  const deleted = listings.filter(
    ({ project, role }) => project.deletedAt && can(role, "deleteProject"),
  )
  const restore = useMutation({
    mutationFn: (project: Project) => updateProject(project, { deletedAt: null }),
    onSuccess: (_, project) => notify(`Restored ${project.name}`),
  })

  if (deleted.length === 0) return null
  return (
    <details>
      <summary className="w-fit cursor-pointer py-1 font-medium text-muted-foreground">
        Deleted projects ({deleted.length})
      </summary>
      <ul className="mt-2 divide-y rounded-lg border bg-card">
        {deleted.map(({ project }) => (
          <li key={project.id} className="flex items-center justify-between gap-4 py-2.5 pr-3 pl-5">
            <span className="truncate font-medium">{project.name}</span>
            <Button
              icon={ArchiveRestore}
              aria-label={`Restore ${project.name}`}
              disabled={restore.isPending}
              onClick={() => restore.mutate(project)}
            >
              Restore
            </Button>
          </li>
        ))}
      </ul>
    </details>
  )
}
