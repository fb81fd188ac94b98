import type { endpoints } from "@fixvouch/api"
import type { z } from "zod"
import { wasDeleted } from "../accounts/deletion-queries"
import { findOwnerRole } from "../accounts/queries"
import { companyExists } from "../companies/company-queries"
import type { Caller } from "../context"
import { findRole } from "../projects/project-queries"
import { findPosition } from "./cursor"

type Input = z.output<typeof endpoints.explainAbsence.input>
type Reason = z.output<typeof endpoints.explainAbsence.output>["reason"]

/** Tells what somebody chose to take away from what a restore from a backup has lost. */
export async function explainAbsence(
  { db, user }: Caller,
  { projectId, companyId, cursor }: Input,
): Promise<Reason> {
  const project = await findRole(db, projectId, user.id)
  if (project?.role) return "none"
  if (await wasDeleted(db, projectId)) return "withdrawn"
  if (project) return (await findPosition(db, projectId, cursor)) ? "withdrawn" : "access_lost"

  if (!companyId || (await findOwnerRole(db, companyId, user.id))) return "project_lost"
  if (await wasDeleted(db, companyId)) return "withdrawn"
  return (await companyExists(db, companyId)) ? "access_lost" : "company_lost"
}
