import { readdir } from "node:fs/promises"
import { endpoints } from "@fixvouch/api"
import { personName } from "@fixvouch/domain"
import { beforeEach, expect, onTestFinished, test } from "vitest"
import { newItem, newPhoto } from "./support/changes"
import { createCompany } from "./support/companies"
import { openLink } from "./support/contractor"
import { jpeg } from "./support/images"
import { sendWork } from "./support/sent-work"
import { startTestServer } from "./support/test-server"
import { newEmail, signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const server = await serverForFile()
let user

beforeEach(async () => {
  user = await signIn(server)
})

const deleteAccount = ({ api }, confirmation = "DELETE") =>
  api.call(endpoints.deleteAccount, { confirmation })

async function purge({ moveClock, runJobs }) {
  moveClock({ days: 2 })
  await runJobs()
}

/** The user as a manager in someone else's company, which has one project. */
async function joinCompany() {
  const admin = await signIn(server)
  const company = await createCompany(server, admin)
  await company.add("manager", user)
  return { admin, company, projectId: await company.createProject() }
}

test("without the typed word, the account stays", async () => {
  expect((await problemOf(deleteAccount(user, "yes"))).message).toBe("Type DELETE to confirm.")
  expect((await user.overview()).account.id).toBe(user.id)
})

test("her other phone is told at once", async () => {
  const otherPhone = await signIn(server, user.email)
  await deleteAccount(user)
  expect(await problemOf(otherPhone.overview())).toMatchObject({ code: "account_deleted" })
})

test("a phone that connects only after the purge is still told", async () => {
  const otherPhone = await signIn(server, user.email)
  await deleteAccount(user)
  await purge(server)
  expect(await problemOf(otherPhone.overview())).toMatchObject({ code: "account_deleted" })
})

test("the links that she shared for a company are revoked at once", async () => {
  const { admin, projectId } = await joinCompany()
  await sendWork(user, projectId)
  await deleteAccount(user)
  const links = await admin.api.call(endpoints.listLinks, { projectId })
  expect(links).toMatchObject([{ state: "revoked" }])
})

test("a former member's link ends with the company", async () => {
  const { admin, company, projectId } = await joinCompany()
  const shared = await sendWork(user, projectId)
  await company.remove(user, false)
  await deleteAccount(admin)
  expect(await problemOf(openLink(shared))).toMatchObject({ code: "link_inactive" })
})

test("her company work is credited to a former member", async () => {
  const { admin, projectId } = await joinCompany()
  const { records } = await user.push(projectId, newItem(1))
  await deleteAccount(user)
  const [{ people }] = (await admin.overview()).projects
  expect(personName(people, records.items[0].createdBy)).toBe("Former member")
})

test("her company photos outlast the purge", async () => {
  const { admin, projectId } = await joinCompany()
  const item = newItem(1)
  const remoteKey = await user.upload(projectId)
  await user.push(projectId, item, newPhoto(item.id, { remoteKey }))
  await deleteAccount(user)
  await purge(server)
  expect((await admin.pull(projectId)).records.photos).toMatchObject([{ remoteKey }])
  expect((await storedFiles(server)).filter((name) => name.includes(remoteKey))).toHaveLength(3)
})

test("the last admin of a company with other members hands over first", async () => {
  const { admin, company } = await joinCompany()
  expect((await problemOf(deleteAccount(admin))).message).toBe(
    "You are the only admin of Keel Construction. Make someone else an admin first.",
  )
  await company.setRole(user, "admin")
  expect(await deleteAccount(admin)).toEqual({ ok: true })
})

test("of a company's two admins who delete their accounts at once, one is refused", async () => {
  const { admin, company } = await joinCompany()
  const second = await company.add("admin")
  const outcomes = await Promise.allSettled([deleteAccount(admin), deleteAccount(second)])
  expect(outcomes.filter(({ reason }) => reason?.problem.code === "conflict")).toHaveLength(1)
})

test("nobody can join a company that is going with her", async () => {
  const email = newEmail()
  await (await createCompany(server, user)).invite(email, "admin")
  await deleteAccount(user)
  expect((await (await signIn(server, email)).overview()).account.invitations).toEqual([])
})

test("the same address can sign up again, and finds nothing", async () => {
  await joinCompany()
  await user.createProject()
  await server.makePro(user.email)
  await deleteAccount(user)
  expect(await (await signIn(server, user.email)).overview()).toMatchObject({
    account: { isPro: false, companies: [] },
    projects: [],
  })
})

test("two days later, no row or file of the account is left", async () => {
  const ownServer = await startTestServer()
  onTestFinished(() => ownServer.stop())
  const owner = await signIn(ownServer)
  await useEverything(ownServer, owner)
  expect(await storedFiles(ownServer)).not.toEqual([])

  await deleteAccount(owner)
  await purge(ownServer)

  expect(await storedFiles(ownServer)).toEqual([])
  expect(await storedRows(ownServer)).toEqual([
    { table: "sessions", tokenHash: expect.any(String), userId: null, expiresAt: null },
    // Of the user, the company and the two projects.
    ...Array(4).fill({ table: "purged_ids", idHash: expect.any(Buffer) }),
  ])
})

async function useEverything(ownServer, owner) {
  await ownServer.makePro(owner.email)
  const company = await createCompany(ownServer, owner)
  await company.invite(newEmail(), "viewer")
  for (const ownerId of [owner.id, company.id]) {
    const { remoteKey: logoKey } = await owner.api.uploadImage(
      { brandOwnerId: ownerId },
      await jpeg(),
    )
    await owner.api.call(endpoints.saveBranding, { ownerId, name: "Keel", color: null, logoKey })
  }
  for (const projectId of [await owner.createProject(), await company.createProject()]) {
    const item = newItem(1)
    await owner.push(
      projectId,
      item,
      newPhoto(item.id, { remoteKey: await owner.upload(projectId) }),
    )
    await owner.upload(projectId)
    const { url, itemId } = await sendWork(owner, projectId)
    const contractor = await openLink({ url })
    await contractor.submit(itemId, { photoKeys: [await contractor.upload(itemId)] })
  }
}

async function storedFiles({ context }) {
  const names = await readdir(context.mediaDir, { recursive: true })
  return names.filter((name) => name.endsWith(".jpg"))
}

/** Every row of every table, but for the server's notes on its own migrations and jobs. */
async function storedRows({ context: { db } }) {
  const tables = await db.query(
    `select tablename as name from pg_tables
     where schemaname = 'public' and tablename not in ('migrations', 'jobs') order by name desc`,
  )
  const rows = tables.map(({ name }) => db.query(`select '${name}' as "table", * from ${name}`))
  return (await Promise.all(rows)).flat()
}
