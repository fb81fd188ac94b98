import {
  countOf,
  DONE_FIRST,
  progressOf,
  STATUS_LABELS,
  STATUS_TONES,
  type StatusCounts,
} from "@fixvouch/domain"
import { Link } from "react-router"
import { Card, SOLIDS } from "@/components/ui"
import { useProject } from "@/hooks/use-project"
import { cn } from "@/lib/cn"
import { registerPath } from "@/lib/register-view"
import { StatusBar } from "./status-bar"

export function ProgressCard({ counts }: { counts: StatusCounts }) {
  const { project } = useProject()
  const { total, percent } = progressOf(counts)
  return (
    <Card title="Progress">
      <p className="-mt-2 text-muted-foreground">
        <span className="mr-2 text-4xl font-semibold tracking-tight text-foreground">
          {percent}%
        </span>{" "}
        {counts.accepted} of {countOf(total, "item")} accepted
      </p>
      <StatusBar counts={counts} />
      <div className="-mx-2 -my-1 flex flex-wrap gap-x-2">
        {DONE_FIRST.map((status) => (
          <Link
            key={status}
            to={registerPath(project.id, { filter: { statuses: [status] } })}
            className="flex items-center gap-2 rounded-md px-2 py-1.5 hover:bg-muted"
          >
            <span className={cn("size-2 rounded-full", SOLIDS[STATUS_TONES[status]])} />
            <span className="text-muted-foreground">{STATUS_LABELS[status]}</span>
            <span className="font-semibold">{counts[status]}</span>
          </Link>
        ))}
      </div>
    </Card>
  )
}
