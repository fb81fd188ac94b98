import type { ProjectRecords } from "@fixvouch/domain"
import { DEFAULT_REPORT_OPTIONS, type ReportOptions, reportOptionsSchema } from "./options"
import { reportScopes } from "./selection"

/** Remembered options, without a contractor or a place that this project does not have. */
export function restoreReportOptions(stored: unknown, records: ProjectRecords): ReportOptions {
  const options = reportOptionsSchema.catch(DEFAULT_REPORT_OPTIONS).parse(stored)
  const { contractors, places } = reportScopes(records)
  return {
    ...options,
    contractorId: contractors.find(({ value }) => value === options.contractorId)?.value ?? null,
    place: places.find(({ value }) => value === options.place)?.value ?? null,
  }
}
