// One writer per project at a time. Every change to a project's records goes through here, so
// version order is commit order, and no two requests race over a number, a status or a limit.
import { ApiError } from "@fixvouch/api"
import type { LogEntry, Permission, Role } from "@fixvouch/domain"
import type { Caller } from "../context"
import type { Database, Sql } from "../database/database"
import { lockOwner } from "../plans/queries"
import { queuePerKey } from "../queue-per-key"
import { noSuchProject, projectDeleted, requireAccess } from "./access"
import { findProject, lockProject, raiseVersion, type StoredProject } from "./project-queries"

export interface ProjectWrite {
  sql: Sql
  project: StoredProject
  projectLog: LogEntry[]
  /** The version that changed rows get. */
  version: number
  now: Date
  /** Null for a contractor or a scheduled job. */
  actorId: string | null
}

export interface UserWrite extends ProjectWrite {
  actorId: string
  role: Role
}

interface WriteOptions {
  permission: Permission
  /** For a write that counts the owner's projects or links. */
  lockOwner?: boolean
  evenIfDeleted?: boolean
}

// One write holds the project's lock, and one is ready to take it. The rest wait without a database
// connection, so that one busy project cannot take them all.
const inProjectQueue = queuePerKey(2)

export function projectTransaction<T>(
  db: Database,
  projectId: string,
  work: (sql: Sql) => Promise<T>,
): Promise<T> {
  return inProjectQueue(projectId, () => db.transaction(work))
}

/** A user's write, in a transaction of its own. */
export function writeProject<T>(
  { db, user, now }: Caller,
  projectId: string,
  options: WriteOptions,
  work: (write: UserWrite) => Promise<T>,
): Promise<T> {
  return projectTransaction(db, projectId, async (sql) => {
    const ownerId = options.lockOwner && (await findProject(sql, projectId))?.ownerId
    if (ownerId) await lockOwner(sql, ownerId)

    return withProjectLock({ sql, actorId: user.id, now }, projectId, async (write) => {
      const role = await requireAccess(sql, projectId, user.id, options.permission)
      if (write.project.deletedAt && !options.evenIfDeleted) throw projectDeleted()
      if (ownerId && ownerId !== write.project.ownerId) {
        throw new ApiError("unavailable", "The project has just been moved. Try again.")
      }
      return work({ ...write, actorId: user.id, role })
    })
  })
}

/** A write inside the caller's transaction. Checking who may make it is the caller's job. */
export async function withProjectLock<T>(
  { sql, actorId, now }: { sql: Sql; actorId: string | null; now: () => Date },
  projectId: string,
  work: (write: ProjectWrite) => Promise<T>,
): Promise<T> {
  const locked = await lockProject(sql, projectId)
  if (!locked) throw noSuchProject()

  const { record: project, log: projectLog } = locked
  const version = project.version + 1
  const result = await work({ sql, project, projectLog, version, now: now(), actorId })
  await raiseVersion(sql, projectId, version, actorId)
  return result
}
