import type { Account, Usage } from "@fixvouch/api"
import { FREE_PLAN } from "@fixvouch/domain"
import { format } from "date-fns"
import { Platform } from "react-native"
import type { BillingPeriod } from "@/services/billing"

export const STORE_NAME = Platform.OS === "android" ? "Google Play" : "the App Store"

export const PERIODS: Record<BillingPeriod, { label: string; unit: string; months: number }> = {
  monthly: { label: "Monthly", unit: "month", months: 1 },
  annual: { label: "Annual", unit: "year", months: 12 },
}

const RENEWAL_WORDS = {
  renewing: "Renews on",
  cancelled: "Cancelled: Pro until",
  granted: "Granted until",
  expired: "Pro ended on",
}

/** Null for someone who has never had Pro. */
export function describeRenewal({ proState, proRenewsAt }: Account): string | null {
  return (
    proState && proRenewsAt && `${RENEWAL_WORDS[proState]} ${format(proRenewsAt, "d MMMM yyyy")}`
  )
}

/** "2 of 3 projects · 1 of 3 active links". */
export function describeUsage(usage: Usage): string {
  return (["projects", "links"] as const)
    .map((limit) => `${usage[limit]} of ${FREE_PLAN[limit].max} ${FREE_PLAN[limit].unit}`)
    .join(" · ")
}
