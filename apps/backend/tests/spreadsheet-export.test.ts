import { endpoints } from "@fixvouch/api"
import { expect, test } from "vitest"
import { newContractor, newItem, newProject } from "./support/changes"
import { createCompany } from "./support/companies"
import { signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const server = await serverForFile()
const user = await signIn(server)
await server.makePro(user.email)

const contractor = newContractor({ name: "Łukasz" })
const values = {
  description: "=5 m² to repaint",
  location: "Hélène's room",
  priority: "high",
  dueDate: "2027-03-04",
  notes: 'Two coats,\n"warm white"',
}
const company = await createCompany(server, user)
const projectId = await company.createProject(
  contractor,
  newItem(2, { ...values, contractorId: contractor.id }),
  newItem(1),
  newItem(3, { deletedAt: new Date().toISOString() }),
)

const INPUT = { projectId, format: "csv", filter: {}, today: "2027-03-05" }
const exportOf = (input, by = user) =>
  by.api.fetchFile(endpoints.exportRegister, { ...INPUT, ...input })

async function numbersIn(file) {
  return (
    Buffer.from(await file)
      .toString()
      .match(/^\d+/gm) ?? []
  )
}

test("an export lists the items by number, without the deleted ones", async () => {
  expect(await numbersIn(exportOf({}))).toEqual(["1", "2"])
})

test("an export follows the register's filter", async () => {
  expect(await numbersIn(exportOf({ filter: { search: "tile" } }))).toEqual(["1"])
})

test.for([
  ["2027-03-04", []],
  ["2027-03-05", ["2"]],
])("the user's own day, %s, decides what is overdue", async ([today, numbers]) => {
  expect(await numbersIn(exportOf({ filter: { overdue: true }, today }))).toEqual(numbers)
})

test.for(["csv", "xlsx"])(
  "an export as %s imports into another project unchanged",
  async (format) => {
    const file = await exportOf({ format, filter: { priorities: ["high"] } })
    const otherId = await user.createProject()
    await user.api.sendFile(endpoints.importSpreadsheet, { projectId: otherId }, file)

    const { records } = await user.pull(otherId)
    expect(records).toMatchObject({ items: [values], contractors: [{ name: "Łukasz" }] })
  },
)

test("a project knows the rows of its own export", async () => {
  const preview = await user.api.sendFile(
    endpoints.previewImport,
    { projectId },
    await exportOf({}),
  )
  expect(preview).toMatchObject({ itemCount: 0, existingRows: [2, 3] })
})

test("a viewer can export", async () => {
  expect(await numbersIn(exportOf({}, await company.add("viewer")))).toEqual(["1", "2"])
})

test("a stranger cannot export", async () => {
  expect(await problemOf(exportOf({}, await signIn(server)))).toMatchObject({ code: "forbidden" })
})

test("a project's name cannot break the file's name or its header", async () => {
  const project = newProject({ name: '../"Quay"\r\nX: 1' })
  await user.push(project.id, project)

  const response = await fetch(`${server.url}/api/projects/${project.id}/exports`, {
    method: "POST",
    headers: { ...user.api.authorization, "Content-Type": "application/json" },
    body: JSON.stringify(INPUT),
  })
  expect(response.headers.get("Content-Disposition")).toBe(
    'attachment; filename="Quay X 1 punch list 2027-03-05.csv"',
  )
})
