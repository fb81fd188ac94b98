import { countByStatus, countOf, type Item, type ItemGroup, progressOf } from "@fixvouch/domain"
import { ProgressBar } from "@/components/ui"

interface GroupRowProps {
  group: ItemGroup<Item>
  rowIndex: number
  /** What a filter leaves of a group says nothing of its progress. */
  filtered: boolean
}

export function GroupRow({ group, rowIndex, filtered }: GroupRowProps) {
  const { percent } = progressOf(countByStatus(group.items))
  return (
    <div role="row" aria-rowindex={rowIndex} className="border-b bg-muted/60">
      <div role="cell" className="flex h-full items-center gap-3 px-4 whitespace-nowrap lg:px-6">
        <span className="truncate font-semibold">{group.title}</span>
        <span className="mr-auto text-muted-foreground">{countOf(group.items.length, "item")}</span>
        {!filtered && (
          <>
            <span className="text-xs font-semibold">{percent}%</span>
            <ProgressBar
              label={`Progress of ${group.title}`}
              percent={percent}
              className="w-28 shrink-0"
            />
          </>
        )}
      </div>
    </div>
  )
}
