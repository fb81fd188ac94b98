import type { PlanLimit } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { hasProjectRoom, isUnlimited } from "@/lib/plan-room"
import type { PendingAction } from "@/navigation/pending-action"
import type { Owner } from "@/store/owner"
import { useProjectSummaries } from "./use-project-summaries"
import { useAccount } from "./use-session"

/** What an owner's plan allows, as far as the phone knows. The server checks again. */
export function usePlan() {
  const navigation = useNavigation()
  const account = useAccount()
  const summaries = useProjectSummaries()

  return {
    isUnlimited: (owner: Owner) => isUnlimited(account, owner),
    hasProjectRoom: (owner: Owner) => hasProjectRoom(account, summaries, owner),
    showPaywall: (
      reason: PlanLimit | "branding",
      { ownerType, ownerId }: Owner,
      pending: PendingAction,
    ) => navigation.navigate("Paywall", { reason, owner: { ownerType, ownerId }, pending }),
  }
}
