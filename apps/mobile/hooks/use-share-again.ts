import { endpoints } from "@fixvouch/api"
import { type Project, shareText } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { useMutation } from "@tanstack/react-query"
import { useRefreshLinks } from "./use-links"
import { requireSession, useSession } from "./use-session"

/** The server keeps only a hash of each address, so sharing again makes a further one. */
export function useShareAgain({ id: projectId, name }: Project) {
  const session = useSession()
  const navigation = useNavigation()
  const refreshLinks = useRefreshLinks(projectId)
  return useMutation({
    async mutationFn({ linkId, returned }: { linkId: string; returned?: number }) {
      const { api } = requireSession(session)
      const shared = await api.call(endpoints.shareLinkAgain, { projectId, linkId })
      const text = shareText(name, shared, returned)
      if (navigation.isFocused()) navigation.navigate("ShareLink", { ...shared, text })
    },
    onSettled: () => void refreshLinks(),
  })
}
