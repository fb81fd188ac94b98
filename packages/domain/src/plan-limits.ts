export const PLAN_LIMITS = ["projects", "items", "photos", "links"] as const
export type PlanLimit = (typeof PLAN_LIMITS)[number]

/** Deleted records, marked copies and completion photos don't count. */
export const FREE_PLAN: Record<PlanLimit, { max: number; unit: string }> = {
  projects: { max: 3, unit: "projects" },
  items: { max: 50, unit: "items per project" },
  photos: { max: 4, unit: "photos per item" },
  links: { max: 3, unit: "active links" },
}

/** How many more the plan allows. After a subscription lapses, `used` can be past the limit. */
export function roomLeft(limit: PlanLimit, used: number, unlimited: boolean): number {
  return unlimited ? Infinity : Math.max(0, FREE_PLAN[limit].max - used)
}

/** "Free plan: 3 projects". */
export function limitLabel(limit: PlanLimit): string {
  return `Free plan: ${FREE_PLAN[limit].max} ${FREE_PLAN[limit].unit}`
}
