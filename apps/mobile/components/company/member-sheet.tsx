import type { Membership } from "@fixvouch/api"
import { COMPANY_ROLES, type CompanyRole, ROLE_DESCRIPTIONS, ROLE_LABELS } from "@fixvouch/domain"
import { useState } from "react"
import { ListRow, RadioRow, Separator, Sheet, Spinner, useConfirm } from "@/components/ui"
import { Send, UserMinus } from "@/components/ui/icons"
import { useInviteMember, useMemberChanges } from "@/hooks/use-members"
import { useAccount } from "@/hooks/use-session"
import { RemoveMemberSheet } from "./remove-member-sheet"

interface MemberSheetProps {
  companyId: string
  member: Membership
  onClose: () => void
}

/** What an admin can do about a member or an open invitation. */
export function MemberSheet({ companyId, member, onClose }: MemberSheetProps) {
  const confirm = useConfirm()
  const isYou = useAccount()?.id === member.userId
  const { changeRole, remove } = useMemberChanges(companyId, member.id, onClose)
  const resend = useInviteMember(companyId, onClose)
  const [removing, setRemoving] = useState(false)

  const confirmSteppingDown = () =>
    confirm({
      title: "Stop being an admin?",
      message: "Only another admin can give you the role back.",
      confirmLabel: "Step down",
      destructive: true,
    })

  async function choose(role: CompanyRole) {
    if (role === member.role) onClose()
    else if (!isYou || (await confirmSteppingDown())) changeRole.mutate(role)
  }

  if (removing) {
    return (
      <RemoveMemberSheet
        member={member}
        busy={remove.isPending}
        onRemove={remove.mutate}
        onClose={onClose}
      />
    )
  }

  return (
    <Sheet title={member.displayName ?? member.email} onClose={onClose}>
      {COMPANY_ROLES.map((role) => (
        <RadioRow
          key={role}
          title={ROLE_LABELS[role]}
          subtitle={ROLE_DESCRIPTIONS[role]}
          checked={role === member.role}
          onPress={() => choose(role)}
          {...busyRow(changeRole.isPending && changeRole.variables === role)}
        />
      ))}
      {!isYou && <Separator />}
      {member.status === "invited" && (
        <>
          <ListRow
            icon={Send}
            title="Resend invitation"
            onPress={() => resend.mutate(member)}
            {...busyRow(resend.isPending)}
          />
          <ListRow
            icon={UserMinus}
            title="Withdraw invitation"
            destructive
            onPress={() => remove.mutate({ revokeLinks: false })}
            {...busyRow(remove.isPending)}
          />
        </>
      )}
      {member.status === "active" && !isYou && (
        <ListRow
          icon={UserMinus}
          title="Remove from company"
          destructive
          onPress={() => setRemoving(true)}
        />
      )}
    </Sheet>
  )
}

function busyRow(busy: boolean) {
  return { disabled: busy, trailing: busy ? <Spinner /> : null }
}
