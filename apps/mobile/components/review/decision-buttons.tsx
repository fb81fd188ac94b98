import type { PendingReview, Submission } from "@fixvouch/domain"
import { useState } from "react"
import { View } from "react-native"
import { Button } from "@/components/ui"
import { Check, Undo2 } from "@/components/ui/icons"
import { useDecide } from "@/hooks/use-decide"
import { ReturnSheet } from "./return-sheet"

interface DecisionButtonsProps {
  review: PendingReview
  onDecided: (made: Submission) => void
}

export function DecisionButtons({ review, onDecided }: DecisionButtonsProps) {
  const { mutate: decide, isPending, variables } = useDecide(review, onDecided)
  const [returning, setReturning] = useState(false)
  const underWay = isPending ? variables.decision : undefined

  return (
    <View className="flex-row gap-2">
      <Button
        label="Return"
        icon={Undo2}
        variant="secondary"
        className="min-h-14 flex-1"
        busy={underWay === "returned"}
        disabled={underWay === "accepted"}
        onPress={() => setReturning(true)}
      />
      <Button
        label="Accept"
        icon={Check}
        className="min-h-14 flex-1"
        busy={underWay === "accepted"}
        disabled={underWay === "returned"}
        onPress={() => decide({ decision: "accepted" })}
      />
      <ReturnSheet
        open={returning}
        contractorName={review.submission.contractorName}
        busy={isPending}
        onReturn={(reason) => decide({ decision: "returned", reason })}
        onClose={() => setReturning(false)}
      />
    </View>
  )
}
