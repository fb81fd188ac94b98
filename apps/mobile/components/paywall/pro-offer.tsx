import { useNavigation } from "@react-navigation/native"
import { type PropsWithChildren, useState } from "react"
import { View } from "react-native"
import { Banner, ScrollScreen, Skeleton } from "@/components/ui"
import { useStorePlans } from "@/hooks/use-billing"
import { useSession } from "@/hooks/use-session"
import { messageOf } from "@/lib/notify"
import { NO_STORE_MESSAGE } from "@/services/billing"
import { PlanChoice } from "./plan-choice"
import { PlanComparison } from "./plan-comparison"
import { PurchaseButtons } from "./purchase-buttons"

/** The store's plans and what they give, under the reason for offering them. */
export function ProOffer({ children }: PropsWithChildren) {
  const navigation = useNavigation()
  const session = useSession()
  const { data: plans, error, isPending, refetch } = useStorePlans()
  const [chosenId, setChosenId] = useState<string>()
  const chosen = plans?.find(({ id }) => id === chosenId) ?? plans?.[0]
  const signIn = { label: "Sign in", onPress: () => navigation.navigate("SignIn") }

  return (
    <ScrollScreen title="FixVouch Pro" footer={chosen && <PurchaseButtons plan={chosen} />}>
      <View className="gap-5 px-4 pt-2">
        {children}
        {isPending && <Skeleton className="h-28" />}
        {error && (
          <Banner
            tone="warning"
            title="The store's plans didn't load"
            message={messageOf(error)}
            action={{ label: "Try again", onPress: refetch }}
          />
        )}
        {plans?.length === 0 && (
          <Banner
            tone="info"
            title={NO_STORE_MESSAGE}
            message="Whoever runs your FixVouch server can give your account Pro."
            action={session ? undefined : signIn}
          />
        )}
        {plans && chosen && <PlanChoice plans={plans} chosen={chosen} onChoose={setChosenId} />}
        <PlanComparison />
      </View>
    </ScrollScreen>
  )
}
