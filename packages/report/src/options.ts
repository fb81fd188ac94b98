import { GROUPINGS, STATUSES } from "@fixvouch/domain"
import { z } from "zod"

export const reportOptionsSchema = z.object({
  statuses: z.array(z.enum(STATUSES)).min(1, "Choose at least one status."),
  photoSize: z.enum(["none", "small", "large"]),
  contractorId: z.string().nullable(),
  /** A location, with everything inside it. */
  place: z.string().nullable(),
  grouping: z.enum(GROUPINGS),
  paper: z.enum(["a4", "letter"]),
  signOff: z.boolean(),
})
export type ReportOptions = z.infer<typeof reportOptionsSchema>

export const DEFAULT_REPORT_OPTIONS: ReportOptions = {
  statuses: [...STATUSES],
  photoSize: "large",
  contractorId: null,
  place: null,
  grouping: "none",
  paper: "a4",
  signOff: false,
}

type Choices = {
  [Option in "photoSize" | "grouping" | "paper"]: { value: ReportOptions[Option]; label: string }[]
}

export const REPORT_CHOICES: Choices = {
  photoSize: [
    { value: "none", label: "None" },
    { value: "small", label: "Small" },
    { value: "large", label: "Large" },
  ],
  grouping: [
    { value: "none", label: "None" },
    { value: "location", label: "Location" },
    { value: "contractor", label: "Contractor" },
  ],
  paper: [
    { value: "a4", label: "A4" },
    { value: "letter", label: "Letter" },
  ],
}
