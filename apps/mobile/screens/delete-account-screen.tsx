import { DELETION_WORD, deletionInput, FORMER_MEMBER } from "@fixvouch/domain"
import { zodResolver } from "@hookform/resolvers/zod"
import { useForm } from "react-hook-form"
import { View } from "react-native"
import { Banner, Button, FormScreen, FormTextField, Icon, Text } from "@/components/ui"
import { Building2, Link2Off, Smartphone, Trash2 } from "@/components/ui/icons"
import { useManageSubscription } from "@/hooks/use-billing"
import { useDeleteAccount } from "@/hooks/use-delete-account"
import { useAccount } from "@/hooks/use-session"
import { STORE_NAME } from "@/lib/plan-text"

const CONSEQUENCES = [
  {
    icon: Trash2,
    title: "Your personal projects go for good",
    detail:
      "They leave your phones, photos and all, and are erased from the server within 30 days.",
  },
  {
    icon: Link2Off,
    title: "Your links stop at once",
    detail: "Contractors can no longer open any link that you shared.",
  },
  {
    icon: Building2,
    title: "Company work stays",
    detail: `It is credited to "${FORMER_MEMBER}". A company with no other member goes with your account, projects and all.`,
  },
  { icon: Smartphone, title: "Guest projects stay", detail: "They remain on this phone." },
]

export function DeleteAccountScreen() {
  const account = useAccount()
  const manage = useManageSubscription()
  const deletion = useDeleteAccount()
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(deletionInput),
    defaultValues: { confirmation: "" },
  })
  const submit = handleSubmit(({ confirmation }) => deletion.mutate(confirmation))
  const isPaying = account?.proState === "renewing"

  return (
    <FormScreen
      title="Delete account"
      subtitle={account?.email}
      footer={
        <Button
          label="Delete my account"
          variant="destructive"
          busy={deletion.isPending}
          onPress={() => submit()}
        />
      }
    >
      {CONSEQUENCES.map(({ icon, title, detail }) => (
        <View key={title} accessible className="flex-row gap-3">
          <Icon as={icon} size={22} />
          <View className="flex-1 gap-0.5">
            <Text className="font-medium">{title}</Text>
            <Text variant="muted">{detail}</Text>
          </View>
        </View>
      ))}
      <Banner
        tone={isPaying ? "warning" : "neutral"}
        title="This does not cancel a subscription"
        message={`To stop paying for Pro, cancel it in ${STORE_NAME}.`}
        action={isPaying ? { label: "Manage", onPress: manage.mutate } : undefined}
      />
      <FormTextField
        control={control}
        name="confirmation"
        label={`Type ${DELETION_WORD}`}
        hint="It cannot be undone."
        autoCapitalize="characters"
        autoCorrect={false}
      />
    </FormScreen>
  )
}
