import { endpoints } from "@fixvouch/api"
import { expect, test } from "vitest"
import { editOf, newItem } from "./support/changes"
import { signIn } from "./support/users"
import { serverForFile } from "./support/vitest"

const server = await serverForFile()
const phone = await signIn(server)
const tablet = await signIn(server, phone.email)
await server.makePro(phone.email)

const MINUTE = 60_000
const DAY = 24 * 60 * MINUTE
const minutesAgo = (minutes) => ({ at: Date.now() - minutes * MINUTE })

async function hourOldItem() {
  const item = newItem(1)
  const projectId = await phone.createProject(item)
  server.moveClock({ hours: 1 })
  return { item, projectId }
}

test("edits to different fields are both kept", async () => {
  const { item, projectId } = await hourOldItem()
  await phone.push(projectId, editOf(item, { notes: "By the door" }, minutesAgo(1)))
  const { records } = await tablet.push(
    projectId,
    editOf(item, { priority: "high" }, minutesAgo(9)),
  )
  expect(records.items[0]).toMatchObject({ notes: "By the door", priority: "high" })
})

test("the later edit wins, though it arrives first", async () => {
  const { item, projectId } = await hourOldItem()
  await phone.push(projectId, editOf(item, { notes: "later" }, minutesAgo(1)))
  const { records } = await tablet.push(
    projectId,
    editOf(item, { notes: "earlier" }, minutesAgo(9)),
  )
  expect(records.items[0].notes).toBe("later")
})

test("a clock that is a day fast does not win an earlier edit", async () => {
  const { item, projectId } = await hourOldItem()
  await phone.push(projectId, editOf(item, { notes: "later" }, minutesAgo(1)))
  const { records } = await tablet.api.call(endpoints.push, {
    projectId,
    deviceId: "fast",
    sentAt: Date.now() + DAY,
    changes: [editOf(item, { notes: "earlier" }, { at: Date.now() + DAY - 9 * MINUTE })],
  })
  expect(records.items[0].notes).toBe("later")
})

test("an edit made after seeing a value beats it, whatever its time", async () => {
  const { item, projectId } = await hourOldItem()
  const first = await phone.push(projectId, editOf(item, { notes: "first" }))
  const timing = { ...minutesAgo(30), seen: first.records.items[0].version }
  const { records } = await tablet.push(projectId, editOf(item, { notes: "reply" }, timing))
  expect(records.items[0].notes).toBe("reply")
})

test("a repeated push changes nothing, even after someone else's edit", async () => {
  const { item, projectId } = await hourOldItem()
  const body = {
    projectId,
    deviceId: "a",
    sentAt: Date.now(),
    changes: [editOf(item, { notes: "a" })],
  }
  await phone.api.call(endpoints.push, body)
  server.moveClock({ minutes: 5 })
  const before = await tablet.push(projectId, editOf(item, { notes: "b" }))
  server.moveClock({ minutes: 5 })
  expect(await phone.api.call(endpoints.push, body)).toEqual(before)
})

test("an edit does not bring back an item that was deleted elsewhere", async () => {
  const { item, projectId } = await hourOldItem()
  await phone.push(projectId, editOf(item, { deletedAt: new Date().toISOString() }))
  const { records, refusals } = await tablet.push(projectId, editOf(item, { notes: "late" }))
  expect(refusals).toMatchObject([{ id: item.id, code: "deleted" }])
  expect(records.items[0]).toMatchObject({ notes: null, deletedAt: expect.any(String) })
})

test("restoring brings back a deleted item", async () => {
  const { item, projectId } = await hourOldItem()
  await phone.push(projectId, editOf(item, { deletedAt: new Date().toISOString() }, minutesAgo(9)))
  const { records } = await tablet.push(projectId, editOf(item, { deletedAt: null }))
  expect(records.items[0].deletedAt).toBeNull()
})

test("closing on site accepts the item and names who did it", async () => {
  const { item, projectId } = await hourOldItem()
  const { records } = await phone.push(projectId, editOf(item, { closed: true }))
  expect(records.items[0].status).toBe("accepted")
  expect(records.events).toMatchObject([{ kind: "closed", actorId: phone.id }])
})

test("a push cannot set what the server owns", async () => {
  const { item, projectId } = await hourOldItem()
  const { records } = await phone.push(projectId, editOf(item, { status: "accepted", number: 9 }))
  expect(records.items[0]).toMatchObject({ status: "open", number: 1 })
})
