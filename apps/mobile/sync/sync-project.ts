import { type Api, endpoints, hasCode, type ProjectListing } from "@fixvouch/api"
import type { ProjectRef } from "../store/record-store"
import { holdsUnsentWork, type ProjectSummary } from "../store/summary"
import { pullProject, pushProject } from "./exchange"
import { leaveProject } from "./lost-access"
import { resendProject } from "./resend"

interface Round {
  api: Api
  /** What the server lists of the project, if the user can see it. */
  listing: ProjectListing | undefined
  /** Whether something has changed that might make the server take what it refused. */
  retryRefused: boolean
  clockAheadMs: number
}

/** Brings one project and the server into agreement. */
export async function syncProject(project: ProjectRef, round: Round): Promise<void> {
  const { api, listing } = round
  const summary = project.store.summary(project.id)

  if (!listing && summary && summary.project.version > 0) {
    const fate = summary.removed ? "forbidden" : await askAfter(api, project.id)
    if (fate === "forbidden") return leaveProject(project)
    if (fate === "not_found") await resendProject(api, project, round.clockAheadMs)
  }

  try {
    await pushAndPull(project, round)
  } catch (error) {
    if (!hasCode(error, "cursor_unknown")) throw error
    await resendProject(api, project, round.clockAheadMs)
    await pushAndPull(project, round)
  }
  if (project.store.summary(project.id)?.project.deletedAt) {
    await project.store.removeProject(project.id, isStillNeeded)
  }
}

async function pushAndPull(project: ProjectRef, { api, listing, retryRefused }: Round) {
  const { store, id } = project
  const before = store.summary(id)
  if (before) {
    const { waiting, failed, refused } = before.unsent
    if (waiting + failed + (retryRefused ? refused : 0) > 0) await pushProject(api, project)
  }
  if (!listing || (!before && listing.project.deletedAt)) return

  const access = { role: listing.role, people: listing.people, removed: undefined }
  if (store.summary(id)?.cursor !== listing.cursor) {
    await pullProject(api, project, access)
  } else if (
    JSON.stringify({ role: before?.role, people: before?.people }) !== JSON.stringify(access)
  ) {
    await store.update(id, () => ({ summary: access }))
  }
}

/** A project is missing from the list when the user has lost access, or the server has lost it. */
async function askAfter(api: Api, projectId: string) {
  try {
    await api.call(endpoints.pull, { projectId })
  } catch (error) {
    if (hasCode(error, "forbidden", "not_found")) return error.problem.code
    throw error
  }
}

/** A deleted project stays while it holds unsent work, unless the server never took it at all. */
function isStillNeeded(summary: ProjectSummary): boolean {
  const neverTaken = summary.project.version === 0 && summary.unsent.waiting === 0
  return !summary.project.deletedAt || (holdsUnsentWork(summary) && !neverTaken)
}
