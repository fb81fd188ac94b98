import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { EmptyState, Screen, SkeletonRows } from "@/components/ui"
import { CircleAlert, FolderX } from "@/components/ui/icons"
import { type OpenProject, useProject } from "@/hooks/use-project"

interface ProjectGateProps {
  projectId: string
  /** Shown until the project is open. */
  title: string
  children: (project: OpenProject) => ReactNode
}

/** Gives a screen its project, or says why it cannot. */
export function ProjectGate({ projectId, title, children }: ProjectGateProps) {
  const navigation = useNavigation()
  const opening = useProject(projectId)
  if (opening.state === "open") return children(opening.project)

  return (
    <Screen title={title}>
      {opening.state === "loading" && <SkeletonRows />}
      {opening.state === "failed" && (
        <EmptyState
          icon={CircleAlert}
          title="The project didn't open"
          message="The phone could not read it just now. Nothing has been changed."
          action={{ label: "Try again", onPress: opening.retry }}
        />
      )}
      {opening.state === "gone" && (
        <EmptyState
          icon={FolderX}
          title="This project isn't on this phone"
          message="It has been deleted, or you no longer have access to it."
          action={{
            label: "Back to projects",
            onPress: () => navigation.reset({ routes: [{ name: "Projects" }] }),
          }}
        />
      )}
    </Screen>
  )
}
