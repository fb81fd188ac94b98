import { endpoints } from "@fixvouch/api"
import { useMutation, useQuery } from "@tanstack/react-query"
import { haptics } from "@/lib/haptics"
import { notify } from "@/lib/notify"
import { describeRenewal } from "@/lib/plan-text"
import { changeAccount } from "@/session/change-account"
import { useServices } from "./use-device"
import { requireSession, useAccount, useSession } from "./use-session"

export function useStorePlans() {
  const { billing } = useServices()
  return useQuery({ queryKey: ["store-plans"], queryFn: () => billing.getPlans() })
}

/** Nothing if the subscription was bought on another phone. */
export function useStoreStatus() {
  const { billing } = useServices()
  const renewsAt = useAccount()?.proRenewsAt
  return useQuery({ queryKey: ["store-status", renewsAt], queryFn: () => billing.getStatus() }).data
}

/** Paying and confirming are two steps, so that a failed confirmation is tried again for free. */
export function usePurchase() {
  const { billing } = useServices()
  const session = useSession()

  const confirmation = useMutation({
    mutationFn: (receipt: string) =>
      changeAccount(requireSession(session), endpoints.submitReceipt, { receipt }),
    onSuccess() {
      haptics.success()
      notify.success("Welcome to FixVouch Pro")
    },
    onError: haptics.warning,
  })

  const payment = useMutation({
    async mutationFn(planId: string) {
      // Nobody is charged while the server is out of reach, or for Pro that she already has.
      const { account } = await requireSession(session).sync.readOverview()
      return account.isPro ? null : billing.purchase(planId)
    },
    onSuccess(subscription) {
      if (subscription) confirmation.mutate(subscription.receipt)
    },
  })

  return { payment, confirmation }
}

export function useRestorePurchases() {
  const { billing } = useServices()
  const session = useSession()

  return useMutation({
    async mutationFn() {
      const signedIn = requireSession(session)
      const receipt = (await billing.restore())?.receipt
      return receipt ? changeAccount(signedIn, endpoints.submitReceipt, { receipt }) : null
    },
    onSuccess(account) {
      if (!account) notify.info("The store has no purchase to restore.")
      else if (account.isPro) notify.success("FixVouch Pro is restored")
      else notify.info(describeRenewal(account) ?? "That subscription has ended.")
    },
  })
}

export function useManageSubscription() {
  const { billing } = useServices()
  const session = useSession()
  return useMutation({
    mutationFn: () => billing.manage(),
    // The round ends by forwarding whatever she changed at the store.
    onSuccess: () => void session?.sync.inBackground(),
  })
}
