// The entry point of `npm run grant-pro -- ADDRESS DATE`.
import { emailInput } from "@fixvouch/domain"
import { pino } from "pino"
import { z } from "zod"
import { grantPro } from "./billing/operations"
import { openDatabase } from "./database/database"
import { migrate } from "./database/migrate"
import { parseInput } from "./http/parse-input"

const USAGE = "Usage: npm run grant-pro -- ADDRESS DATE"

const grantSchema = z.object({
  email: emailInput,
  day: z.iso.date("DATE must be a day such as 2027-03-31."),
  databaseUrl: z.string("DATABASE_URL must be set to the server's database."),
})

async function grant({ email, day, databaseUrl }: z.infer<typeof grantSchema>) {
  // Noon in UTC falls on the same day nearly everywhere, so the app shows the date that was given.
  const until = new Date(`${day}T12:00:00Z`)
  const log = pino()
  await migrate(databaseUrl, log)
  const db = openDatabase(databaseUrl, log)
  await grantPro({ db, now: () => new Date() }, email, until).finally(() => db.pool.end())

  return until > new Date()
    ? `${email} has Pro until ${day}, 12:00 UTC.`
    : `That date has passed, so ${email} now has no grant.`
}

try {
  const [email, day] = process.argv.slice(2)
  const input = parseInput(grantSchema, { email, day, databaseUrl: process.env.DATABASE_URL })
  process.stdout.write(`${await grant(input)}\n`)
} catch (error) {
  process.stderr.write(`${String(error)}\n${USAGE}\n`)
  process.exitCode = 1
}
