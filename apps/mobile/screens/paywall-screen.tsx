import { can, limitLabel, type PlanLimit } from "@fixvouch/domain"
import { useIsFocused } from "@react-navigation/native"
import { useEffect } from "react"
import { ProOffer } from "@/components/paywall/pro-offer"
import { EmptyState, Intro, ScrollScreen } from "@/components/ui"
import { Building2, Crown } from "@/components/ui/icons"
import { useFreshAccount } from "@/hooks/use-fresh-account"
import { usePlan } from "@/hooks/use-plan"
import { useAccount } from "@/hooks/use-session"
import { useSurviveRestart } from "@/hooks/use-survive-restart"
import { resume } from "@/navigation/pending-action"
import type { ScreenProps } from "@/navigation/routes"

export function PaywallScreen({ navigation, route }: ScreenProps<"Paywall">) {
  const { reason, owner, pending } = route.params ?? {}
  const account = useAccount()
  const plan = usePlan()
  const company = account?.companies.find(({ id }) => id === owner?.ownerId)
  useSurviveRestart(route)

  // The server may have refused on a lapse that the phone has yet to hear of, so it asks first.
  const { isFetchedAfterMount } = useFreshAccount()
  const isFocused = useIsFocused()
  const isLifted = isFetchedAfterMount && (owner ? plan.isUnlimited(owner) : account?.isPro)
  useEffect(() => {
    if (isLifted && isFocused) navigation.dispatch(resume(pending))
  }, [isLifted, isFocused, navigation, pending])

  if (company && !can(company.role, "manageCompany")) {
    return (
      <ScrollScreen title="FixVouch Pro">
        <EmptyState
          icon={Building2}
          title={headline(reason)}
          message={`Ask an admin of ${company.name} to subscribe. One subscription covers the whole company, and members pay nothing.`}
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      </ScrollScreen>
    )
  }

  const reach = company
    ? `Your subscription covers everyone in ${company.name}.`
    : "One subscription covers you and every company that you run."
  const message = pending ? `Go Pro and carry on where you left off. ${reach}` : reach
  return (
    <ProOffer>
      <Intro icon={Crown} title={headline(reason)} message={message} />
    </ProOffer>
  )
}

function headline(reason: PlanLimit | "branding" | undefined): string {
  if (!reason) return "Work without limits"
  return reason === "branding" ? "Free plan: no report branding" : limitLabel(reason)
}
