import { ApiError } from "@fixvouch/api"
import {
  blankItem,
  type ChangeOf,
  type Item,
  type Logged,
  mergeItemEdits,
  type Push,
  type Status,
  UNKNOWN_CONTRACTOR_MESSAGE,
} from "@fixvouch/domain"
import { requireRoom } from "../plans/require-room"
import { requirePermission } from "../projects/access"
import { findContractors } from "../projects/contractor-queries"
import * as queries from "../projects/item-queries"
import { openNumbering } from "./item-numbers"
import { creationOf, type PushWrite, settle, touches } from "./settle"

type ItemChange = ChangeOf<"item">

export async function applyItemChanges(write: PushWrite, changes: ItemChange[]): Promise<void> {
  const ids = changes.map((change) => change.id)
  const storedItems = await queries.findItems(write, ids)
  const contractorIds = await findNamedContractors(write, changes)
  const giveNumber = await openNumbering(write, changes)
  let itemCount = write.unlimited ? 0 : await queries.countItems(write)
  const events: queries.NewEvent[] = []

  const items = settle(write, changes, storedItems, (change, stored) => {
    const before = stored ?? newItem(write, change)
    const { merged, steps } = mergeStepByStep(before, change, write.push)
    if (touches(change, "closed")) requirePermission(write.role, "acceptWork")
    checkItem(before.record, merged.record, change, contractorIds)

    const added = counted(merged) - counted(stored)
    if (added > 0) requireRoom("items", itemCount, write.unlimited)
    itemCount += added
    events.push(...steps)
    return stored ? merged : { ...merged, record: giveNumber(merged.record) }
  })

  await queries.saveItems(write, items)
  if (events.length === 0) return
  await queries.insertEvents(write, events)
  const openAgain = events.filter((event) => event.kind !== "closed").map((event) => event.itemId)
  await queries.takeOffLiveLinks(write, openAgain)
}

function counted(item: Logged<Item> | undefined): number {
  return item && !item.record.deletedAt ? 1 : 0
}

function newItem({ project, actorId, push }: PushWrite, change: ItemChange): Logged<Item> {
  const { fixed, createdAt } = creationOf(change, push)
  const origin = { id: change.id, projectId: project.id, createdBy: actorId, ...fixed }
  return { record: blankItem(origin, createdAt), log: [] }
}

async function findNamedContractors(write: PushWrite, changes: ItemChange[]) {
  const named = changes.flatMap(({ edits }) =>
    edits.flatMap((edit) => edit.values.contractorId ?? []),
  )
  const found = named.length > 0 ? await findContractors(write, [...new Set(named)]) : []
  return new Set(found.map(({ record }) => record.id))
}

/** One edit at a time, so that the history shows a close and a reopening that arrive together. */
function mergeStepByStep(item: Logged<Item>, change: ItemChange, push: Push) {
  const steps: queries.NewEvent[] = []
  let merged = item
  for (const edit of change.edits) {
    const from = merged.record.status
    merged = mergeItemEdits(merged, [edit], push)
    const { status, updatedAt: at } = merged.record
    if (status === from) continue
    steps.push({ itemId: change.id, kind: stepBetween(from, status), at, contractorName: null })
  }
  return { merged, steps }
}

function stepBetween(from: Status, to: Status): queries.NewEvent["kind"] {
  if (to === "accepted") return "closed"
  return from === "accepted" ? "reopened" : "withdrawn"
}

function checkItem(before: Item, after: Item, change: ItemChange, contractorIds: Set<string>) {
  if (before.deletedAt && after !== before && !touches(change, "deletedAt")) {
    throw new ApiError("deleted", "This item was deleted on another device.")
  }
  if (!after.description) throw new ApiError("invalid", "Description is required.")
  if (!after.location) throw new ApiError("invalid", "Location is required.")

  const { contractorId } = after
  if (contractorId && contractorId !== before.contractorId && !contractorIds.has(contractorId)) {
    throw new ApiError("invalid", UNKNOWN_CONTRACTOR_MESSAGE)
  }
}
