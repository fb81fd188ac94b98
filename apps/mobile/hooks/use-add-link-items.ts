import { endpoints, type Link } from "@fixvouch/api"
import { countOf } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { useMutation } from "@tanstack/react-query"
import { notify } from "@/lib/notify"
import type { ProjectRef } from "@/store/record-store"
import { useSendItems } from "./use-send-items"

export function useAddLinkItems(project: ProjectRef, { id: linkId, projectId }: Link) {
  const navigation = useNavigation()
  const { send, stopWaiting } = useSendItems(project)

  const { mutate, isPending } = useMutation({
    mutationFn: (itemIds: string[]) =>
      send(itemIds, (api, confirmed) =>
        api.call(endpoints.addLinkItems, { projectId, linkId, itemIds, confirmed }),
      ),
    onSuccess(link) {
      if (!link) return
      notify.success(`The same link now shows ${countOf(link.itemCount, "item")}`)
      if (navigation.isFocused()) navigation.goBack()
    },
  })

  return { add: mutate, busy: isPending, stopWaiting }
}
