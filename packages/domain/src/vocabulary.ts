// The words that users see, so that one thing has one name on the phone, the web and on paper.

export const PRIORITIES = ["low", "medium", "high", "critical"] as const
export type Priority = (typeof PRIORITIES)[number]

export const PRIORITY_LABELS: Record<Priority, string> = {
  low: "Low",
  medium: "Medium",
  high: "High",
  critical: "Critical",
}

export const PRIORITY_CHOICES = PRIORITIES.map((value) => ({
  value,
  label: PRIORITY_LABELS[value],
}))

export const STATUSES = ["open", "sent", "awaiting_review", "returned", "accepted"] as const
export type Status = (typeof STATUSES)[number]

export const STATUS_LABELS: Record<Status, string> = {
  open: "Open",
  sent: "Sent",
  awaiting_review: "Awaiting review",
  returned: "Returned",
  accepted: "Accepted",
}

export const STATUS_CHOICES = STATUSES.map((value) => ({ value, label: STATUS_LABELS[value] }))

export type Tone = "neutral" | "info" | "warning" | "danger" | "success"

export const STATUS_TONES: Record<Status, Tone> = {
  open: "neutral",
  sent: "info",
  awaiting_review: "warning",
  returned: "danger",
  accepted: "success",
}

export const COMPANY_ROLES = ["admin", "manager", "viewer"] as const
export type CompanyRole = (typeof COMPANY_ROLES)[number]

/** `owner` is the holder of a personal or a guest project. */
export const ROLES = ["owner", ...COMPANY_ROLES] as const
export type Role = (typeof ROLES)[number]

export const ROLE_LABELS: Record<Role, string> = {
  owner: "Owner",
  admin: "Admin",
  manager: "Manager",
  viewer: "Viewer",
}

export const FORMER_MEMBER = "Former member"
export const NO_CONTRACTOR = "Unassigned"
export const NO_COMPLETION_PHOTOS = "No completion photos"
export const OFFLINE_MESSAGE = "You're offline – try again when connected"
export const INACTIVE_LINK_MESSAGE = "This link is no longer active."

/** "1 item", "3 items". */
export function countOf(count: number, noun: string): string {
  return `${count} ${noun}${count === 1 ? "" : "s"}`
}
