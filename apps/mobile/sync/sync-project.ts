import { type Account, type Api, hasCode, type ProjectListing } from "@fixvouch/api"
import type { ProjectRef } from "../store/record-store"
import { holdsUnsentWork, type ProjectSummary } from "../store/summary"
import { settleAbsence } from "./absent-project"
import { pullProject, pushProject } from "./exchange"
import { resendProject } from "./resend"

interface Round {
  api: Api
  account: Account
  /** What the server lists of the project, if the user can see it. */
  listing: ProjectListing | undefined
  /** Whether something has changed that might make the server take what it refused. */
  retryRefused: boolean
  clockAheadMs: number
}

/** Brings one project and the server into agreement. */
export async function syncProject(project: ProjectRef, round: Round): Promise<void> {
  if (!round.listing && !(await settleAbsence(project, round))) return

  try {
    await pushAndPull(project, round)
  } catch (error) {
    if (!hasCode(error, "cursor_unknown")) throw error
    await resendProject(round.api, project, round.clockAheadMs)
    await pushAndPull(project, round)
  }
  if (project.store.summary(project.id)?.project.deletedAt) {
    await project.store.removeProject(project.id, { unless: isStillNeeded })
  }
}

async function pushAndPull(project: ProjectRef, { api, listing, retryRefused }: Round) {
  const { store, id } = project
  const before = store.summary(id)
  const { waiting = 0, failed = 0, refused = 0 } = before?.unsent ?? {}
  const hasWork = waiting + failed + (retryRefused ? refused : 0) > 0
  const caughtUp = hasWork && (await pushProject(api, project))
  if (!listing || (!before && listing.project.deletedAt)) return

  const { role, people } = listing
  const access = { role, people, removed: undefined, aheadOfServer: undefined }
  const summary = store.summary(id)
  const isCurrent = summary && (caughtUp || summary.cursor === listing.cursor)
  if (!isCurrent) await pullProject(api, project, access)
  else if (!showsAccess(summary, listing)) await store.update(id, () => ({ summary: access }))
}

function showsAccess({ removed, role, people }: ProjectSummary, listing: ProjectListing): boolean {
  const samePeople = JSON.stringify(people) === JSON.stringify(listing.people)
  return !removed && role === listing.role && samePeople
}

/** A deleted project stays while it holds unsent work, unless the server never took it at all. */
function isStillNeeded(summary: ProjectSummary): boolean {
  const neverTaken = summary.project.version === 0 && summary.unsent.waiting === 0
  return !summary.project.deletedAt || (holdsUnsentWork(summary) && !neverTaken)
}
