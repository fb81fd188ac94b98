import { countOf, type LinkChoices } from "@fixvouch/domain"
import { useState } from "react"
import { ItemPicker } from "@/components/links/item-picker"
import { type LinkSetting, LinkSettings } from "@/components/links/link-settings"
import { SendFooter } from "@/components/links/send-footer"
import { SharingGate } from "@/components/links/sharing-gate"
import { Banner, Screen } from "@/components/ui"
import { useCreateLink } from "@/hooks/use-create-link"
import { useLinkChoices } from "@/hooks/use-link-choices"
import type { OpenProject } from "@/hooks/use-project"
import type { ScreenProps } from "@/navigation/routes"

export function SendLinkScreen({ route: { params } }: ScreenProps<"SendLink">) {
  return (
    <SharingGate projectId={params.projectId} title="Send link">
      {(project) => <SendLink project={project} initial={params} />}
    </SharingGate>
  )
}

interface SendLinkProps {
  project: OpenProject
  initial: Partial<LinkChoices>
}

function SendLink({ project, initial }: SendLinkProps) {
  const { choices, leftOut, choose } = useLinkChoices(project, initial)
  const { create, busy, stopWaiting } = useCreateLink(project)
  const [setting, setSetting] = useState<LinkSetting>()
  const { contractorId, itemIds } = choices

  function submit() {
    if (!contractorId) return setSetting("contractor")
    // If the reply is lost, sync marks the items as sent, and they must stay ticked for another try.
    choose({ itemIds })
    create({ ...choices, contractorId })
  }

  return (
    <Screen
      title="Send link"
      subtitle={project.project.name}
      footer={
        <SendFooter
          label="Create link"
          itemIds={itemIds}
          photos={project.photos}
          busy={busy}
          stopWaiting={stopWaiting}
          onPress={submit}
        />
      }
    >
      <ItemPicker
        project={project}
        contractorId={contractorId}
        broughtIds={initial.itemIds}
        value={itemIds}
        onChange={(ticked) => choose({ itemIds: ticked })}
        disabled={busy}
      >
        <LinkSettings
          project={project}
          choices={choices}
          onChoose={choose}
          open={setting}
          onOpen={setSetting}
          disabled={busy}
        />
        {leftOut > 0 && (
          <Banner
            title={`${countOf(leftOut, "item")} left out`}
            message="Work that is awaiting review, accepted or deleted cannot be sent."
            className="mx-4 mt-3"
          />
        )}
      </ItemPicker>
    </Screen>
  )
}
