import pLimit from "p-limit"
import type { RateLimit } from "../rate-limits/operations"

/** A large spreadsheet takes much memory and a whole core, so the server works on one at a time. */
export const inTurn = pLimit(1)

/** For each user. Every correction to an import sends the file again. */
export const SPREADSHEET_RATE: RateLimit = { name: "imports and exports", max: 200, minutes: 15 }
