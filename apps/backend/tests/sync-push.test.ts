import { expect, test } from "vitest"
import { editOf, newContractor, newItem, newItems, newPhoto, newProject } from "./support/changes"
import { signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const server = await serverForFile()
const user = await signIn(server)
await server.makePro(user.email)

const byId = (records, { id }) => records.find((record) => record.id === id)

test("a number given offline is kept if it is free", async () => {
  const { records } = await user.pull(await user.createProject(newItem(7)))
  expect(records.items).toMatchObject([{ number: 7, reference: null }])
})

test("a taken number becomes the item's reference, and its neighbours keep theirs", async () => {
  const projectId = await user.createProject(newItem(1))
  const [clashing, next] = newItems(2)
  const { records } = await user.push(projectId, clashing, next)
  expect(byId(records.items, clashing)).toMatchObject({ number: 3, reference: "1" })
  expect(byId(records.items, next)).toMatchObject({ number: 2, reference: null })
})

test("a push's second change of the project is refused, not dropped", async () => {
  const project = newProject()
  const { refusals } = await user.push(project.id, project, editOf(project, { name: "Quay" }))
  expect(refusals).toMatchObject([{ id: project.id, code: "invalid" }])
})

test("the same new project and item sent twice at once, and again, exist once", async () => {
  const [project, item] = [newProject(), newItem(1)]
  const changes = [project, item, newPhoto(item.id)]
  await Promise.all([user.push(project.id, ...changes), user.push(project.id, ...changes)])
  const { records } = await user.push(project.id, ...changes)
  expect(records.items).toMatchObject([{ number: 1, reference: null }])
  expect(records.photos).toHaveLength(1)
})

test("a bad record is refused by name and holds up no other", async () => {
  const [bad, good] = [newItem(1, { description: " " }), newItem(2)]
  const { records, refusals } = await user.push(await user.createProject(), bad, good)
  expect(refusals).toEqual([{ id: bad.id, code: "invalid", message: "Description is required." }])
  expect(records.items.map((item) => item.id)).toEqual([good.id])
})

test("a refused item's photo is refused for the same reason", async () => {
  const item = newItem(1, { location: "" })
  const photo = newPhoto(item.id)
  const { refusals } = await user.push(await user.createProject(), item, photo)
  expect(byId(refusals, photo).message).toBe("Location is required.")
})

test("NUL and broken Unicode are cleaned out of text", async () => {
  const projectId = await user.createProject(newItem(1, { notes: "a\0b \ud83d" }))
  expect((await user.pull(projectId)).records.items[0].notes).toBe("ab \ufffd")
})

test("a due date comes back as the same calendar day", async () => {
  const projectId = await user.createProject(newItem(1, { dueDate: "2027-03-01" }))
  expect((await user.pull(projectId)).records.items[0].dueDate).toBe("2027-03-01")
})

test("an item cannot name another project's contractor", async () => {
  const contractor = newContractor()
  await user.createProject(contractor)
  const item = newItem(1, { contractorId: contractor.id })
  const { refusals } = await user.push(await user.createProject(), item)
  expect(refusals).toMatchObject([{ message: "Contractor must be one of the project's." }])
})

test("a photo cannot name another project's item", async () => {
  const item = newItem(1)
  await user.createProject(item)
  const { refusals } = await user.push(await user.createProject(), newPhoto(item.id))
  expect(refusals).toMatchObject([{ code: "not_found" }])
})

test("a photo cannot name another project's file", async () => {
  const remoteKey = await user.upload(await user.createProject())
  const item = newItem(1)
  const projectId = await user.createProject(item)
  const { refusals } = await user.push(projectId, newPhoto(item.id, { remoteKey }))
  expect(refusals).toMatchObject([{ code: "file_missing" }])
})

test("a photo keeps its first file", async () => {
  const item = newItem(1)
  const projectId = await user.createProject(item)
  const [first, second] = [await user.upload(projectId), await user.upload(projectId)]
  const photo = newPhoto(item.id, { remoteKey: first })
  await user.push(projectId, photo)
  const { records } = await user.push(projectId, editOf(photo, { remoteKey: second }))
  expect(records.photos[0].remoteKey).toBe(first)
})

test("a markup's marks and file are saved together", async () => {
  const item = newItem(1)
  const projectId = await user.createProject(item)
  const marks = [{ tool: "arrow", color: "red", from: [0, 0], to: [0.5, 0.5] }]
  const markup = { marks, remoteKey: await user.upload(projectId) }
  const { records } = await user.push(projectId, newPhoto(item.id, { markup }))
  expect(records.photos[0].markup).toEqual(markup)
})

test("work for a deleted project is refused", async () => {
  const project = newProject({ deletedAt: new Date().toISOString() })
  await user.push(project.id, project)
  const { refusals } = await user.push(project.id, newItem(1))
  expect(refusals).toMatchObject([{ code: "deleted" }])
})

test("a push to a project that the server lacks says so", async () => {
  expect((await problemOf(user.push(newProject().id, newItem(1)))).code).toBe("not_found")
})

test("creating a project under someone else's project id gives no access to it", async () => {
  const id = await user.createProject()
  const stranger = await signIn(server)
  expect((await problemOf(stranger.push(id, { ...newProject(), id }))).code).toBe("forbidden")
})
