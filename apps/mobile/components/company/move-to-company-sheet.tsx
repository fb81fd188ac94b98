import { can, type Project, ROLE_LABELS } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { Button, EmptyState, RadioRow, Sheet, Text } from "@/components/ui"
import { Building2 } from "@/components/ui/icons"
import { useMoveProject } from "@/hooks/use-move-project"
import { useAccount } from "@/hooks/use-session"

interface MoveToCompanySheetProps {
  project: Pick<Project, "id">
  onClose: () => void
}

export function MoveToCompanySheet({ project, onClose }: MoveToCompanySheetProps) {
  const navigation = useNavigation()
  const companies = useAccount()?.companies.filter(({ role }) => can(role, "addProject")) ?? []
  const [chosenId, setChosenId] = useState<string>()
  const chosen = companies.find(({ id }) => id === chosenId) ?? companies[0]
  const move = useMoveProject(project.id, onClose)

  return (
    <Sheet title="Move to a company" onClose={onClose}>
      {chosen ? (
        <>
          <Text className="px-4 pb-2 text-muted-foreground">
            Every member will see the project, and its links keep working. It cannot be moved back.
          </Text>
          {companies.map(({ id, name, role }) => (
            <RadioRow
              key={id}
              title={name}
              subtitle={`Your role: ${ROLE_LABELS[role]}`}
              checked={id === chosen.id}
              onPress={() => setChosenId(id)}
            />
          ))}
          <Button
            label="Move project"
            busy={move.isPending}
            className="mx-4 mt-3"
            onPress={() => move.mutate(chosen)}
          />
        </>
      ) : (
        <EmptyState
          icon={Building2}
          title="No company to move it to"
          message="Create a company, or join one as an admin or a manager."
          action={{ label: "Open Company", onPress: () => navigation.navigate("Company") }}
        />
      )}
    </Sheet>
  )
}
