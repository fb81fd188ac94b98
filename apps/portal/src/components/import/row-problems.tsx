import { countOf, groupBy, type RowProblem } from "@fixvouch/domain"
import { Badge, Card } from "@/components/ui"
import { rowList } from "./row-list"

/** Each cause once, with its rows. Those that are left out come first. */
export function RowProblems({ problems }: { problems: RowProblem[] }) {
  if (problems.length === 0) return null
  const worstFirst = problems.toSorted((a, b) => Number(b.leftOut) - Number(a.leftOut))

  return (
    <Card title={`${countOf(problems.length, "row")} to check`} className="gap-2">
      <ul tabIndex={0} aria-label="Causes" className="-mb-2 max-h-80 divide-y overflow-y-auto">
        {[...groupBy(worstFirst, ({ message }) => message)].map(([message, rows]) => (
          <li key={message} className="flex items-start gap-3 py-2">
            <div className="min-w-0 flex-1 wrap-anywhere">
              <p className="font-medium">{rowList(rows.map(({ row }) => row))}</p>
              <p className="text-muted-foreground">{message}</p>
            </div>
            {rows[0]?.leftOut && <Badge tone="danger">Left out</Badge>}
          </li>
        ))}
      </ul>
    </Card>
  )
}
