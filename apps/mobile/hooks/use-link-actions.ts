import { type Api, endpoints, type Link } from "@fixvouch/api"
import { formatDay, type LinkDays, revokeWarning } from "@fixvouch/domain"
import { useMutation } from "@tanstack/react-query"
import { useConfirm } from "@/components/ui"
import { notify } from "@/lib/notify"
import { useRefreshLinks } from "./use-links"
import { requireSession, useSession } from "./use-session"

/** Calls the server, and returns what to tell the user. */
type Change = (api: Api) => Promise<string>

/** The changes that a live link takes. */
export function useLinkActions({ id: linkId, projectId, contractorName }: Link) {
  const session = useSession()
  const confirm = useConfirm()
  const refreshLinks = useRefreshLinks(projectId)
  const key = { projectId, linkId }

  const { mutate: change, isPending: busy } = useMutation({
    mutationFn: (call: Change) => call(requireSession(session).api),
    onSuccess: (notice) => notify.success(notice),
    onSettled: refreshLinks,
  })

  const extend = (days: LinkDays) =>
    change(async (api) => {
      const { expiresAt } = await api.call(endpoints.extendLink, { ...key, days })
      return `Extended to ${formatDay(expiresAt)}`
    })

  const setPin = (pin: string | null) =>
    change(async (api) => {
      await api.call(endpoints.changeLinkPin, { ...key, pin })
      return pin ? `The PIN is now ${pin}` : "PIN removed"
    })

  async function revoke() {
    const confirmed = await confirm({
      title: "Revoke this link?",
      message: revokeWarning(contractorName),
      confirmLabel: "Revoke link",
      destructive: true,
    })
    if (!confirmed) return
    change(async (api) => {
      await api.call(endpoints.revokeLink, key)
      return "Link revoked"
    })
  }

  return { extend, setPin, revoke, busy }
}
