import { expect, test, vi } from "vitest"
import { serverForFile } from "../../apps/backend/tests/support/vitest"
import { copyProject } from "../../apps/mobile/store/copy-project"
import { syncedSite } from "./support/site"

const server = await serverForFile()

test("the app starts and shows its work when nothing can be written", async () => {
  const { phone, projectId } = await syncedSite(server)
  await phone.disk.database.execAsync("pragma query_only = true")

  await phone.restart()

  expect((await phone.lists(projectId)).items).toMatchObject([{ description: "Cracked tile" }])
})

test("an answer that could not be saved is fetched again once there is room", async () => {
  const { phone, projectId } = await syncedSite(server)
  await phone.addPhoto(projectId, await phone.addItem(projectId))
  phone.faults.diskFull = true
  await phone.sync.inBackground()

  phone.faults.diskFull = false
  await phone.sync.inBackground()

  expect(phone.store.summary(projectId)).toMatchObject({
    counts: { open: 2 },
    unsent: { waiting: 0, failed: 0, refused: 0 },
  })
})

test("a copy that runs out of room gives back the room that it took", async () => {
  const { user, phone, projectId, itemId } = await syncedSite(server)
  await phone.addPhoto(projectId, itemId)
  vi.spyOn(phone.store.storage, "save").mockRejectedValueOnce(new Error("The disk is full"))
  const home = { ownerType: "user", ownerId: user.id, role: "owner" } as const

  await expect(copyProject(phone.project(projectId), phone.store, home)).rejects.toThrow("full")

  expect(phone.disk.files.size).toBe(3)
})
