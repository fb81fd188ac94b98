import type { Membership } from "@fixvouch/api"
import { countOf } from "@fixvouch/domain"
import { useState } from "react"
import { Button, CheckboxRow, Sheet, Text } from "@/components/ui"

interface RemoveMemberSheetProps {
  member: Membership
  busy: boolean
  onRemove: (options: { revokeLinks: boolean }) => void
  onClose: () => void
}

export function RemoveMemberSheet({ member, busy, onRemove, onClose }: RemoveMemberSheetProps) {
  const [revokeLinks, setRevokeLinks] = useState(true)
  return (
    <Sheet title={`Remove ${member.displayName ?? member.email}?`} onClose={onClose}>
      <Text className="px-4 pb-2 text-muted-foreground">
        The company's projects leave their phone. The work that they have recorded stays.
      </Text>
      <CheckboxRow
        title="Revoke the links they shared"
        subtitle={
          member.liveLinks > 0
            ? `${countOf(member.liveLinks, "active link")}, which they could otherwise still open`
            : "None is active now"
        }
        checked={revokeLinks}
        onChange={setRevokeLinks}
      />
      <Button
        label="Remove member"
        variant="destructive"
        busy={busy}
        className="mx-4 mt-3"
        onPress={() => onRemove({ revokeLinks })}
      />
    </Sheet>
  )
}
