import type { Account } from "@fixvouch/api"
import { FREE_PLAN, photosByItem, type PlanLimit, roomLeft } from "@fixvouch/domain"
import type { Owner } from "@/store/owner"
import type { ProjectLists } from "@/store/project-rows"
import type { ProjectSummary } from "@/store/summary"

/** The guest area has the plan of whoever is signed in. */
function usageOf(account: Account | null, { ownerType, ownerId }: Owner) {
  if (ownerType !== "company") return account?.usage
  return account?.companies.find(({ id }) => id === ownerId)?.usage
}

export function isUnlimited(account: Account | null, owner: Owner): boolean {
  return usageOf(account, owner)?.unlimited ?? false
}

export function hasProjectRoom(account: Account | null, all: ProjectSummary[], owner: Owner) {
  const owned = all.filter(({ project }) => project.ownerId === owner.ownerId && !project.legacy)
  const onServer = owner.ownerType === "guest" ? 0 : (usageOf(account, owner)?.projects ?? 0)
  const onlyHere = owned.filter(({ project }) => project.version === 0 && !project.deletedAt)
  const deletedHere = owned.filter(
    ({ project, unsent }) => project.version > 0 && project.deletedAt && unsent.waiting > 0,
  )
  const used = onServer + onlyHere.length - deletedHere.length
  return roomLeft("projects", used, isUnlimited(account, owner)) > 0
}

/** The first limit that stands in the way of copying these records into a personal project. */
export function limitPassedByCopy(
  account: Account,
  all: ProjectSummary[],
  { items, photos }: ProjectLists,
): PlanLimit | undefined {
  if (account.usage.unlimited) return undefined
  if (!hasProjectRoom(account, all, { ownerType: "user", ownerId: account.id })) return "projects"
  if (items.filter((item) => !item.deletedAt).length > FREE_PLAN.items.max) return "items"
  const ofItems = [...photosByItem(photos, "before").values()]
  return ofItems.some(({ length }) => length > FREE_PLAN.photos.max) ? "photos" : undefined
}
