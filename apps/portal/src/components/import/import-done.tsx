import { countOf } from "@fixvouch/domain"
import { CircleCheck } from "lucide-react"
import { Button, EmptyState, LinkButton, PageBody } from "@/components/ui"
import type { ImportResult } from "@/data/spreadsheets"
import { RowProblems } from "./row-problems"
import { summaryOf } from "./summary"

interface ImportDoneProps {
  result: ImportResult
  onRestart: () => void
}

export function ImportDone({ result, onRestart }: ImportDoneProps) {
  return (
    <PageBody className="max-w-2xl">
      <div role="status">
        <EmptyState
          icon={CircleCheck}
          title={`${countOf(result.itemCount, "item")} imported`}
          message={summaryOf(result) || "Every row came in."}
        >
          <LinkButton to="../register" variant="primary">
            Open the register
          </LinkButton>
          <Button onClick={onRestart}>Import another file</Button>
        </EmptyState>
      </div>
      <RowProblems problems={result.problems} />
    </PageBody>
  )
}
