import { View } from "react-native"
import { Badge, Text, Touchable } from "@/components/ui"
import { cn } from "@/lib/cn"
import { PERIODS } from "@/lib/plan-text"
import type { Plan } from "@/services/billing"

interface PlanChoiceProps {
  plans: Plan[]
  chosen: Plan
  onChoose: (planId: string) => void
}

const perMonth = ({ amount, period }: Plan) => amount / PERIODS[period].months

export function PlanChoice({ plans, chosen, onChoose }: PlanChoiceProps) {
  const dearest = Math.max(...plans.map(perMonth))
  return (
    <View role="radiogroup" className="flex-row gap-3 pt-1">
      {plans.map((plan) => {
        const { label, unit } = PERIODS[plan.period]
        const saving = Math.floor((1 - perMonth(plan) / dearest) * 100)
        return (
          <Touchable
            key={plan.id}
            role="radio"
            aria-checked={plan === chosen}
            className={cn(
              "flex-1 rounded-2xl border-2 p-3",
              plan === chosen ? "border-primary bg-muted" : "border-border",
            )}
            onPress={() => onChoose(plan.id)}
          >
            {saving > 0 && (
              <View className="absolute -top-3 right-3">
                <Badge label={`Save ${saving}%`} tone="success" />
              </View>
            )}
            <Text className="mb-1 font-semibold">{label}</Text>
            <Text className="text-2xl font-bold">{plan.price}</Text>
            <Text variant="muted">a {unit}</Text>
          </Touchable>
        )
      })}
    </View>
  )
}
