import { endpoints, hasCode } from "@fixvouch/api"
import { companyNameInput, ROLE_LABELS } from "@fixvouch/domain"
import { useState } from "react"
import { InvitationCard } from "@/components/company/invitation-card"
import {
  Avatar,
  Banner,
  EmptyState,
  ListRow,
  ListSection,
  MainAction,
  MainActionSpacer,
  NameSheet,
  ScrollScreen,
} from "@/components/ui"
import { Building2, Plus } from "@/components/ui/icons"
import { useChangeAccount } from "@/hooks/use-change-account"
import { useFreshAccount } from "@/hooks/use-fresh-account"
import { useAccount } from "@/hooks/use-session"
import { useSignInFirst } from "@/hooks/use-sign-in-first"
import { messageOf } from "@/lib/notify"
import type { ScreenProps } from "@/navigation/routes"

const PITCH = "A company shares its projects with your colleagues. Membership costs nothing."

export function CompanyScreen({ navigation }: ScreenProps<"Company">) {
  const account = useAccount()
  const { error, refetch } = useFreshAccount()
  const signInFirst = useSignInFirst()
  const [creating, setCreating] = useState(false)
  const { companies = [], invitations = [] } = account ?? {}

  const create = useChangeAccount(endpoints.createCompany, () => setCreating(false))
  const newCompany = { label: "New company", onPress: () => setCreating(true) }
  const signIn = {
    label: "Sign in",
    onPress: () => signInFirst({ type: "Company", payload: undefined }),
  }
  const isEmpty = companies.length + invitations.length === 0

  return (
    <>
      <ScrollScreen title="Company">
        {error && (
          <Banner
            tone="warning"
            title={messageOf(error)}
            action={
              hasCode(error, "signed_out") ? signIn : { label: "Try again", onPress: refetch }
            }
            className="mx-4 my-2"
          />
        )}
        {isEmpty && (
          <EmptyState
            icon={Building2}
            title={account ? "No company yet" : "Work as a team"}
            message={account ? `${PITCH} Invitations to ${account.email} appear here.` : PITCH}
            action={account ? newCompany : signIn}
          />
        )}
        {invitations.map((invitation) => (
          <InvitationCard key={invitation.id} invitation={invitation} />
        ))}
        {companies.length > 0 && (
          <ListSection title="Your companies">
            {companies.map(({ id, name, role, usage }) => (
              <ListRow
                key={id}
                leading={<Avatar name={name} />}
                title={name}
                subtitle={`${ROLE_LABELS[role]} · ${usage.unlimited ? "Pro" : "Free plan"}`}
                onPress={() => navigation.navigate("Members", { companyId: id })}
              />
            ))}
          </ListSection>
        )}
        <MainActionSpacer />
      </ScrollScreen>
      {!isEmpty && <MainAction icon={Plus} {...newCompany} />}
      {creating && (
        <NameSheet
          title="New company"
          label="Company name"
          hint="You become its admin, and can then invite colleagues."
          name=""
          schema={companyNameInput}
          saveLabel="Create company"
          busy={create.isPending}
          onSave={(name) => create.mutate({ name })}
          onClose={() => setCreating(false)}
        />
      )}
    </>
  )
}
