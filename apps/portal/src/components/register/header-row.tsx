import { ArrowDown, ArrowUp } from "lucide-react"
import { Checkbox } from "@/components/ui"
import type { Selection } from "@/hooks/use-selection"
import { cn } from "@/lib/cn"
import type { RegisterView } from "@/lib/register-view"
import { COLUMN_CLASSES, COLUMNS } from "./columns"

interface HeaderRowProps {
  view: RegisterView
  onChangeView: (change: Partial<RegisterView>) => void
  selection?: Selection
}

export function HeaderRow({ view: { sort, descending }, onChangeView, selection }: HeaderRowProps) {
  const Arrow = descending ? ArrowDown : ArrowUp
  const direction = descending ? "descending" : "ascending"
  return (
    <div
      role="row"
      aria-rowindex={1}
      className="flex h-full items-center gap-3 px-4 text-xs font-medium text-muted-foreground lg:px-6"
    >
      {selection && (
        <div role="columnheader" className="flex">
          <label className="-m-2 flex p-2">
            <Checkbox
              checked={selection.isAll}
              mixed={!selection.isAll && selection.selected.length > 0}
              onChange={selection.toggleAll}
            />
            <span className="sr-only">Select all</span>
          </label>
        </div>
      )}
      {COLUMNS.map(({ key, label }) => (
        <div
          key={key}
          role="columnheader"
          aria-sort={key === sort ? direction : undefined}
          className={COLUMN_CLASSES[key]}
        >
          <button
            type="button"
            onClick={() => onChangeView({ sort: key, descending: key === sort && !descending })}
            className={cn(
              "flex h-7 items-center gap-1 rounded-sm hover:text-foreground",
              key === sort && "text-foreground",
            )}
          >
            {label}
            {key === sort && <Arrow className="size-3" />}
          </button>
        </div>
      ))}
    </div>
  )
}
