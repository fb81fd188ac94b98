import { useState } from "react"
import { Link } from "react-router"
import { Button, Card } from "@/components/ui"
import { useProject } from "@/hooks/use-project"
import { registerPath } from "@/lib/register-view"
import { OUTSTANDING, type Workload } from "@/lib/workload"

const FIRST_BARS = 7

export function WorkloadChart({ title, bars }: { title: string; bars: Workload[] }) {
  const [showAll, setShowAll] = useState(false)
  const longest = bars[0]?.outstanding ?? 0
  return (
    <Card title={title} aside={<Legend />}>
      {bars.length === 0 && (
        <p className="pt-8 pb-4 text-center text-muted-foreground">Nothing is outstanding.</p>
      )}
      <ul className="-mx-2 -my-1">
        {(showAll ? bars : bars.slice(0, FIRST_BARS)).map((bar, index) => (
          <Bar key={index} bar={bar} longest={longest} />
        ))}
      </ul>
      {bars.length > FIRST_BARS && (
        <Button
          variant="ghost"
          className="-my-2 text-muted-foreground"
          onClick={() => setShowAll(!showAll)}
        >
          {showAll ? "Show fewer" : `Show all ${bars.length}`}
        </Button>
      )}
    </Card>
  )
}

function Legend() {
  return (
    <p aria-hidden className="flex items-center gap-1.5 text-xs text-muted-foreground">
      <span className="size-2 rounded-full bg-danger" /> Overdue
      <span className="ml-2 size-2 rounded-full bg-primary/75" /> On time
    </p>
  )
}

function Bar({
  bar: { title, filter, outstanding, overdue },
  longest,
}: {
  bar: Workload
  longest: number
}) {
  const { project } = useProject()
  return (
    <li className="relative rounded-md px-2 pt-1.5 pb-2.5 hover:bg-muted/60">
      <div className="mb-1 flex items-baseline gap-3 leading-6">
        <Link
          to={registerPath(project.id, { filter: { ...filter, ...OUTSTANDING } })}
          aria-label={`${title}: ${outstanding} outstanding`}
          className="mr-auto truncate after:absolute after:inset-0"
        >
          {title}
        </Link>
        {overdue > 0 && (
          <Link
            to={registerPath(project.id, { filter: { ...filter, overdue: true } })}
            aria-label={`${title}: ${overdue} overdue`}
            className="relative text-xs/6 whitespace-nowrap text-danger-text hover:underline"
          >
            {overdue} overdue
          </Link>
        )}
        <span className="min-w-5 shrink-0 text-right font-semibold tabular-nums">
          {outstanding}
        </span>
      </div>
      <div
        className="flex h-2 min-w-2 gap-0.5 overflow-hidden rounded-full"
        style={{ width: `${(outstanding * 100) / longest}%` }}
      >
        {overdue > 0 && <div className="bg-danger" style={{ flexGrow: overdue }} />}
        {outstanding > overdue && (
          <div className="bg-primary/75" style={{ flexGrow: outstanding - overdue }} />
        )}
      </div>
    </li>
  )
}
