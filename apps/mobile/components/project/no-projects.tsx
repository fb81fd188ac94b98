import { useNavigation } from "@react-navigation/native"
import { EmptyState, SkeletonRows } from "@/components/ui"
import { Archive, Building2, CloudOff, FolderOpen, LogIn } from "@/components/ui/icons"
import { useSyncState } from "@/hooks/use-session"
import type { ProjectTab } from "@/lib/project-tabs"

const INVITATIONS = {
  guest: "Start a punch list for a site. It needs no account and no signal.",
  user: "Projects here sync between your devices, and you can send their items to contractors.",
  company: "Projects here are shared with everyone in your company.",
}

interface NoProjectsProps {
  tab: ProjectTab
  /** Left out where the user cannot create one. */
  onCreate?: () => void
  onRetry?: () => void
}

/** Why a tab is empty, and what to do next. */
export function NoProjects({ tab, onCreate, onRetry }: NoProjectsProps) {
  const navigation = useNavigation()
  const sync = useSyncState()

  if (tab === "older") {
    return (
      <EmptyState
        icon={Archive}
        title="No older work"
        message="Projects that an earlier version of FixVouch left on this phone appear here."
      />
    )
  }
  if (tab !== "guest" && !sync) {
    return (
      <EmptyState
        icon={LogIn}
        title="Sign in to share work"
        message={INVITATIONS[tab]}
        action={{ label: "Sign in", onPress: () => navigation.navigate("SignIn") }}
      />
    )
  }
  // Until the server has answered once, the account may have projects that are not here yet.
  if (tab !== "guest" && sync && !sync.lastSyncedAt) {
    if (!sync.problem) return <SkeletonRows />
    return (
      <EmptyState
        icon={CloudOff}
        title="No projects on this phone yet"
        message={sync.problem.message}
        action={onRetry && { label: "Try again", onPress: onRetry }}
      />
    )
  }
  if (!onCreate) {
    return (
      <EmptyState
        icon={Building2}
        title="No projects yet"
        message="Create or join a company to share projects with your colleagues."
        action={{ label: "Open Company", onPress: () => navigation.navigate("Company") }}
      />
    )
  }
  return (
    <EmptyState
      icon={FolderOpen}
      title="No projects yet"
      message={INVITATIONS[tab]}
      action={{ label: "Create a project", onPress: onCreate }}
    />
  )
}
