import type { Item } from "@fixvouch/domain"
import { useProject } from "@/hooks/use-project"
import { useToday } from "@/hooks/use-today"
import { contractorNameOf } from "@/lib/choices"
import { DueDate, PriorityLabel } from "./item-labels"

/** An item's fields, for reading only. */
export function ItemFacts({ item }: { item: Item }) {
  const today = useToday()
  const { contractors } = useProject().records
  return (
    <div className="wrap-anywhere whitespace-pre-line">
      <p className="text-base font-medium">{item.description}</p>
      <dl className="mt-4 grid grid-cols-[6.5rem_1fr] gap-y-3 [&_dt]:text-muted-foreground">
        <dt>Location</dt>
        <dd>{item.location}</dd>
        <dt>Contractor</dt>
        <dd>{contractorNameOf(item, contractors)}</dd>
        <dt>Priority</dt>
        <dd>
          <PriorityLabel priority={item.priority} />
        </dd>
        <dt>Due date</dt>
        <dd>{item.dueDate ? <DueDate item={item} today={today} /> : "None"}</dd>
        <dt>Notes</dt>
        <dd>{item.notes ?? "None"}</dd>
      </dl>
    </div>
  )
}
