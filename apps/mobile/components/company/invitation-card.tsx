import { type Account, endpoints } from "@fixvouch/api"
import { ROLE_DESCRIPTIONS, ROLE_LABELS } from "@fixvouch/domain"
import { View } from "react-native"
import { Badge, Button, Text } from "@/components/ui"
import { Mail } from "@/components/ui/icons"
import { useChangeAccount } from "@/hooks/use-change-account"

interface InvitationCardProps {
  invitation: Account["invitations"][number]
}

export function InvitationCard({ invitation: { id, companyName, role } }: InvitationCardProps) {
  const answer = useChangeAccount(endpoints.answerInvitation)
  const answering = (accept: boolean) => ({
    className: "flex-1",
    busy: answer.isPending && answer.variables.accept === accept,
    onPress: () => answer.mutate({ invitationId: id, accept }),
  })

  return (
    <View className="mx-4 mt-3 gap-1 rounded-2xl border border-border bg-card p-4">
      <Badge label="Invitation" tone="info" icon={Mail} />
      <Text variant="heading" className="mt-1">
        {companyName}
      </Text>
      <Text variant="muted">
        {ROLE_LABELS[role]}: {ROLE_DESCRIPTIONS[role].toLowerCase()}.
      </Text>
      <View className="mt-3 flex-row gap-2">
        <Button label="Decline" variant="secondary" {...answering(false)} />
        <Button label="Accept" {...answering(true)} />
      </View>
    </View>
  )
}
