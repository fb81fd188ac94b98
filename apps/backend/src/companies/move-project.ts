import type { Caller } from "../context"
import { findUsage, lockOwner } from "../plans/queries"
import { requireRoom } from "../plans/require-room"
import { projectDeleted, requireAccess, requireOwnerAccess } from "../projects/access"
import { type ProjectWrite, withProjectLock } from "../projects/write-project"
import { giveProjectToCompany, measureProject } from "./company-queries"

export function moveProject(
  { db, user, now }: Caller,
  { projectId, companyId }: { projectId: string; companyId: string },
) {
  return db.transaction(async (sql) => {
    await lockOwner(sql, companyId)
    await requireOwnerAccess(sql, companyId, user.id, "addProject")

    await withProjectLock({ sql, actorId: user.id, now }, projectId, async (write) => {
      // It is there already after a lost reply.
      if (write.project.ownerId === companyId) return
      await requireAccess(sql, projectId, user.id, "moveProject")
      if (write.project.deletedAt) throw projectDeleted()
      await moveWithinPlan(write, companyId)
    })
  })
}

async function moveWithinPlan({ sql, project, version, now }: ProjectWrite, companyId: string) {
  const before = await findUsage(sql, companyId, now)
  await giveProjectToCompany(sql, project.id, companyId, version)
  const after = await findUsage(sql, companyId, now)

  // Where the company counts against the mover herself, the move adds nothing.
  for (const limit of ["projects", "links"] as const) {
    requireRoom(limit, before[limit], before.unlimited, after[limit] - before[limit])
  }
  const size = await measureProject(sql, project.id)
  for (const limit of ["items", "photos"] as const) {
    requireRoom(limit, 0, before.unlimited, size[limit])
  }
}
