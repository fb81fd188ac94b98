import { can, type Project, type ProjectInput, projectInput } from "@fixvouch/domain"
import { zodResolver } from "@hookform/resolvers/zod"
import { useState } from "react"
import { useForm, useWatch } from "react-hook-form"
import { useNavigate } from "react-router"
import { v4 as uuid } from "uuid"
import { z } from "zod"
import { FormDialog, FormInput, FormSelect, FormTextarea } from "@/components/ui"
import { createProject, updateProject } from "@/data/projects"
import { useSession } from "@/hooks/use-session"
import { changedFields } from "@/lib/changed-fields"
import { limitReached, usageOf } from "@/lib/plan"

const newProjectForm = projectInput.extend({ companyId: z.string().nullable() })

export function NewProjectDialog({ onClose }: { onClose: () => void }) {
  const { account } = useSession()
  const navigate = useNavigate()
  // Chosen once, so that trying again after a lost answer makes no second project.
  const [id] = useState(() => uuid())
  const form = useForm({
    resolver: zodResolver(newProjectForm),
    defaultValues: { name: "", siteDescription: null, companyId: null },
  })
  const usage = usageOf(account, useWatch({ control: form.control, name: "companyId" }))
  const companies = account.companies
    .filter(({ role }) => can(role, "addProject"))
    .map((company) => ({ value: company.id, label: company.name }))

  async function create({ companyId, ...input }: z.infer<typeof newProjectForm>) {
    await createProject(id, companyId, input)
    await navigate(`/projects/${id}/register`)
  }

  return (
    <FormDialog
      title="New project"
      submitLabel="Create project"
      limit={limitReached("projects", usage.projects, usage)}
      form={form}
      onSubmit={create}
      onClose={onClose}
    >
      <ProjectFields />
      {companies.length > 0 && (
        <FormSelect
          name="companyId"
          label="Belongs to"
          choices={[{ value: "", label: "My projects" }, ...companies]}
        />
      )}
    </FormDialog>
  )
}

export function EditProjectDialog({ project, onClose }: { project: Project; onClose: () => void }) {
  const { name, siteDescription } = project
  const form = useForm({
    resolver: zodResolver(projectInput),
    defaultValues: { name, siteDescription },
  })
  const { dirtyFields } = form.formState

  async function save(input: ProjectInput) {
    await updateProject(project, changedFields(input, dirtyFields))
    onClose()
  }

  return (
    <FormDialog
      title="Edit project"
      submitLabel="Save"
      form={form}
      onSubmit={save}
      onClose={onClose}
    >
      <ProjectFields />
    </FormDialog>
  )
}

function ProjectFields() {
  return (
    <>
      <FormInput name="name" label="Project name" />
      <FormTextarea
        name="siteDescription"
        label="Site description"
        hint="Optional. The address, as contractors and reports should show it."
      />
    </>
  )
}
