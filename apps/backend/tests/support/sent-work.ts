import { newContractor, newItem } from "./changes"
import { sendLink } from "./contractor"
import type { TestUser } from "./users"

/** Adds an item to a project that exists, and sends it to a new contractor. */
export async function sendWork(user: TestUser, projectId: string) {
  const contractor = newContractor()
  const item = newItem(1)
  await user.push(projectId, contractor, item)
  const shared = await sendLink(user, {
    projectId,
    contractorId: contractor.id,
    itemIds: [item.id],
  })
  return { ...shared, itemId: item.id }
}
