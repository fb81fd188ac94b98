import { type Account, endpoints } from "@fixvouch/api"
import { displayNameInput } from "@fixvouch/domain"
import { useState } from "react"
import { ListRow, ListSection, NameSheet, SwitchRow } from "@/components/ui"
import { Bell, UserRound } from "@/components/ui/icons"
import { useChangeAccount } from "@/hooks/use-change-account"

interface AccountSectionProps {
  account: Account
}

export function AccountSection({ account }: AccountSectionProps) {
  const [naming, setNaming] = useState(false)
  const update = useChangeAccount(endpoints.updateAccount, () => setNaming(false))
  const shown = update.isPending ? { ...account, ...update.variables } : account

  return (
    <>
      <ListSection title="Account">
        <ListRow
          icon={UserRound}
          title="Display name"
          subtitle={account.displayName ?? "Add the name that contractors see"}
          onPress={() => setNaming(true)}
        />
        <SwitchRow
          icon={Bell}
          title="Submission e-mails"
          subtitle="When work is ready for review"
          checked={shown.submissionEmails}
          onChange={(submissionEmails) => update.mutate({ submissionEmails })}
        />
      </ListSection>
      {naming && (
        <NameSheet
          title="Your name"
          label="Display name"
          hint="Contractors and colleagues see it in place of your e-mail address."
          name={account.displayName ?? ""}
          schema={displayNameInput}
          saveLabel="Save"
          busy={update.isPending}
          onSave={(displayName) => update.mutate({ displayName })}
          onClose={() => setNaming(false)}
        />
      )}
    </>
  )
}
