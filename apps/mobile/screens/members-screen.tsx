import { can } from "@fixvouch/domain"
import { useState } from "react"
import { CompanyMenu } from "@/components/company/company-menu"
import { CompanyPlan } from "@/components/company/company-plan"
import { InviteSheet } from "@/components/company/invite-sheet"
import { MemberList } from "@/components/company/member-list"
import { EmptyState, MainAction, MainActionSpacer, Screen, ScrollScreen } from "@/components/ui"
import { Building2, UserPlus } from "@/components/ui/icons"
import { useFreshAccount } from "@/hooks/use-fresh-account"
import { useAccount } from "@/hooks/use-session"
import type { ScreenProps } from "@/navigation/routes"

export function MembersScreen({ navigation, route }: ScreenProps<"Members">) {
  const company = useAccount()?.companies.find(({ id }) => id === route.params.companyId)
  const [inviting, setInviting] = useState(false)
  useFreshAccount()

  if (!company) {
    return (
      <Screen title="Company">
        <EmptyState
          icon={Building2}
          title="You are no longer in this company"
          message="An admin can invite you again."
          action={{ label: "Go back", onPress: navigation.goBack }}
        />
      </Screen>
    )
  }

  return (
    <>
      <ScrollScreen title={company.name} action={<CompanyMenu company={company} />}>
        <CompanyPlan company={company} />
        <MemberList company={company} />
        <MainActionSpacer />
      </ScrollScreen>
      {can(company.role, "manageCompany") && (
        <MainAction label="Invite a colleague" icon={UserPlus} onPress={() => setInviting(true)} />
      )}
      {inviting && <InviteSheet companyId={company.id} onClose={() => setInviting(false)} />}
    </>
  )
}
