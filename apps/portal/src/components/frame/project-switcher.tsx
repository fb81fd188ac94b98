import type { ProjectListing } from "@fixvouch/api"
import { progressOf, ROLE_LABELS } from "@fixvouch/domain"
import { ChevronsUpDown } from "lucide-react"
import { useNavigate } from "react-router"
import { Menu, MenuItem } from "@/components/ui"

interface ProjectSwitcherProps {
  open: ProjectListing
  listings: ProjectListing[]
}

export function ProjectSwitcher({ open, listings }: ProjectSwitcherProps) {
  const navigate = useNavigate()
  return (
    <Menu
      className="min-w-54"
      trigger={
        <button
          type="button"
          title="Switch project"
          className="mt-3 mb-2 flex items-center gap-2 rounded-lg border bg-card px-3 py-2 text-left hover:bg-muted max-lg:hidden"
        >
          <span className="min-w-0 flex-1">
            <span className="line-clamp-2 font-semibold wrap-anywhere">{open.project.name}</span>
            <span className="text-xs text-muted-foreground">
              {progressOf(open.counts).percent}% complete · {ROLE_LABELS[open.role]}
            </span>
          </span>
          <ChevronsUpDown className="text-muted-foreground" />
        </button>
      }
    >
      {listings.map(({ project }) => (
        <MenuItem
          key={project.id}
          chosen={project.id === open.project.id}
          onSelect={() => navigate(`/projects/${project.id}`)}
        >
          {project.name}
        </MenuItem>
      ))}
    </Menu>
  )
}
