import { endpoints } from "@fixvouch/api"
import { beforeEach, describe, expect, test } from "vitest"
import { newItem, newItems, newPhoto, newProject } from "./support/changes"
import { createCompany } from "./support/companies"
import { sendWork } from "./support/sent-work"
import { signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const server = await serverForFile()
let admin, company, manager

beforeEach(async () => {
  admin = await signIn(server)
  company = await createCompany(server, admin)
  manager = await company.add("manager")
})

const useUpProjects = (user) => Promise.all([1, 2, 3].map(() => user.createProject()))

describe("a company's plan", () => {
  test("counts against its longest-standing admin", async () => {
    await company.setRole(manager, "admin")
    await useUpProjects(admin)
    expect(await problemOf(company.createProject())).toMatchObject({ limit: "projects" })
  })

  test("has no limits for any member while one admin subscribes", async () => {
    await useUpProjects(admin)
    await server.makePro((await company.add("admin")).email)
    const project = newProject({}, company.id)
    const { records } = await manager.push(project.id, project, ...newItems(51))
    expect(records.items).toHaveLength(51)
  })

  test("gains nothing from a manager's subscription", async () => {
    await useUpProjects(admin)
    await server.makePro(manager.email)
    expect(await problemOf(company.createProject())).toMatchObject({ limit: "projects" })
  })
})

describe("moving a personal project in", () => {
  const move = (user, projectId) =>
    user.api.call(endpoints.moveProject, { projectId, companyId: company.id })

  test("gives it to every member", async () => {
    const projectId = await manager.createProject(newItem(1))
    await move(manager, projectId)
    expect((await admin.pull(projectId)).records.items).toHaveLength(1)
  })

  test("reaches a device that had everything", async () => {
    const projectId = await manager.createProject()
    const { cursor } = await manager.pull(projectId)
    await move(manager, projectId)
    const [listing] = (await manager.overview()).projects
    expect(listing).toMatchObject({ role: "manager", project: { ownerId: company.id, version: 2 } })
    expect(listing.cursor).not.toBe(cursor)
  })

  test("can be repeated after a lost reply", async () => {
    const projectId = await manager.createProject()
    await move(manager, projectId)
    expect(await move(manager, projectId)).toEqual({ ok: true })
  })

  test("is not for a viewer", async () => {
    const viewer = await company.add("viewer")
    const problem = await problemOf(move(viewer, await viewer.createProject()))
    expect(problem.code).toBe("forbidden")
  })

  test("is only for the project's owner", async () => {
    const problem = await problemOf(move(admin, await manager.createProject()))
    expect(problem.code).toBe("forbidden")
  })

  test("into a full plan leaves the project personal", async () => {
    await useUpProjects(admin)
    const projectId = await manager.createProject()
    expect(await problemOf(move(manager, projectId))).toMatchObject({ limit: "projects" })
    expect((await manager.pull(projectId)).records.project.ownerType).toBe("user")
  })

  test("needs no room when it counts against the mover already", async () => {
    const [projectId] = await useUpProjects(admin)
    expect(await move(admin, projectId)).toEqual({ ok: true })
  })

  test("checks its items", async () => {
    await server.makePro(manager.email)
    const projectId = await manager.createProject(...newItems(51))
    expect(await problemOf(move(manager, projectId))).toMatchObject({ limit: "items" })
  })

  test("checks its photos", async () => {
    await server.makePro(manager.email)
    const item = newItem(1)
    const photos = Array.from({ length: 5 }, () => newPhoto(item.id))
    const projectId = await manager.createProject(item, ...photos)
    expect(await problemOf(move(manager, projectId))).toMatchObject({ limit: "photos" })
  })

  test("checks its links", async () => {
    const full = await company.createProject()
    await Promise.all([1, 2, 3].map(() => sendWork(admin, full)))
    const projectId = await manager.createProject()
    await sendWork(manager, projectId)
    expect(await problemOf(move(manager, projectId))).toMatchObject({ limit: "links" })
  })
})
