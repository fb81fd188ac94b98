import { randomInt } from "node:crypto"
import { ApiError } from "@fixvouch/api"
import { addDays, addMinutes } from "date-fns"
import { wasDeleted } from "../accounts/deletion-queries"
import { readAccount } from "../accounts/read-account"
import type { Context } from "../context"
import { type RateLimit, spend } from "../rate-limits/operations"
import { digitsMatch, hashDigits, hashToken, newToken } from "../secrets"
import * as queries from "./queries"

const CODE_MINUTES = 10
const CODE_TRIES = 5

const CODES_PER_ADDRESS: RateLimit = { name: "codes for this address", max: 5, minutes: 15 }
const DAILY_CODES: RateLimit = { name: "codes for this address today", max: 20, minutes: 24 * 60 }
// A site office of 50 people shares one IP address.
const CODES_PER_NETWORK: RateLimit = { name: "codes from this network", max: 300, minutes: 15 }

interface Credentials {
  email: string
  code: string
}

/** It never looks the address up, so it cannot tell whether it has an account. */
export async function sendCode(context: Context, email: string, ip: string): Promise<void> {
  await spend(context, CODES_PER_NETWORK, ip)
  await spend(context, CODES_PER_ADDRESS, email)
  await spend(context, DAILY_CODES, email)

  const code = String(randomInt(1_000_000)).padStart(6, "0")
  const expiresAt = addMinutes(context.now(), CODE_MINUTES)
  await queries.saveCode(context.db, email, await hashDigits(code), expiresAt)
  await context.sendMail({
    to: email,
    subject: `${code} is your FixVouch code`,
    text:
      `Your FixVouch sign-in code is ${code}.\n\n` +
      `It works once, for ${CODE_MINUTES} minutes. If you did not ask for it, ignore this e-mail.`,
  })
}

/** Without `days`, the session lasts until sign-out: a phone may be offline for weeks. */
export async function openSession(context: Context, { email, code }: Credentials, days?: number) {
  const { db } = context
  const now = context.now()
  const codeHash = await queries.takeTry(db, email, CODE_TRIES, now)
  const isRight = codeHash !== undefined && (await digitsMatch(code, codeHash))
  const user = isRight ? await queries.redeemCode(db, email, codeHash, now) : undefined
  if (!user) {
    throw new ApiError(
      "wrong_code",
      "That code is wrong or has expired. Check it or get a new one.",
    )
  }

  const token = newToken()
  await queries.insertSession(db, hashToken(token), user.id, days ? addDays(now, days) : null)
  return { token, account: await readAccount({ ...context, user }) }
}

export async function openPhoneSession(
  context: Context,
  { formerUserId, ...credentials }: Credentials & { formerUserId?: string },
) {
  const session = await openSession(context, credentials)
  const formerUserDeleted = !!formerUserId && (await wasDeleted(context.db, formerUserId))
  return { ...session, formerUserDeleted }
}

export async function endSession({ db }: Context, token: string): Promise<void> {
  await queries.deleteSession(db, hashToken(token))
}

export async function forgetExpiredSignIns({ db, now }: Context): Promise<void> {
  await queries.deleteExpired(db, now())
}
