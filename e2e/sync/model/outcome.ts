// What must hold once the faults stop.
import assert from "node:assert/strict"
import { countByStatus, type Item, type Photo, type ProjectRecords } from "@fixvouch/domain"
import { editItems } from "../../../apps/mobile/store/item-actions"
import type { World } from "./world"

/** Every phone sends what it has. An edit to an item deleted elsewhere is sent by restoring it. */
export async function settleDown({ phones, projectId, clock, noteSaved }: World): Promise<void> {
  for (const phone of phones) {
    clock.ms += 60_000
    await phone.sync.sendAll()
    const { unsent } = await phone.lists(projectId)
    const refusedIds = unsent
      .filter(({ problem }) => problem?.code === "deleted")
      .map(({ id }) => id)
    if (refusedIds.length === 0) continue
    await editItems(phone.project(projectId), refusedIds, { deletedAt: null })
    for (const id of refusedIds) noteSaved(id, { deleted: false })
    await phone.sync.sendAll()
  }
  for (const phone of phones) {
    await phone.sync.records()
    await phone.restart()
  }
}

export async function checkOutcome(world: World): Promise<void> {
  const records = await world.onServer()
  await phonesAgreeWithServer(world, records)
  lastEditsAreThere(world, records)
  await photosHaveFiles(world, records)
  await statusesAreLegal(world, records)
  const numbers = new Set(records.items.map((item) => item.number))
  assert.equal(numbers.size, records.items.length, "Item numbers are unique")
}

async function phonesAgreeWithServer({ phones, projectId }: World, server: ProjectRecords) {
  const byId = (records: { id: string }[]) => new Map(records.map((record) => [record.id, record]))
  for (const phone of phones) {
    const { items, photos, contractors, submissions, events, unsent, drafts } =
      await phone.lists(projectId)
    const sharedPhotos = photos.map(
      ({ localPath: _local, markupPath: _markup, uploadState: _state, ...shared }) => shared,
    )
    assert.deepEqual(unsent, [])
    assert.deepEqual(
      [items, sharedPhotos, contractors, submissions, events].map(byId),
      [server.items, server.photos, server.contractors, server.submissions, server.events].map(
        byId,
      ),
    )
    const summary = phone.store.summary(projectId)
    assert.deepEqual(summary?.counts, countByStatus(server.items))
    assert.deepEqual(summary.unsent, { waiting: 0, failed: 0, refused: 0, drafts: drafts.length })
  }
}

function lastEditsAreThere({ lastSaved }: World, { items, photos }: ProjectRecords) {
  const records = [...items, ...photos.filter((photo) => !photo.submissionId)]
  assert.deepEqual(new Set(records.map(({ id }) => id)), new Set(lastSaved.keys()))
  for (const record of records) {
    const found = { ...record, deleted: record.deletedAt !== null, label: labelOf(record) }
    // The markup of a photo that is then deleted is not uploaded.
    const excused = found.deleted && { label: found.label }
    assert.deepEqual(found, { ...found, ...lastSaved.get(record.id), ...excused })
  }
}

function labelOf(record: Item | Photo): string | undefined {
  const mark = "markup" in record ? record.markup?.marks[0] : undefined
  return mark?.tool === "text" ? mark.label : undefined
}

async function photosHaveFiles({ user }: World, { photos }: ProjectRecords) {
  for (const photo of photos.filter(({ deletedAt }) => !deletedAt)) {
    for (const { remoteKey } of photo.markup ? [photo, photo.markup] : [photo]) {
      assert.ok(remoteKey, "A photo has its file")
      await user.api.downloadImage(remoteKey, "full")
    }
  }
}

async function statusesAreLegal({ server, projectId }: World, records: ProjectRecords) {
  const linked = await server.context.db.query<{ itemId: string }>(
    "select item_id from link_items where project_id = $1 and live",
    [projectId],
  )
  for (const { id, status, returnReason } of records.items) {
    const isOnLink = linked.some(({ itemId }) => itemId === id)
    const pending = records.submissions.filter((one) => one.itemId === id && !one.decidedAt)
    assert.equal(pending.length, status === "awaiting_review" ? 1 : 0, "Pending submissions")
    if (status === "open") assert.ok(!isOnLink, "An open item is on no link")
    if (status === "sent") assert.ok(isOnLink, "A sent item is on a live link")
    if (status === "returned") assert.ok(returnReason, "A returned item has its reason")
  }
}
