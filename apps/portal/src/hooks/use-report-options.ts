import { type ReportOptions, restoreReportOptions } from "@fixvouch/report"
import { useState } from "react"
import { useProject } from "./use-project"

const STORAGE_KEY = "report-options"

/** The options, which this browser remembers. */
export function useReportOptions() {
  const { records } = useProject()
  const [options, setOptions] = useState(() =>
    restoreReportOptions(JSON.parse(localStorage.getItem(STORAGE_KEY) ?? "null"), records),
  )

  function change(part: Partial<ReportOptions>) {
    const changed = { ...options, ...part }
    setOptions(changed)
    localStorage.setItem(STORAGE_KEY, JSON.stringify(changed))
  }

  return [options, change] as const
}
