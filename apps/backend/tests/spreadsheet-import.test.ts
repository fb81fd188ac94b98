import { once } from "node:events"
import { request } from "node:http"
import { endpoints } from "@fixvouch/api"
import { historyOf } from "@fixvouch/domain"
import { describe, expect, test } from "vitest"
import { editOf, newContractor, newItem, newItems } from "./support/changes"
import { createCompany } from "./support/companies"
import { signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const server = await serverForFile()
const user = await signIn(server)
await server.makePro(user.email)

const LIST = [
  "Ref,Snag,Room,Trade,Priority,Due,Status,Notes",
  "A1,Door drags,Hall,Harbour Joinery,Urgent,18/03/2027,Open,Plane it",
  "A2,Loose socket,Study,harbour  joinery,,,Closed,",
]
const snags = (count) => ["Snag,Trade", ...Array(count).fill("Touch up paint,Painter")]

async function projectOf(owner, ...records) {
  const projectId = await owner.createProject(...records)
  const send = (endpoint) => (lines, input?) =>
    owner.api.sendFile(endpoint, { projectId, ...input }, Buffer.from(lines.join("\n")))
  return {
    id: projectId,
    preview: send(endpoints.previewImport),
    import: send(endpoints.importSpreadsheet),
    records: async () => (await owner.pull(projectId)).records,
  }
}

describe("a preview", () => {
  test("says what would come in", async () => {
    const project = await projectOf(user)
    expect(await project.preview(LIST)).toMatchObject({
      itemCount: 2,
      firstItems: [{ row: 2, dueDate: "2027-03-18" }, { status: "accepted" }],
      newContractors: ["Harbour Joinery"],
      existingRows: [],
    })
  })

  test("saves nothing", async () => {
    const project = await projectOf(user)
    await project.preview(LIST)
    expect(await project.records()).toMatchObject({ items: [], contractors: [] })
  })
})

describe("an import", () => {
  test("adds each row as an item, numbered after the project's own", async () => {
    const project = await projectOf(user, newItem(7))
    await project.import(LIST)

    const { items, contractors } = await project.records()
    expect(items.toSorted((a, b) => a.number - b.number)).toMatchObject([
      { number: 7, imported: false },
      {
        number: 8,
        reference: "A1",
        description: "Door drags",
        location: "Hall",
        contractorId: contractors[0].id,
        priority: "critical",
        dueDate: "2027-03-18",
        status: "open",
        notes: "Plane it",
      },
      { number: 9, reference: "A2", contractorId: contractors[0].id, status: "accepted" },
    ])
  })

  test("shows in an item's history", async () => {
    const project = await projectOf(user)
    await project.import(snags(1))

    const records = await project.records()
    const history = historyOf({ ...records, item: records.items[0] }, { [user.id]: "Maya" })
    expect(history).toMatchObject([{ title: "Imported", by: "Maya" }])
  })

  test("finds a contractor by name or e-mail address, and makes no second one", async () => {
    const tiler = newContractor({ name: "Novák Tiling", contactEmail: "jan@example.com" })
    const project = await projectOf(user, tiler)
    await project.import(["Snag,Assignee", "Regrout,NOVAK TILING", "Reseal,Jan@example.com"])

    expect(await project.records()).toMatchObject({
      contractors: [{ id: tiler.id }],
      items: [{ contractorId: tiler.id }, { contractorId: tiler.id }],
    })
  })

  test("names the rows that it left out", async () => {
    const project = await projectOf(user)
    expect(await project.import(["Snag,Room", ",Hall", "Fix,Hall"])).toMatchObject({
      itemCount: 1,
      problems: [{ row: 2, message: "It has no description.", leftOut: true }],
    })
  })

  test("is refused while a question is open", async () => {
    const project = await projectOf(user)
    expect(await problemOf(project.import(["Snag,Due", "Fix,3/4/2027"]))).toEqual({
      code: "invalid",
      message: "Choose whether the Due column has the day or the month first, as in 3/4/2027.",
    })
  })

  test("follows the user's corrections", async () => {
    const project = await projectOf(user)
    const choices = { dateOrder: "month-first", fields: { B: "dueDate" } }
    await project.import(["Snag,When", "Fix,3/4/2027"], choices)
    expect((await project.records()).items).toMatchObject([{ dueDate: "2027-03-04" }])
  })

  test("takes text with a NUL in it", async () => {
    const project = await projectOf(user)
    await project.import(["Description,Location", "Door\0 drags,Hall"])
    expect((await project.records()).items).toMatchObject([{ description: "Door drags" }])
  })

  test("of too many rows is refused as too large", async () => {
    const project = await projectOf(user)
    expect(await problemOf(project.import(snags(30_000)))).toMatchObject({ code: "too_large" })
  })
})

describe("the same file again", () => {
  test("adds only its new rows", async () => {
    const project = await projectOf(user)
    await project.import(LIST)
    const again = await project.import([...LIST, "A3,Door drags,Hall"])
    expect(again).toMatchObject({ itemCount: 1, skippedCount: 2 })
  })

  test("adds every row if the user wants that", async () => {
    const project = await projectOf(user)
    await project.import(LIST)
    const again = await project.import(LIST, { skipExisting: false })
    expect(again).toMatchObject({ itemCount: 2, newContractorCount: 0 })
  })

  test("adds a third like row where the project has two", async () => {
    const project = await projectOf(user)
    await project.import(snags(2))
    expect(await project.import(snags(3))).toMatchObject({ itemCount: 1, skippedCount: 2 })
  })

  test("brings back a row whose item was deleted", async () => {
    const item = newItem(1, { description: "Fix", location: "Hall" })
    const project = await projectOf(user, item)
    await user.push(project.id, editOf(item, { deletedAt: new Date().toISOString() }))
    expect(await project.import(["Snag,Room", "Fix,Hall"])).toMatchObject({ itemCount: 1 })
  })

  test("sent at the same moment comes in once", async () => {
    const project = await projectOf(user)
    await Promise.all([project.import(LIST), project.import(LIST)])
    expect(await project.records()).toMatchObject({
      items: { length: 2 },
      contractors: { length: 1 },
    })
  })
})

describe("on the free plan", () => {
  test("an import can fill a project to 50 items", async () => {
    const project = await projectOf(await signIn(server), ...newItems(10))
    expect(await project.import(snags(40))).toMatchObject({ itemCount: 40 })
  })

  test("an import past 50 items saves nothing", async () => {
    const project = await projectOf(await signIn(server), ...newItems(10))
    const problem = await problemOf(project.import(snags(41)))

    expect(problem).toMatchObject({ code: "plan_limit", limit: "items" })
    expect(await project.records()).toMatchObject({ items: { length: 10 }, contractors: [] })
  })
})

describe("before any of the file is sent", async () => {
  const company = await createCompany(server, user)
  const projectId = await company.createProject()

  test.for([
    ["someone signed out", {}, 1000, 401],
    ["a stranger", (await signIn(server)).api.authorization, 1000, 403],
    ["a viewer", (await company.add("viewer")).api.authorization, 1000, 403],
    ["a file over 20 MB", user.api.authorization, 20 * 1024 * 1024 + 1, 413],
  ])("%s is refused", async ([, authorization, length, status]) => {
    const headers = { ...authorization, "Content-Length": length }
    const call = request(`${server.url}/api/projects/${projectId}/imports`, {
      method: "POST",
      headers,
    })
    call.flushHeaders()
    const [response] = await once(call, "response")
    call.destroy()

    expect(response.statusCode).toBe(status)
  })
})
