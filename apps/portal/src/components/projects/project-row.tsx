import type { ProjectListing } from "@fixvouch/api"
import { progressOf } from "@fixvouch/domain"
import { Link } from "react-router"
import { Badge, ProgressBar } from "@/components/ui"
import { ProjectMenu } from "./project-menu"

export function ProjectRow({ listing: { project, role, counts } }: { listing: ProjectListing }) {
  const { total, outstanding, percent } = progressOf(counts)
  return (
    <li className="relative flex min-h-20 flex-wrap items-center gap-x-5 gap-y-2 py-3 pr-3 pl-5 hover:bg-muted/50">
      <div className="min-w-0 flex-1 basis-48">
        <Link
          to={`/projects/${project.id}`}
          className="block truncate text-base font-semibold after:absolute after:inset-0"
        >
          {project.name}
        </Link>
        <p className="truncate text-muted-foreground">{project.siteDescription}</p>
      </div>
      {counts.awaiting_review > 0 && (
        <Badge tone="warning">{counts.awaiting_review} to review</Badge>
      )}
      <div className="w-44 @max-md:grow @4xl:w-64">
        <p className="mb-1.5 flex justify-between text-xs tabular-nums">
          <span className="text-muted-foreground">
            {total > 0 ? `${outstanding} open of ${total}` : "No items yet"}
          </span>
          <span className="font-semibold">{percent}%</span>
        </p>
        <ProgressBar label={`Progress of ${project.name}`} percent={percent} />
      </div>
      <div className="min-w-9">
        <ProjectMenu project={project} role={role} itemCount={total} />
      </div>
    </li>
  )
}
