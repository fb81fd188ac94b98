import {
  blankProject,
  type ChangeOf,
  mergeEdits,
  type Project,
  projectInput,
  type Push,
} from "@fixvouch/domain"
import type { Caller } from "../context"
import { parseInput } from "../http/parse-input"
import { revokeLinks } from "../links/end-links"
import { lockOwner } from "../plans/queries"
import { requireOwnerRoom } from "../plans/require-room"
import { requireOwnerAccess, requirePermission } from "../projects/access"
import * as queries from "../projects/project-queries"
import { creationOf, type PushWrite, refusalOf, touches } from "./settle"

/** Does nothing if the project is there already, as it is after a lost reply. */
export function createProject(
  { db, user, now }: Caller,
  change: ChangeOf<"project">,
  clocks: Omit<Push, "version">,
): Promise<void> {
  const push = { ...clocks, version: 1 }
  const { fixed, createdAt } = creationOf(change, push)
  const ownerId = fixed.companyId ?? user.id
  const ownerType = fixed.companyId ? "company" : "user"

  return db.transaction(async (sql) => {
    await lockOwner(sql, ownerId)
    if (await queries.findProject(sql, change.id)) return
    if (fixed.companyId) await requireOwnerAccess(sql, ownerId, user.id, "addProject")

    const blank = blankProject({ id: change.id, ownerType, ownerId }, createdAt)
    const project = mergeEdits({ record: blank, log: [] }, change.edits, push)
    parseInput(projectInput, project.record)
    if (!project.record.deletedAt) await requireOwnerRoom(sql, ownerId, "projects", now())

    const inserted = await queries.insertProject(sql, project)
    if (inserted) await queries.raiseVersion(sql, change.id, push.version, user.id)
  })
}

/** Returns the project as it stands afterwards. */
export async function applyProjectChange(
  write: PushWrite,
  change: ChangeOf<"project">,
): Promise<Project> {
  const { sql, project, projectLog } = write
  const merged = mergeEdits({ record: project, log: projectLog }, change.edits, write.push)
  if (merged.log === projectLog) return project

  try {
    if (touches(change, "deletedAt")) requirePermission(write.role, "deleteProject")
    const restored = project.deletedAt && !merged.record.deletedAt
    if (restored) await requireOwnerRoom(sql, project.ownerId, "projects", write.now)
  } catch (error) {
    write.refusals.push(refusalOf(change.id, error))
    return project
  }
  await queries.updateProject(sql, merged, write.version)
  if (merged.record.deletedAt) await revokeLinks(write)
  return merged.record
}
