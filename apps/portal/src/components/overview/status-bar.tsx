import { DONE_FIRST, STATUS_TONES, type StatusCounts } from "@fixvouch/domain"
import { SOLIDS } from "@/components/ui"
import { cn } from "@/lib/cn"

export function StatusBar({ counts }: { counts: StatusCounts }) {
  return (
    <div aria-hidden className="flex h-3 gap-0.5 overflow-hidden rounded-full empty:bg-muted">
      {DONE_FIRST.filter((status) => counts[status] > 0).map((status) => (
        <div
          key={status}
          className={cn("min-w-1", SOLIDS[STATUS_TONES[status]])}
          style={{ flexGrow: counts[status] }}
        />
      ))}
    </div>
  )
}
