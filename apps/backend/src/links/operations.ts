import { ApiError, type endpoints, type Link } from "@fixvouch/api"
import {
  expiryAfter,
  isLive,
  type LinkDays,
  linkState,
  UNKNOWN_CONTRACTOR_MESSAGE,
} from "@fixvouch/domain"
import type { z } from "zod"
import type { Caller } from "../context"
import { requireOwnerRoom } from "../plans/require-room"
import { requireAccess } from "../projects/access"
import { findContractors } from "../projects/contractor-queries"
import { type ProjectWrite, writeProject } from "../projects/write-project"
import { hashDigits } from "../secrets"
import { revokeLinks } from "./end-links"
import { linkInactive } from "./link-inactive"
import { newAddress } from "./new-address"
import * as queries from "./queries"
import { type ItemsToSend, sendItems } from "./send-items"

interface OneLink {
  projectId: string
  linkId: string
}

/** With the owner's lock, so that a member who is being removed gets no address that outlives it. */
const SHARING = { permission: "sendLinks", lockOwner: true } as const

export async function listLinks({ db, user, now }: Caller, { projectId }: { projectId: string }) {
  await requireAccess(db, projectId, user.id)
  return (await queries.findLinks(db, projectId)).map((link) => withState(link, now()))
}

export async function createLink(
  caller: Caller,
  input: z.output<typeof endpoints.createLink.input>,
) {
  const { projectId, linkId, contractorId } = input
  const pinHash = input.pin && (await hashDigits(input.pin))

  return writeProject(caller, projectId, SHARING, async (write) => {
    const { sql, project, now } = write
    await requireContractor(write, contractorId)
    const [repeated] = await queries.findLinks(sql, projectId, linkId)
    if (repeated) requireLive(withState(repeated, now))
    else await requireOwnerRoom(sql, project.ownerId, "links", now)

    const expiresAt = expiryAfter(now, input.days)
    const saved = await queries.saveLink(write, { id: linkId, contractorId, pinHash, expiresAt })
    if (!saved) throw new ApiError("conflict", "This link was made for someone else. Start again.")
    await sendItems(write, await readLink(write, linkId), input)
    return {
      link: await readLink(write, linkId),
      url: await newAddress(sql, caller.publicUrl, linkId, caller.user.id),
    }
  })
}

export function shareLinkAgain(caller: Caller, { projectId, linkId }: OneLink) {
  return writeProject(caller, projectId, SHARING, async (write) => ({
    link: requireLive(await readLink(write, linkId)),
    url: await newAddress(write.sql, caller.publicUrl, linkId, caller.user.id),
  }))
}

export function addLinkItems(caller: Caller, input: OneLink & ItemsToSend) {
  return changeLiveLink(caller, input, async (write, link) => {
    await requireContractor(write, link.contractorId)
    await sendItems(write, link, input)
  })
}

export function extendLink(caller: Caller, input: OneLink & { days: LinkDays }) {
  return changeLiveLink(caller, input, ({ sql, now }) =>
    queries.postponeExpiry(sql, input.linkId, expiryAfter(now, input.days)),
  )
}

export async function changeLinkPin(caller: Caller, input: OneLink & { pin: string | null }) {
  const pinHash = input.pin && (await hashDigits(input.pin))
  return changeLiveLink(caller, input, ({ sql }) => queries.replacePin(sql, input.linkId, pinHash))
}

/** Revoking a link that has ended changes nothing, so a repeat succeeds. */
export function revokeLink(caller: Caller, { projectId, linkId }: OneLink) {
  return writeProject(caller, projectId, { permission: "sendLinks" }, async (write) => {
    await revokeLinks(write, [linkId])
    return readLink(write, linkId)
  })
}

/** Returns the link as it stands afterwards. */
function changeLiveLink(
  caller: Caller,
  { projectId, linkId }: OneLink,
  change: (write: ProjectWrite, link: Link) => Promise<void>,
): Promise<Link> {
  return writeProject(caller, projectId, { permission: "sendLinks" }, async (write) => {
    await change(write, requireLive(await readLink(write, linkId)))
    return readLink(write, linkId)
  })
}

async function readLink({ sql, project, now }: ProjectWrite, linkId: string): Promise<Link> {
  const [link] = await queries.findLinks(sql, project.id, linkId)
  if (!link) throw new ApiError("not_found", "This project has no such link.")
  return withState(link, now)
}

function withState({ lockedUntil, ...link }: queries.StoredLink, now: Date): Link {
  return { ...link, state: linkState({ ...link, lockedUntil }, now.toISOString()) }
}

function requireLive(link: Link): Link {
  if (!isLive(link.state)) throw linkInactive()
  return link
}

async function requireContractor(write: ProjectWrite, contractorId: string): Promise<void> {
  const [contractor] = await findContractors(write, [contractorId])
  if (contractor && !contractor.record.deletedAt) return
  throw new ApiError("invalid", UNKNOWN_CONTRACTOR_MESSAGE)
}
