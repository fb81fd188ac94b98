import { expect, test } from "vitest"
import { editOf, newItem, newItems, newPhoto } from "./support/changes"
import { signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const server = await serverForFile()
const deleted = () => ({ deletedAt: new Date().toISOString() })
const times = (count, make) => Array.from({ length: count }, () => make())

test("of six projects created at once, a free user gets three", async () => {
  const user = await signIn(server)
  await Promise.allSettled(times(6, () => user.createProject()))
  expect((await user.overview()).projects).toHaveLength(3)
})

test("the fourth project's refusal names the limit", async () => {
  const user = await signIn(server)
  await Promise.all(times(3, () => user.createProject()))
  expect(await problemOf(user.createProject())).toEqual({
    code: "plan_limit",
    limit: "projects",
    message: "Free plan: 3 projects. FixVouch Pro has no limits.",
  })
})

test("restoring a project checks the limit as creating does", async () => {
  const user = await signIn(server)
  const project = { type: "project", id: await user.createProject() }
  await user.push(project.id, editOf(project, deleted()))
  await Promise.all(times(3, () => user.createProject()))
  const { refusals } = await user.push(project.id, editOf(project, { deletedAt: null }))
  expect(refusals).toMatchObject([{ limit: "projects" }])
})

test("the 51st item is refused, and the first 50 are saved", async () => {
  const user = await signIn(server)
  const { records, refusals } = await user.push(await user.createProject(), ...newItems(51))
  expect(records.items).toHaveLength(50)
  expect(refusals).toMatchObject([{ code: "plan_limit", limit: "items" }])
})

test("deleting an item makes room for another", async () => {
  const user = await signIn(server)
  const items = newItems(50)
  const projectId = await user.createProject(...items)
  const { refusals } = await user.push(projectId, editOf(items[0], deleted()), newItem(51))
  expect(refusals).toEqual([])
})

test("restoring an item checks the limit as creating does", async () => {
  const user = await signIn(server)
  const item = newItem(51, deleted())
  const projectId = await user.createProject(item, ...newItems(50))
  const { refusals } = await user.push(projectId, editOf(item, { deletedAt: null }))
  expect(refusals).toMatchObject([{ limit: "items" }])
})

test("the fifth before photo is refused", async () => {
  const user = await signIn(server)
  const item = newItem(1)
  const projectId = await user.createProject(item, ...times(4, () => newPhoto(item.id)))
  const { refusals } = await user.push(projectId, newPhoto(item.id))
  expect(refusals).toMatchObject([{ limit: "photos" }])
})

test("a completion photo does not count", async () => {
  const user = await signIn(server)
  const item = newItem(1)
  const projectId = await user.createProject(item, ...times(4, () => newPhoto(item.id)))
  const { refusals } = await user.push(projectId, newPhoto(item.id, {}, "completion"))
  expect(refusals).toEqual([])
})

test("after a subscription lapses, items past the limit stay editable", async () => {
  const user = await signIn(server)
  await server.makePro(user.email)
  const items = newItems(60)
  const projectId = await user.createProject(...items)
  server.moveClock({ years: 100 })
  const { refusals } = await user.push(projectId, editOf(items[59], { notes: "Hi" }), newItem(61))
  expect(refusals.map((refusal) => refusal.id === items[59].id)).toEqual([false])
})
