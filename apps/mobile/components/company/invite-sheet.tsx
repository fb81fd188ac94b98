import { endpoints } from "@fixvouch/api"
import { COMPANY_ROLES, ROLE_DESCRIPTIONS, ROLE_LABELS } from "@fixvouch/domain"
import { zodResolver } from "@hookform/resolvers/zod"
import { useController, useForm } from "react-hook-form"
import { View } from "react-native"
import { Button, Field, FormTextField, PillTabs, Sheet } from "@/components/ui"
import { useInviteMember } from "@/hooks/use-members"

const ROLE_OPTIONS = COMPANY_ROLES.map((value) => ({ value, label: ROLE_LABELS[value] }))

interface InviteSheetProps {
  companyId: string
  onClose: () => void
}

export function InviteSheet({ companyId, onClose }: InviteSheetProps) {
  const invite = useInviteMember(companyId, onClose)
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(endpoints.inviteMember.input),
    defaultValues: { companyId, email: "", role: "manager" as const },
  })
  const { field: role } = useController({ control, name: "role" })
  const submit = handleSubmit((invitation) => invite.mutate(invitation))

  return (
    <Sheet title="Invite a colleague" onClose={onClose}>
      <View className="gap-5 px-4 pt-2">
        <FormTextField
          control={control}
          name="email"
          label="E-mail address"
          placeholder="name@example.com"
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
        />
        <Field label="Role" hint={ROLE_DESCRIPTIONS[role.value]}>
          <PillTabs options={ROLE_OPTIONS} value={role.value} onChange={role.onChange} />
        </Field>
        <Button label="Send invitation" busy={invite.isPending} onPress={() => submit()} />
      </View>
    </Sheet>
  )
}
