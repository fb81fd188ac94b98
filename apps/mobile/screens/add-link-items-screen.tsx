import type { Link } from "@fixvouch/api"
import { ItemPicker } from "@/components/links/item-picker"
import { SendFooter } from "@/components/links/send-footer"
import { SharingGate } from "@/components/links/sharing-gate"
import { Screen } from "@/components/ui"
import { useAddLinkItems } from "@/hooks/use-add-link-items"
import { useLinkChoices } from "@/hooks/use-link-choices"
import type { OpenProject } from "@/hooks/use-project"
import type { ScreenProps } from "@/navigation/routes"

export function AddLinkItemsScreen({ route: { params } }: ScreenProps<"AddLinkItems">) {
  return (
    <SharingGate projectId={params.link.projectId} title="Add items">
      {(project) => <AddLinkItems project={project} link={params.link} />}
    </SharingGate>
  )
}

interface AddLinkItemsProps {
  project: OpenProject
  link: Link
}

function AddLinkItems({ project, link }: AddLinkItemsProps) {
  const { contractorId, contractorName } = link
  const { choices, choose } = useLinkChoices(project, { contractorId })
  const { add, busy, stopWaiting } = useAddLinkItems(project, link)

  return (
    <Screen
      title="Add items"
      subtitle={contractorName}
      footer={
        <SendFooter
          label="Add to link"
          itemIds={choices.itemIds}
          photos={project.photos}
          busy={busy}
          stopWaiting={stopWaiting}
          onPress={() => add(choices.itemIds)}
        />
      }
    >
      <ItemPicker
        project={project}
        contractorId={contractorId}
        value={choices.itemIds}
        onChange={(itemIds) => choose({ itemIds })}
        disabled={busy}
      />
    </Screen>
  )
}
