// The development server: the real one, which also takes the fake store's receipts.
import { pino } from "pino"
import { serve } from "../apps/backend/src/serve"
import { checkFakeReceipt } from "./billing/fake-receipt"

void serve({ log: pino({ level: "warn" }), now: () => new Date(), checkReceipt: checkFakeReceipt })
