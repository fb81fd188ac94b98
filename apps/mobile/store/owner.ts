import type { Project, Role } from "@fixvouch/domain"

export type Owner = Pick<Project, "ownerType" | "ownerId">

/** Where a new project goes, with the role that the user has there. */
export type Home = Owner & { role: Role }

export function companyIdOf({ ownerType, ownerId }: Owner): string | null {
  return ownerType === "company" ? ownerId : null
}
