import { FREE_PLAN } from "@fixvouch/domain"
import { View } from "react-native"
import { Text } from "@/components/ui"

const ROWS = [
  { feature: "Projects", free: FREE_PLAN.projects.max, pro: "Unlimited" },
  { feature: "Items per project", free: FREE_PLAN.items.max, pro: "Unlimited" },
  { feature: "Photos per item", free: FREE_PLAN.photos.max, pro: "Unlimited" },
  { feature: "Active links", free: FREE_PLAN.links.max, pro: "Unlimited" },
  { feature: "Your logo on reports", free: "No", pro: "Yes" },
]

export function PlanComparison() {
  return (
    <View>
      <View aria-hidden className="flex-row justify-end pb-2">
        <Text variant="muted" className="w-1/5 text-right font-semibold">
          Free
        </Text>
        <Text variant="label" className="w-[30%] text-right font-semibold">
          Pro
        </Text>
      </View>
      {ROWS.map(({ feature, free, pro }) => (
        <View
          key={feature}
          accessible
          aria-label={`${feature}. Free: ${free}. Pro: ${pro}.`}
          className="flex-row items-center border-t border-border py-3"
        >
          <Text className="flex-1">{feature}</Text>
          <Text className="w-1/5 text-right text-muted-foreground">{free}</Text>
          <Text className="w-[30%] text-right font-semibold">{pro}</Text>
        </View>
      ))}
    </View>
  )
}
