import { countOf } from "@fixvouch/domain"
import type { ImportResult } from "@/data/spreadsheets"

/** "2 new contractors · 1 row left out" */
export function summaryOf({
  newContractorCount,
  skippedCount,
  problems,
}: Omit<ImportResult, "itemCount">): string {
  const leftOut = problems.filter((problem) => problem.leftOut).length
  return [
    newContractorCount > 0 && countOf(newContractorCount, "new contractor"),
    skippedCount > 0 && `${countOf(skippedCount, "row")} already here`,
    leftOut > 0 && `${countOf(leftOut, "row")} left out`,
  ]
    .filter(Boolean)
    .join(" · ")
}
