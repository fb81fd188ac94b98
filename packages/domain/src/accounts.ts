import { z } from "zod"
import type { CompanyRole } from "./vocabulary"

export const DELETION_WORD = "DELETE"

export const deletionInput = z.object({
  confirmation: z
    .string(`Type ${DELETION_WORD} to confirm.`)
    .refine(
      (typed) => typed.trim().toUpperCase() === DELETION_WORD,
      `Type ${DELETION_WORD} to confirm.`,
    ),
})

export const ROLE_DESCRIPTIONS: Record<CompanyRole, string> = {
  admin: "Does all a manager does, and runs the company",
  manager: "Edits items, sends links and accepts work",
  viewer: "Reads projects and exports reports",
}
