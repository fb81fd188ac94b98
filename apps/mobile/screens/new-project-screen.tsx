import type { ProjectInput } from "@fixvouch/domain"
import { useMutation } from "@tanstack/react-query"
import { useEffect, useState } from "react"
import { View } from "react-native"
import { ProjectForm } from "@/components/project/project-form"
import { Field, RadioRow } from "@/components/ui"
import { useDevice } from "@/hooks/use-device"
import { usePlan } from "@/hooks/use-plan"
import { useProjectHomes } from "@/hooks/use-project-homes"
import { requireSession, useSession } from "@/hooks/use-session"
import type { ScreenProps } from "@/navigation/routes"
import { createProject } from "@/store/project-actions"

export function NewProjectScreen({ navigation, route }: ScreenProps<"NewProject">) {
  const { guest } = useDevice()
  const session = useSession()
  const plan = usePlan()
  const homes = useProjectHomes()
  const [ownerId, setOwnerId] = useState(route.params.owner.ownerId)
  const home = homes.find((candidate) => candidate.ownerId === ownerId) ?? homes[0]

  const {
    mutate,
    isPending,
    isSuccess,
    data: projectId,
  } = useMutation({
    mutationFn(input: ProjectInput) {
      const store = home.ownerType === "guest" ? guest : requireSession(session).store
      return createProject(store, home, input)
    },
  })
  useEffect(() => {
    if (projectId) navigation.replace("Project", { projectId })
  }, [navigation, projectId])

  function submit(typed: ProjectInput) {
    if (plan.hasProjectRoom(home)) mutate(typed)
    else plan.showPaywall("projects", home, { type: "NewProject", payload: { owner: home, typed } })
  }

  return (
    <ProjectForm
      title="New project"
      submitLabel="Create project"
      initial={route.params.typed}
      saving={isPending || isSuccess}
      onSubmit={submit}
    >
      {homes.length > 1 && (
        <Field label="Keep it in">
          <View role="radiogroup" className="-mx-4">
            {homes.map((choice) => (
              <RadioRow
                key={choice.ownerId ?? "guest"}
                title={choice.name}
                subtitle={choice.hint}
                checked={choice === home}
                onPress={() => setOwnerId(choice.ownerId)}
              />
            ))}
          </View>
        </Field>
      )}
    </ProjectForm>
  )
}
