import { formatDay, isOverdue, type Item, type Priority, PRIORITY_LABELS } from "@fixvouch/domain"
import { ChevronDown, ChevronsUp, ChevronUp, ClockAlert, Equal } from "lucide-react"
import { cn } from "@/lib/cn"

const PRIORITY_LOOKS = {
  low: { icon: ChevronDown, className: "text-muted-foreground" },
  medium: { icon: Equal, className: "text-muted-foreground" },
  high: { icon: ChevronUp, className: "text-foreground" },
  critical: { icon: ChevronsUp, className: "font-medium text-danger-text" },
}

export function PriorityLabel({ priority }: { priority: Priority }) {
  const { icon: Icon, className } = PRIORITY_LOOKS[priority]
  return (
    <span className={cn("flex items-center gap-1.5", className)}>
      <Icon />
      {PRIORITY_LABELS[priority]}
    </span>
  )
}

export function DueDate({ item, today }: { item: Item; today: string }) {
  if (!item.dueDate) return null
  if (!isOverdue(item, today)) return formatDay(item.dueDate)
  return (
    <span title="Overdue" className="flex items-center gap-1.5 whitespace-nowrap text-danger-text">
      {formatDay(item.dueDate)}
      <ClockAlert role="img" aria-label="Overdue" className="size-3.5" />
    </span>
  )
}
