import { PRIORITIES, type Priority, PRIORITY_LABELS } from "@fixvouch/domain"
import { ChoiceSheet } from "@/components/ui"

export const PRIORITY_CHOICES = PRIORITIES.map((value) => ({
  value,
  label: PRIORITY_LABELS[value],
}))

interface PrioritySheetProps {
  /** Undefined for several items that differ. */
  value?: Priority
  onChange: (priority: Priority) => void
  onClose: () => void
}

export function PrioritySheet(props: PrioritySheetProps) {
  return <ChoiceSheet title="Priority" options={PRIORITY_CHOICES} {...props} />
}
