import type { ProjectRecords } from "@fixvouch/domain"
import { type ReportOptions, reportOptionsSchema, restoreReportOptions } from "@fixvouch/report"
import AsyncStorage from "@react-native-async-storage/async-storage"
import { useQuery } from "@tanstack/react-query"
import { useState } from "react"
import { notify } from "@/lib/notify"
import { parseJson } from "@/store/parse-json"
import { explainSaveFailure } from "@/store/save-failure"

const STORAGE_KEY = "report-options"

/** The options last used on this phone. They are undefined until they have been read. */
export function useReportOptions(records: ProjectRecords) {
  const [changed, setChanged] = useState<ReportOptions>()
  const { data: remembered } = useQuery({
    queryKey: [STORAGE_KEY, records.project.id],
    async queryFn() {
      const text = await AsyncStorage.getItem(STORAGE_KEY).catch(() => null)
      return restoreReportOptions(parseJson(text ?? ""), records)
    },
    gcTime: 0,
  })

  function setOptions(options: ReportOptions) {
    setChanged(options)
    if (!reportOptionsSchema.safeParse(options).success) return
    AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(options))
      .catch(explainSaveFailure)
      .catch(notify.error)
  }

  return [changed ?? remembered, setOptions] as const
}
