import { ApiError } from "@fixvouch/api"
import { can, type Permission, type Role, ROLE_LABELS } from "@fixvouch/domain"
import { findOwnerRole } from "../accounts/queries"
import type { Sql } from "../database/database"
import { findRole } from "./project-queries"

export function requirePermission(role: Role, permission: Permission): void {
  if (can(role, permission)) return
  throw new ApiError("forbidden", `Your role (${ROLE_LABELS[role]}) does not allow this.`)
}

/** The user's role in a project. Without a permission, it is enough that she can read it. */
export async function requireAccess(
  sql: Sql,
  projectId: string,
  userId: string,
  permission?: Permission,
): Promise<Role> {
  const access = await findRole(sql, projectId, userId)
  if (!access) throw noSuchProject()
  if (!access.role) throw new ApiError("forbidden", "You don't have access to this project.")
  if (permission) requirePermission(access.role, permission)
  return access.role
}

/** The same towards the owner of projects, which is the user herself or a company. */
export async function requireOwnerAccess(
  sql: Sql,
  ownerId: string,
  userId: string,
  permission: Permission,
): Promise<void> {
  const role = await findOwnerRole(sql, ownerId, userId)
  if (!role) throw new ApiError("forbidden", "You don't have access to this.")
  requirePermission(role, permission)
}

export function noSuchProject(): ApiError {
  return new ApiError("not_found", "The server does not have this project.")
}

export function projectDeleted(): ApiError {
  return new ApiError("deleted", "This project has been deleted.")
}
