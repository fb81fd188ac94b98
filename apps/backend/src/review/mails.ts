import { groupBy } from "@fixvouch/domain"
import { isBefore, subDays, subHours, subMinutes } from "date-fns"
import type { Context } from "../context"
import { newAddress } from "../links/new-address"
import type { SendMail } from "../mail"
import * as queries from "./mail-queries"
import { digestText, returnsText } from "./mail-texts"

/** Returns are gathered until the reviewer has paused for this long. A failed mail waits as long. */
const GATHER_MINUTES = 5
/** A mail that still fails after this long has a wrong address. */
const GIVE_UP_DAYS = 7

/** Tells each link's sender of new submissions, at most once an hour. */
export async function mailDigests(context: Context): Promise<void> {
  const { db, now, publicUrl } = context
  const since = subHours(now(), 1)
  const newWork = await queries.findNewWork(db, since)

  for (const [email, work] of groupBy(newWork, (one) => one.email)) {
    if (!(await trySending(context, { to: email, ...digestText(work, publicUrl) }))) continue
    await queries.markMailed(db, work, "pending")
    await queries.markDigestSent(db, email, now())
  }
}

/** Tells each contractor who has an address why his work was returned. */
export async function mailReturns(context: Context): Promise<void> {
  const { db, now } = context
  const since = subMinutes(now(), GATHER_MINUTES)
  const tooOld = subDays(now(), GIVE_UP_DAYS)

  let linkId: string | undefined
  while ((linkId = await queries.claimLinkWithReturns(db, since, now()))) {
    const work = await queries.findReturnedWork(db, linkId, now())
    const told = await tellContractor(context, work)
    const settled = told ? work : work.filter((one) => isBefore(one.decidedAt, tooOld))
    await queries.markMailed(db, settled, "returned")
  }
}

/** False if the mail failed. With nothing to tell, or nobody to tell it to, there is no mail. */
async function tellContractor(context: Context, returned: queries.ReturnedWork[]) {
  const work = returned.filter((one) => one.stands)
  const [first] = work
  if (!first?.contactEmail) return true

  const urls = []
  for (const linkId of new Set(work.flatMap((one) => one.liveLinkId ?? []))) {
    urls.push(await newAddress(context.db, context.publicUrl, linkId))
  }
  const text = returnsText(first.projectName, work, urls)
  return trySending(context, { to: first.contactEmail, ...text })
}

/** One address that fails holds up nobody else's mail. */
async function trySending({ sendMail, log }: Context, mail: Parameters<SendMail>[0]) {
  try {
    await sendMail(mail)
    return true
  } catch (error) {
    log.warn({ err: error }, "An e-mail about submitted work could not be sent")
    return false
  }
}
