import { newContractor, newItem, newPhoto } from "../../../apps/backend/tests/support/changes"
import { openLink, sendLink } from "../../../apps/backend/tests/support/contractor"
import type { TestUser } from "../../../apps/backend/tests/support/users"

/** Gives a project two items that await review: #1 with photos and a note, #2 with neither. */
export async function submitWork(manager: TestUser, projectId: string) {
  const contractor = newContractor()
  const [first, second] = [newItem(1), newItem(2, { description: "Loose hinge" })]
  const photo = newPhoto(first.id, { remoteKey: await manager.upload(projectId) })
  await manager.push(projectId, contractor, first, second, photo)

  const itemIds = [first.id, second.id]
  const browser = await openLink(
    await sendLink(manager, { projectId, contractorId: contractor.id, itemIds }),
  )
  const work = { note: "Tile replaced", photoKeys: [await browser.upload(first.id)] }
  const submissionId = await browser.submit(first.id, work)
  await browser.submit(second.id)
  return { projectId, first, submissionId }
}
