import { endpoints, type Membership } from "@fixvouch/api"
import type { CompanyRole } from "@fixvouch/domain"
import { useMutation, useQuery, useQueryClient } from "@tanstack/react-query"
import { notify } from "@/lib/notify"
import { changeAccount } from "@/session/change-account"
import { requireSession, useSession } from "./use-session"

const membersKey = (companyId: string) => ["members", companyId]

export function useMembers(companyId: string) {
  const session = useSession()
  return useQuery({
    queryKey: membersKey(companyId),
    queryFn: () => requireSession(session).api.call(endpoints.listMembers, { companyId }),
  })
}

/** A refusal often means that the list is out of date, so it is read again either way. */
function useRefreshMembers(companyId: string) {
  const queryClient = useQueryClient()
  return () => void queryClient.invalidateQueries({ queryKey: membersKey(companyId) })
}

export function useInviteMember(companyId: string, onSent: () => void) {
  const session = useSession()
  return useMutation({
    mutationFn: ({ email, role }: Pick<Membership, "email" | "role">) =>
      requireSession(session).api.call(endpoints.inviteMember, { companyId, email, role }),
    onSuccess(_, { email }) {
      notify.success(`Invitation sent to ${email}`)
      onSent()
    },
    onSettled: useRefreshMembers(companyId),
  })
}

export function useMemberChanges(companyId: string, membershipId: string, onSuccess: () => void) {
  const session = useSession()
  const key = { companyId, membershipId }
  const outcome = { onSuccess, onSettled: useRefreshMembers(companyId) }

  const changeRole = useMutation({
    mutationFn: (role: CompanyRole) =>
      changeAccount(requireSession(session), endpoints.changeRole, { ...key, role }),
    ...outcome,
  })
  const remove = useMutation({
    mutationFn: (options: { revokeLinks: boolean }) =>
      changeAccount(requireSession(session), endpoints.removeMember, { ...key, ...options }),
    ...outcome,
  })
  return { changeRole, remove }
}
