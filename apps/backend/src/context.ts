import type { Logger } from "pino"
import type { CheckReceipt } from "./billing/check-receipt"
import type { Database } from "./database/database"
import type { SendMail } from "./mail"

/** What an operation works with. The entry point hands it in. */
export interface Context {
  db: Database
  sendMail: SendMail
  checkReceipt: CheckReceipt
  log: Logger
  now: () => Date
  mediaDir: string
  publicUrl: string
}

export interface User {
  id: string
  email: string
  displayName: string | null
}

/** The context of a request by a signed-in user. */
export interface Caller extends Context {
  user: User
}
