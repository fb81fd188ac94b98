import { pino } from "pino"
import { serve } from "./serve"

await serve({ log: pino(), now: () => new Date() })
