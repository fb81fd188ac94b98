import { endpoints, hasCode } from "@fixvouch/api"
import { type LinkChoices, shareText } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { useMutation } from "@tanstack/react-query"
import { useState } from "react"
import { haptics } from "@/lib/haptics"
import { notify } from "@/lib/notify"
import { shareMessage } from "@/lib/share-message"
import type { ScreenProps } from "@/navigation/routes"
import { usePlan } from "./use-plan"
import type { OpenProject } from "./use-project"
import { useSendItems } from "./use-send-items"

export function useCreateLink(project: OpenProject) {
  const navigation = useNavigation<ScreenProps<"SendLink">["navigation"]>()
  const plan = usePlan()
  const { send, stopWaiting } = useSendItems(project)
  const [linkIds] = useState(() => new Map<string, string>())
  const projectId = project.id

  /** The same work gets the same id, so trying again after a lost reply makes no second link. */
  function linkIdFor({ contractorId, itemIds }: LinkChoices): string {
    const work = [contractorId, ...itemIds].join()
    const linkId = linkIds.get(work) ?? project.store.newId()
    linkIds.set(work, linkId)
    return linkId
  }

  const { mutate, isPending } = useMutation({
    mutationFn(choices: LinkChoices) {
      const link = { ...choices, projectId, linkId: linkIdFor(choices) }
      return send(choices.itemIds, (api, confirmed) =>
        api.call(endpoints.createLink, { ...link, confirmed }),
      )
    },
    onSuccess(shared, { pin }) {
      if (!shared) return
      const text = shareText(project.project.name, shared)
      haptics.success()
      if (navigation.isFocused()) navigation.replace("ShareLink", { ...shared, text, pin })
      shareMessage(text)
    },
    onError(error, choices) {
      if (!hasCode(error, "plan_limit")) return notify.error(error)
      const pending = { type: "SendLink", payload: { projectId, ...choices } } as const
      plan.showPaywall("links", project.project, pending)
    },
  })

  return { create: mutate, busy: isPending, stopWaiting }
}
