import type { ProjectListing } from "@fixvouch/api"
import mark from "@fixvouch/theme/mark.svg"
import {
  ChartBarBig,
  ClipboardCheck,
  FileText,
  Folder,
  Folders,
  HardHat,
  Link2,
  ListChecks,
  type LucideIcon,
} from "lucide-react"
import { NavLink, useParams } from "react-router"
import { Badge } from "@/components/ui"
import { useSession } from "@/hooks/use-session"
import { AccountMenu } from "./account-menu"
import { ProjectSwitcher } from "./project-switcher"

/** A column with words on a desk, a rail of icons on a tablet, and a row of them on a phone. */
export function Sidebar() {
  const { projectId } = useParams()
  const listings = useSession().projects.filter(({ project }) => !project.deletedAt)
  const open = listings.find(({ project }) => project.id === projectId)

  return (
    <nav
      aria-label="Main"
      className="flex shrink-0 gap-0.5 overflow-auto bg-muted/40 p-2 max-sm:items-center max-sm:border-b sm:w-15 sm:flex-col sm:border-r lg:w-60 lg:px-3"
    >
      <div className="mb-2 flex h-10 shrink-0 items-center gap-2.5 px-2 text-base font-semibold max-sm:hidden">
        <img src={mark} alt="" className="size-7 rounded-md ring-1 ring-border" />
        <span className="max-lg:sr-only">FixVouch</span>
      </div>
      <SidebarLink to="/" icon={Folders} label="Projects" />
      {open && (
        <>
          <ProjectSwitcher open={open} listings={listings} />
          <ProjectLinks listing={open} />
        </>
      )}
      {!open && (
        <div className="mt-2 flex min-h-0 flex-col gap-0.5 overflow-y-auto border-t pt-2 empty:hidden max-lg:hidden">
          {listings.map(({ project: { id, name } }) => (
            <SidebarLink key={id} to={`/projects/${id}`} icon={Folder} label={name} />
          ))}
        </div>
      )}
      <div className="flex-1" />
      <AccountMenu />
    </nav>
  )
}

function ProjectLinks({ listing: { project, counts } }: { listing: ProjectListing }) {
  const base = `/projects/${project.id}`
  return (
    <>
      <SidebarLink end to={base} icon={ChartBarBig} label="Overview" />
      <SidebarLink to={`${base}/register`} icon={ListChecks} label="Register" />
      <SidebarLink
        to={`${base}/review`}
        icon={ClipboardCheck}
        label="Review"
        waiting={counts.awaiting_review}
      />
      <SidebarLink to={`${base}/links`} icon={Link2} label="Links" />
      <SidebarLink to={`${base}/contractors`} icon={HardHat} label="Contractors" />
      <SidebarLink to={`${base}/report`} icon={FileText} label="Report" />
    </>
  )
}

interface SidebarLinkProps {
  to: string
  icon: LucideIcon
  label: string
  /** It is current only at its own address, and not at those below it. */
  end?: boolean
  waiting?: number
}

function SidebarLink({ to, icon: Icon, label, end, waiting = 0 }: SidebarLinkProps) {
  return (
    <NavLink
      end={end}
      to={to}
      title={label}
      className="relative flex h-11 min-w-11 shrink-0 items-center gap-3 rounded-lg px-3 font-medium text-muted-foreground -outline-offset-2 hover:text-foreground aria-[current=page]:bg-foreground/7 aria-[current=page]:text-foreground max-lg:justify-center lg:h-9"
    >
      <Icon className="size-4.5" />
      <span className="flex-1 truncate max-lg:sr-only">{label}</span>
      {waiting > 0 && (
        <Badge tone="warning" className="-top-0.5 -right-1 max-lg:absolute max-lg:px-1.5">
          {waiting}
        </Badge>
      )}
    </NavLink>
  )
}
