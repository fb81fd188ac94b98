import { useNavigation } from "@react-navigation/native"
import { Banner, Button, Text } from "@/components/ui"
import { usePurchase, useRestorePurchases } from "@/hooks/use-billing"
import { useSyncState } from "@/hooks/use-session"
import { messageOf } from "@/lib/notify"
import { PERIODS, STORE_NAME } from "@/lib/plan-text"
import type { Plan } from "@/services/billing"

interface PurchaseButtonsProps {
  plan: Plan
}

export function PurchaseButtons({ plan }: PurchaseButtonsProps) {
  const navigation = useNavigation()
  const sync = useSyncState()
  const { payment, confirmation } = usePurchase()
  const restore = useRestorePurchases()

  if (!sync || sync.problem?.code === "signed_out") {
    return <Button label="Sign in to subscribe" onPress={() => navigation.navigate("SignIn")} />
  }

  if (confirmation.isError) {
    return (
      <>
        <Banner
          tone="warning"
          title="You have paid, but Pro has not started yet"
          message={messageOf(confirmation.error)}
        />
        <Button label="Try again" onPress={() => confirmation.mutate(confirmation.variables)} />
      </>
    )
  }

  const isBuying = payment.isPending || confirmation.isPending
  return (
    <>
      <Text variant="caption" className="text-center">
        {plan.price} a {PERIODS[plan.period].unit}, until you cancel in {STORE_NAME}.
      </Text>
      <Button label="Subscribe" busy={isBuying} onPress={() => payment.mutate(plan.id)} />
      <Button
        label="Restore purchases"
        variant="ghost"
        className="-my-1"
        disabled={isBuying}
        busy={restore.isPending}
        onPress={() => restore.mutate()}
      />
    </>
  )
}
