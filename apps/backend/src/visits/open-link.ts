import { ApiError } from "@fixvouch/api"
import { countOf } from "@fixvouch/domain"
import { addMinutes, differenceInSeconds } from "date-fns"
import { queuePerKey } from "../queue-per-key"
import { type RateLimit, spend } from "../rate-limits/operations"
import { digitsMatch, hashToken, newToken } from "../secrets"
import * as queries from "./access-queries"
import { readVisit } from "./read-visit"
import { pinNeeded, requireLiveLink, type Visitor } from "./visitor"

const PIN_TRIES = 5
const LOCK_MINUTES = 15

// Counted for the link and not the network, which a whole site may share.
const OPENINGS: RateLimit = { name: "openings of this link", max: 1000, minutes: 15 }

// A try counts as wrong until it proves right, so a crew that tried at once would lock itself out.
const inPinQueue = queuePerKey(1)

/** Returns the top of the work list, and the cookie that the browser is to keep. */
export async function openLink(visitor: Visitor, { token, pin }: { token: string; pin?: string }) {
  const { db, now } = visitor
  const link = await requireLiveLink(visitor, await queries.findLinkIdOfToken(db, hashToken(token)))
  const { pinHash } = link
  if (pinHash && !link.admitted) {
    await inPinQueue(link.id, () => requirePin(visitor, link, pinHash, pin))
  }
  await spend(visitor, OPENINGS, link.id)

  // A cookie that this server did not give out is never adopted.
  const known = await queries.isKnownBrowser(db, hashToken(visitor.cookie))
  const cookie = known ? visitor.cookie : newToken()
  if (!(await queries.admit(db, link, hashToken(cookie), now()))) throw pinNeeded()
  return { cookie, visit: await readVisit(db, link.id) }
}

async function requirePin(visitor: Visitor, link: queries.LiveLink, pinHash: string, pin?: string) {
  const { db } = visitor
  const now = visitor.now()
  if (link.lockedUntil) throw locked(link.lockedUntil, now)
  if (!pin) throw pinNeeded()

  const lockUntil = addMinutes(now, LOCK_MINUTES)
  const triesLeft = await queries.takePinTry(db, link.id, { maxTries: PIN_TRIES, now, lockUntil })
  if (triesLeft !== undefined && (await digitsMatch(pin, pinHash))) {
    return queries.clearPinTries(db, link)
  }
  if (!triesLeft) throw locked(lockUntil, now)
  const tries = triesLeft === 1 ? "1 try" : `${triesLeft} tries`
  throw new ApiError("wrong_pin", `That PIN is wrong. You have ${tries} left.`)
}

function locked(until: Date | string, now: Date): ApiError {
  const retryAfterSeconds = differenceInSeconds(until, now, { roundingMethod: "ceil" })
  const wait = countOf(Math.ceil(retryAfterSeconds / 60), "minute")
  return new ApiError("link_locked", `Too many wrong PINs. Try again in ${wait}.`, {
    retryAfterSeconds,
  })
}
