import AsyncStorage from "@react-native-async-storage/async-storage"
import { addMonths, max, subMinutes } from "date-fns"
import { randomUUID } from "expo-crypto"
import { z } from "zod"
import type { Billing, Plan, Subscription } from "@/services/billing"
import { writeFakeReceipt } from "./fake-receipt"

const PLANS: Plan[] = [
  { id: "pro-annual", period: "annual", price: "£119.99", amount: 119.99 },
  { id: "pro-monthly", period: "monthly", price: "£12.99", amount: 12.99 },
]
const MONTHS = { monthly: 1, annual: 12 }
const STORAGE_KEY = "fake-store"

const saleSchema = z.object({
  subscriptionId: z.string(),
  plan: z.enum(["monthly", "annual"]),
  endsAt: z.coerce.date(),
  renews: z.boolean(),
  /** False as on a new phone, which learns of the purchase only by Restore. */
  onThisPhone: z.boolean(),
})
type Sale = z.infer<typeof saleSchema>

const CHANGES: Record<string, (sale: Sale) => Partial<Sale>> = {
  "Cancel subscription": () => ({ renews: false }),
  "Renew now": ({ endsAt, plan }) => ({
    endsAt: addMonths(max([endsAt, new Date()]), MONTHS[plan]),
    renews: true,
  }),
  "Expire now": () => ({ endsAt: subMinutes(new Date(), 5), renews: false }),
}

/** Stands where a store shows its own sheet, and answers with one of the commands. */
type AskForCommand = (question: string, commands: string[]) => Promise<string>

export function createFakeBilling(ask: AskForCommand): Billing {
  return {
    getPlans: async () => PLANS,

    async purchase(planId) {
      const plan = PLANS.find(({ id }) => id === planId)
      if (!plan) throw new Error("The store has no such plan.")
      const commands = ["Pay", "Pay, then lose the reply", "Decline the card", "Cancel"]
      const command = await ask(`FixVouch Pro, ${plan.period}: ${plan.price}`, commands)
      if (command === "Cancel") return null
      if (command === "Decline the card") throw new Error("The store declined the payment.")

      const sale = newSale(plan, command === "Pay")
      await saveSale(sale)
      if (!sale.onThisPhone) throw new Error("The store did not answer. Try Restore purchases.")
      return subscriptionOf(sale)
    },

    async restore() {
      const sale = await loadSale()
      if (!sale) return null
      await saveSale({ ...sale, onThisPhone: true })
      return subscriptionOf(sale)
    },

    async getStatus() {
      const sale = await loadSale()
      return sale?.onThisPhone ? subscriptionOf(sale) : null
    },

    async manage() {
      const sale = await loadSale()
      if (!sale) throw new Error("The test store on this device has sold nothing.")
      const command = await ask(`FixVouch Pro, ${sale.plan}`, [...Object.keys(CHANGES), "Close"])
      await saveSale({ ...sale, ...CHANGES[command]?.(sale) })
    },
  }
}

function newSale({ period }: Plan, onThisPhone: boolean): Sale {
  const endsAt = addMonths(new Date(), MONTHS[period])
  return { subscriptionId: randomUUID(), plan: period, endsAt, renews: true, onThisPhone }
}

function subscriptionOf(sale: Sale): Subscription {
  return {
    plan: sale.plan,
    renewsAt: sale.endsAt.toISOString(),
    cancelled: !sale.renews,
    receipt: writeFakeReceipt(sale),
  }
}

async function loadSale(): Promise<Sale | null> {
  const stored = await AsyncStorage.getItem(STORAGE_KEY)
  return stored ? saleSchema.parse(JSON.parse(stored)) : null
}

function saveSale(sale: Sale): Promise<void> {
  return AsyncStorage.setItem(STORAGE_KEY, JSON.stringify(sale))
}
