import { countByStatus, type Item, type ItemGroup, progressOf } from "@fixvouch/domain"
import { ProgressBar } from "@/components/ui"

export function GroupRow({ group, rowIndex }: { group: ItemGroup<Item>; rowIndex: number }) {
  const { total, outstanding, percent } = progressOf(countByStatus(group.items))
  return (
    <div role="row" aria-rowindex={rowIndex} className="border-b bg-muted/60">
      <div role="cell" className="flex h-full items-center gap-3 px-4 lg:px-6">
        <span className="mr-auto truncate font-semibold">{group.title}</span>
        {total > 0 && (
          <>
            <span className="text-xs whitespace-nowrap text-muted-foreground">
              {outstanding} open of {total}
            </span>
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
