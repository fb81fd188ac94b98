import { ApiError } from "@fixvouch/api"
import { countOf } from "@fixvouch/domain"
import { lockAccount } from "../accounts/lock-account"
import { findCompanies } from "../accounts/queries"
import type { Caller } from "../context"
import { type RateLimit, spend } from "../rate-limits/operations"
import * as queries from "./company-queries"
import { manageCompany } from "./manage-company"

const NEW_COMPANIES: RateLimit = { name: "new companies today", max: 20, minutes: 24 * 60 }

export async function createCompany(caller: Caller, { name }: { name: string }) {
  const { db, user, now } = caller
  await spend(caller, NEW_COMPANIES, user.id)
  await db.transaction(async (sql) => {
    await lockAccount(sql, user.id)
    const companies = await findCompanies(sql, user.id)
    if (companies.some((company) => company.name === name)) {
      throw new ApiError("conflict", `You are already in a company called ${name}.`)
    }
    await queries.insertCompany(sql, name, user.id, now())
  })
}

export function renameCompany(
  caller: Caller,
  { companyId, name }: { companyId: string; name: string },
) {
  return manageCompany(caller, companyId, (sql) => queries.updateCompanyName(sql, companyId, name))
}

/** Its deleted projects go with it, and can no longer be restored. */
export function deleteCompany(caller: Caller, { companyId }: { companyId: string }) {
  return manageCompany(caller, companyId, async (sql) => {
    const projects = await queries.countProjects(sql, companyId)
    if (projects > 0) {
      throw new ApiError(
        "conflict",
        `The company still has ${countOf(projects, "project")}. It can be deleted once it has none.`,
      )
    }
    await queries.deleteCompany(sql, companyId)
  })
}
