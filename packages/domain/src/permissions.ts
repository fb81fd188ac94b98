import type { Role } from "./vocabulary"

/** The one permission table. Every role can read a project and export it. */
const PERMISSIONS = {
  edit: ["owner", "admin", "manager"],
  sendLinks: ["owner", "admin", "manager"],
  /** Accept, return, close on site and reopen. */
  acceptWork: ["owner", "admin", "manager"],
  /** Create a project in a company, or move one into it. */
  addProject: ["admin", "manager"],
  moveProject: ["owner"],
  deleteProject: ["owner", "admin"],
  manageCompany: ["admin"],
  editBranding: ["owner", "admin"],
} satisfies Record<string, Role[]>

export type Permission = keyof typeof PERMISSIONS

export function can(role: Role, permission: Permission): boolean {
  const roles: Role[] = PERMISSIONS[permission]
  return roles.includes(role)
}
