import { type Account, type Api, endpoints } from "@fixvouch/api"
import { can } from "@fixvouch/domain"
import { companyIdOf } from "../store/owner"
import type { ProjectRef } from "../store/record-store"
import { holdProject, leaveProject } from "./lost-access"
import { resendProject } from "./resend"

/** Deals with a project on the phone that the server does not list. True if it can be sent. */
export async function settleAbsence(
  project: ProjectRef,
  { api, account, clockAheadMs }: { api: Api; account: Account; clockAheadMs: number },
): Promise<boolean> {
  const summary = project.store.summary(project.id)
  if (!summary) return false

  const companyId = companyIdOf(summary.project) ?? undefined
  const isHers = !companyId || account.companies.some(({ id }) => id === companyId)
  if (isHers && summary.project.version === 0) return true

  const question = { projectId: project.id, companyId, cursor: summary.cursor }
  const hasLeft = summary.removed && !summary.aheadOfServer
  const reason = hasLeft ? "withdrawn" : (await api.call(endpoints.explainAbsence, question)).reason
  const inherits = reason === "company_lost" && can(summary.role, "manageCompany")

  if (reason === "project_lost" || inherits) {
    if (inherits) await makePersonal(project)
    await resendProject(api, project, clockAheadMs)
    return true
  }
  if (reason === "withdrawn") await leaveProject(project)
  else if (reason !== "none") await holdProject(project)
  return false
}

/** So that an admin can move it into the company that she creates again. */
function makePersonal({ store, id }: ProjectRef): Promise<void> {
  return store.update(id, (rows) => {
    const row = rows.require("project", id)
    const record = { ...row.record, ownerType: "user", ownerId: store.userId } as const
    return { put: [{ ...row, record }], summary: { role: "owner" } }
  })
}
