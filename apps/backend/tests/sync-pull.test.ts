import { expect, test } from "vitest"
import { editOf, newItem, newItems } from "./support/changes"
import { signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const server = await serverForFile()
const user = await signIn(server)
await server.makePro(user.email)

const listingOf = async (projectId) =>
  (await user.overview()).projects.find(({ project }) => project.id === projectId)

test("a pull gives only what changed after the cursor", async () => {
  const [first, second] = newItems(2)
  const projectId = await user.createProject(first, second)
  const { cursor } = await user.pull(projectId)
  await user.push(projectId, editOf(second, { notes: "New" }))
  const { records } = await user.pull(projectId, cursor)
  expect(records.items.map((item) => item.id)).toEqual([second.id])
})

test("pages that end inside a version give every record once", async () => {
  const projectId = await user.createProject(...newItems(1500))
  await user.push(projectId, ...newItems(1500, 1501))
  const first = await user.pull(projectId)
  const second = await user.pull(projectId, first.cursor)
  const numbers = [first, second].flatMap((page) => page.records.items.map((item) => item.number))
  expect([first.more, second.more]).toEqual([true, false])
  expect([numbers.length, new Set(numbers).size]).toEqual([3000, 3000])
})

test("a push answers with its own records, though they lie beyond the page", async () => {
  const projectId = await user.createProject()
  await user.push(projectId, ...newItems(2000))
  const item = newItem(2001)
  const { records } = await user.push(projectId, item)
  expect(records.items.at(-1).id).toBe(item.id)
})

test("a cursor from a state that the server never had is refused", async () => {
  const projectId = await user.createProject()
  expect((await problemOf(user.pull(projectId, "1.deadbeef"))).code).toBe("cursor_unknown")
})

test("the overview's cursor is that of a device that has everything", async () => {
  const projectId = await user.createProject(newItem(1))
  expect((await listingOf(projectId)).cursor).toBe((await user.pull(projectId)).cursor)
})

test("the overview counts items by status, without the deleted ones", async () => {
  const deleted = newItem(3, { deletedAt: new Date().toISOString() })
  const projectId = await user.createProject(newItem(1), newItem(2, { closed: true }), deleted)
  expect((await listingOf(projectId)).counts).toEqual({
    open: 1,
    sent: 0,
    awaiting_review: 0,
    returned: 0,
    accepted: 1,
  })
})

test("the overview lists nobody else's projects", async () => {
  await user.createProject()
  const stranger = await signIn(server)
  expect((await stranger.overview()).projects).toEqual([])
})
