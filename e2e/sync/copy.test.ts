import { expect, test } from "vitest"
import { serverForFile } from "../../apps/backend/tests/support/vitest"
import { copyProject } from "../../apps/mobile/store/copy-project"
import { syncedSite } from "./support/site"

const server = await serverForFile()
const { user, phone, projectId, itemId } = await syncedSite(server)
await phone.addPhoto(projectId, itemId)
const home = { ownerType: "user", ownerId: user.id, role: "owner" } as const

// The copy takes four writes: the photo's three sizes, and the records.
test.for([0, 1, 2, 3])("a copy that is killed after %i writes leaves nothing", async (writes) => {
  phone.faults.writesUntilCrash = writes
  await expect(copyProject(phone.project(projectId), phone.store, home)).rejects.toThrow(Error)

  await phone.restart()

  expect([phone.store.summaries().length, phone.disk.files.size]).toEqual([1, 3])
})
