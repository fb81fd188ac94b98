import { can } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { MoveToCompanySheet } from "@/components/company/move-to-company-sheet"
import { IconButton, MenuSheet } from "@/components/ui"
import {
  Building2,
  CloudUpload,
  EllipsisVertical,
  FileText,
  Globe,
  Link,
  Pencil,
  Send,
  Trash2,
} from "@/components/ui/icons"
import { useDeleteProject } from "@/hooks/use-delete-project"
import { useKeepPhotosAction } from "@/hooks/use-keep-photos-action"
import { useOpenPortal } from "@/hooks/use-open-portal"
import type { OpenProject } from "@/hooks/use-project"

type Destination = "SendLink" | "Report" | "Links" | "CopyToAccount" | "EditProject"

interface ProjectMenuProps {
  project: OpenProject
}

export function ProjectMenu({ project }: ProjectMenuProps) {
  const navigation = useNavigation()
  const openPortal = useOpenPortal()
  const keepPhotos = useKeepPhotosAction(project)
  const askAndDelete = useDeleteProject(project)
  const [sheet, setSheet] = useState<"menu" | "move" | null>(null)

  const { role } = project
  const { name, ownerType } = project.project
  const close = () => setSheet(null)
  const open = (screen: Destination) => () => navigation.navigate(screen, { projectId: project.id })

  return (
    <>
      <IconButton icon={EllipsisVertical} label="Project menu" onPress={() => setSheet("menu")} />
      {sheet === "menu" && (
        <MenuSheet
          title={name}
          onClose={close}
          actions={[
            can(role, "sendLinks") && { label: "Send link", icon: Send, onPress: open("SendLink") },
            { label: "Export report", icon: FileText, onPress: open("Report") },
            ownerType !== "guest" && { label: "Links", icon: Link, onPress: open("Links") },
            { label: "Open web portal", icon: Globe, onPress: () => openPortal(project.project) },
            ownerType === "guest" && {
              label: "Copy to account",
              icon: CloudUpload,
              onPress: open("CopyToAccount"),
            },
            keepPhotos,
            can(role, "edit") && {
              label: "Edit project",
              icon: Pencil,
              onPress: open("EditProject"),
            },
            ownerType === "user" && {
              label: "Move to a company",
              icon: Building2,
              onPress: () => setSheet("move"),
            },
            can(role, "deleteProject") && {
              label: "Delete project",
              icon: Trash2,
              destructive: true,
              onPress: askAndDelete,
            },
          ]}
        />
      )}
      {sheet === "move" && <MoveToCompanySheet project={project} onClose={close} />}
    </>
  )
}
