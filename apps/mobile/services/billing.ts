export type BillingPeriod = "monthly" | "annual"

export interface Plan {
  id: string
  period: BillingPeriod
  /** As the store writes it, with its currency. */
  price: string
  /** The same as a number, to compare plans. */
  amount: number
}

export interface Subscription {
  plan: BillingPeriod
  /** The end of the paid period. It lies in the past once the subscription has expired. */
  renewsAt: string
  cancelled: boolean
  /** The store's proof, which the server checks with the store. */
  receipt: string
}

/** The app store's billing. A failure is thrown, with a sentence for the user. */
export interface Billing {
  /** Empty where nothing can be bought. */
  getPlans(): Promise<Plan[]>
  /** Null if the user backs out. */
  purchase(planId: string): Promise<Subscription | null>
  /** May ask the user to sign in to the store. Null if she has never subscribed. */
  restore(): Promise<Subscription | null>
  /** What the phone already knows. It never asks the user anything. */
  getStatus(): Promise<Subscription | null>
  /** Opens the store's own page, where a subscription is changed or cancelled. */
  manage(): Promise<void>
}

export const NO_STORE_MESSAGE = "Purchases are not available in this build."

const refuse = () => Promise.reject(new Error(NO_STORE_MESSAGE))

/** For a build that no store is bound to. */
export const billingWithoutStore: Billing = {
  getPlans: async () => [],
  getStatus: async () => null,
  purchase: refuse,
  restore: refuse,
  manage: refuse,
}
