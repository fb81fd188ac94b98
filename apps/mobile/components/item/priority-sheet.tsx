import { type Priority, PRIORITY_CHOICES } from "@fixvouch/domain"
import { ChoiceSheet } from "@/components/ui"

interface PrioritySheetProps {
  /** Undefined for several items that differ. */
  value?: Priority
  onChange: (priority: Priority) => void
  onClose: () => void
}

export function PrioritySheet(props: PrioritySheetProps) {
  return <ChoiceSheet title="Priority" options={PRIORITY_CHOICES} {...props} />
}
