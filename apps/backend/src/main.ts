import { pino } from "pino"
import { confirmNoReceipt } from "./billing/check-receipt"
import { serve } from "./serve"

await serve({ log: pino(), now: () => new Date(), checkReceipt: confirmNoReceipt })
