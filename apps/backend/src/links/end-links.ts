// A link ends by being revoked or by expiring. Either way its unsubmitted items are open again.
import { advance } from "@fixvouch/domain"
import type { Context } from "../context"
import { findItems, insertEvents, saveItems } from "../projects/item-queries"
import { type ProjectWrite, withProjectLock } from "../projects/write-project"
import * as queries from "./end-queries"

/** Without `linkIds`, all of the project's. */
export async function revokeLinks(write: ProjectWrite, linkIds?: string[]): Promise<void> {
  await queries.markRevoked(write, linkIds)
  await withdrawItems(write, await queries.freeItems(write, "revoked"))
}

export async function expireLinks({ db, now }: Context): Promise<void> {
  for (const projectId of await queries.findProjectsWithExpiredItems(db, now())) {
    await db.transaction((sql) =>
      withProjectLock({ sql, actorId: null, now }, projectId, expireProjectLinks),
    )
  }
}

export async function expireProjectLinks(write: ProjectWrite): Promise<void> {
  await withdrawItems({ ...write, actorId: null }, await queries.freeItems(write, "expired"))
}

async function withdrawItems(write: ProjectWrite, itemIds: string[]): Promise<void> {
  if (itemIds.length === 0) return
  const at = write.now.toISOString()
  const withdrawn = (await findItems(write, itemIds)).flatMap(({ record, log }) => {
    const open = advance(record, "withdraw")
    return open === record ? [] : { record: { ...open, updatedAt: at }, log }
  })
  await saveItems(write, withdrawn)
  await insertEvents(
    write,
    withdrawn.map(({ record }) => ({
      itemId: record.id,
      kind: "withdrawn",
      at,
      contractorName: null,
    })),
  )
}
