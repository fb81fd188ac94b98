import { can } from "@fixvouch/domain"
import { StackActions, useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { ProjectGate } from "@/components/project/project-gate"
import { EmptyState, ScrollScreen } from "@/components/ui"
import { CloudUpload, Eye } from "@/components/ui/icons"
import type { OpenProject } from "@/hooks/use-project"

interface SharingGateProps {
  projectId: string
  title: string
  /** Lets a viewer in too. */
  readOnly?: boolean
  children: (project: OpenProject) => ReactNode
}

/** Gives a screen a project that can be shared online, or says what it would take. */
export function SharingGate({ projectId, title, readOnly, children }: SharingGateProps) {
  const navigation = useNavigation()
  const copy = () => navigation.dispatch(StackActions.replace("CopyToAccount", { projectId }))

  return (
    <ProjectGate projectId={projectId} title={title}>
      {(project) => {
        const { synced } = project.store
        if (synced && (readOnly || can(project.role, "sendLinks"))) return children(project)
        return (
          <ScrollScreen title={title} subtitle={project.project.name}>
            {synced ? (
              <EmptyState
                icon={Eye}
                title="You are a viewer here"
                message="An admin or a manager of the company can send links."
              />
            ) : (
              <EmptyState
                icon={CloudUpload}
                title="This project is only on this phone"
                message="Copy it to a free account to send items to contractors and get their photos back."
                action={{ label: "Copy to account", onPress: copy }}
              />
            )}
          </ScrollScreen>
        )
      }}
    </ProjectGate>
  )
}
