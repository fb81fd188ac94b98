import { ApiError, type Link } from "@fixvouch/api"
import {
  advance,
  allows,
  countOf,
  type Item,
  LINK_FULL_MESSAGE,
  logServerEdit,
  MAX_LINK_ITEMS,
  STATUS_LABELS,
} from "@fixvouch/domain"
import { findContractors } from "../projects/contractor-queries"
import { findItems, insertEvents, saveItems, takeOffLiveLinks } from "../projects/item-queries"
import type { ProjectWrite } from "../projects/write-project"
import { expireProjectLinks } from "./end-links"
import { findLinksOfItems, putOnLink } from "./queries"

export interface ItemsToSend {
  itemIds: string[]
  confirmed: boolean
}

/** Puts items on a live link and assigns them to its contractor. */
export async function sendItems(write: ProjectWrite, link: Link, input: ItemsToSend) {
  // The job may not have come round yet to a link that has just expired.
  await expireProjectLinks(write)

  const chosen = await findItems(write, input.itemIds)
  if (chosen.length < new Set(input.itemIds).size) {
    throw new ApiError("not_found", "Some of these items have not reached the server. Sync first.")
  }
  const linkOf = await findLinksOfItems(write, input.itemIds)
  const isNew = (item: Item) => linkOf.get(item.id) !== link.id
  const sending = chosen.filter(({ record }) => isNew(record) || record.status === "returned")
  const items = sending.map(({ record }) => record)

  items.forEach(requireSendable)
  const added = items.filter(isNew)
  if (link.itemCount + added.length > MAX_LINK_ITEMS) {
    throw new ApiError("invalid", LINK_FULL_MESSAGE)
  }
  if (!input.confirmed) await requireNothingMoves(write, link, added, linkOf)

  const at = write.now.toISOString()
  const edit = { version: write.version, now: write.now.getTime() }
  const ids = items.map((item) => item.id)
  await takeOffLiveLinks(write, ids)
  await putOnLink(write, link.id, ids)
  await saveItems(
    write,
    sending.map(({ record, log }) => ({
      record: { ...advance(record, "send"), contractorId: link.contractorId, updatedAt: at },
      log: logServerEdit(log, "contractorId", edit),
    })),
  )
  await insertEvents(
    write,
    ids.map((itemId) => ({ itemId, kind: "sent", at, contractorName: link.contractorName })),
  )
}

function requireSendable(item: Item): void {
  if (allows(item, "send")) return
  const state = item.deletedAt ? "deleted" : STATUS_LABELS[item.status].toLowerCase()
  throw new ApiError("conflict", `Item #${item.number} is ${state}, so it cannot be sent.`)
}

async function requireNothingMoves(
  write: ProjectWrite,
  { contractorId, contractorName }: Link,
  items: Item[],
  linkOf: Map<string, string>,
): Promise<void> {
  const holders = items
    .flatMap((item) => item.contractorId ?? [])
    .filter((id) => id !== contractorId)
  const linked = items.filter((item) => linkOf.has(item.id)).length

  const sentences = []
  if (holders.length > 0) {
    const names = (await findContractors(write, holders)).map(({ record }) => record.name).sort()
    const { are, them } = wordsFor(holders.length)
    sentences.push(
      `${are} assigned to ${listOf(names)}. Sending gives ${them} to ${contractorName}.`,
    )
  }
  if (linked > 0) {
    const { are, them } = wordsFor(linked)
    sentences.push(`${are} on another active link. Sending moves ${them} to this one.`)
  }
  if (sentences.length > 0) throw new ApiError("confirmation_needed", sentences.join(" "))
}

function wordsFor(count: number) {
  const items = countOf(count, "item")
  return count === 1 ? { are: `${items} is`, them: "it" } : { are: `${items} are`, them: "them" }
}

function listOf(names: string[]): string {
  if (names.length > 3) return `${names.length} other contractors`
  return new Intl.ListFormat("en-GB").format(names)
}
