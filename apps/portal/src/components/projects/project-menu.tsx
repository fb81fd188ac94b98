import { can, countOf, type Project, type Role } from "@fixvouch/domain"
import { useMutation } from "@tanstack/react-query"
import { Pencil, Trash2 } from "lucide-react"
import { useState } from "react"
import { useNavigate } from "react-router"
import { MenuItem, MoreMenu, useConfirm } from "@/components/ui"
import { updateProject } from "@/data/projects"
import { notify } from "@/lib/notices"
import { EditProjectDialog } from "./project-dialogs"

interface ProjectMenuProps {
  project: Project
  role: Role
  itemCount: number
}

export function ProjectMenu({ project, role, itemCount }: ProjectMenuProps) {
  const navigate = useNavigate()
  const confirm = useConfirm()
  const [editing, setEditing] = useState(false)
  const deletion = useMutation({
    mutationFn: () => updateProject(project, { deletedAt: new Date().toISOString() }),
    onSuccess() {
      notify(`Deleted ${project.name}`)
      return navigate("/")
    },
  })

  async function askToDelete() {
    const confirmed = await confirm({
      title: `Delete ${project.name}?`,
      message: `It goes for everyone, with its ${countOf(itemCount, "item")}, photos and evidence, and its links stop working.`,
      confirmLabel: "Delete project",
      destructive: true,
    })
    if (confirmed) deletion.mutate()
  }

  if (!can(role, "edit")) return null
  return (
    <>
      <MoreMenu label={`Actions for ${project.name}`}>
        <MenuItem icon={Pencil} onSelect={() => setEditing(true)}>
          Edit project
        </MenuItem>
        {can(role, "deleteProject") && (
          <MenuItem icon={Trash2} destructive onSelect={askToDelete}>
            Delete project
          </MenuItem>
        )}
      </MoreMenu>
      {editing && <EditProjectDialog project={project} onClose={() => setEditing(false)} />}
    </>
  )
}
