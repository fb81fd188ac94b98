import type { ProjectInput } from "@fixvouch/domain"
import { useMutation } from "@tanstack/react-query"
import { useEffect } from "react"
import { ProjectForm } from "@/components/project/project-form"
import { ProjectGate } from "@/components/project/project-gate"
import { useProjectStore } from "@/hooks/use-project"
import type { ScreenProps } from "@/navigation/routes"
import { editProject } from "@/store/project-actions"

export function EditProjectScreen({ navigation, route }: ScreenProps<"EditProject">) {
  const { projectId } = route.params
  const store = useProjectStore(projectId)
  const { mutate, isPending, isSuccess } = useMutation({
    mutationFn: (changes: Partial<ProjectInput>) => editProject({ store, id: projectId }, changes),
  })
  useEffect(() => {
    if (isSuccess) navigation.goBack()
  }, [navigation, isSuccess])

  return (
    <ProjectGate projectId={projectId} title="Edit project">
      {({ project }) => (
        <ProjectForm
          title="Edit project"
          submitLabel="Save"
          initial={project}
          saving={isPending || isSuccess}
          onSubmit={(_, changes) => mutate(changes)}
        />
      )}
    </ProjectGate>
  )
}
