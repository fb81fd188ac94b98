import { endpoints } from "@fixvouch/api"
import { describe, expect, test } from "vitest"
import { newContractor, newItem, newPhoto } from "./support/changes"
import { contractorBrowser, linkedProject, openLink, sendLink } from "./support/contractor"
import { freePort } from "./support/environment"
import { halfSentUpload } from "./support/half-sent"
import { hostForFile, spawnServer } from "./support/server-process"
import { signIn } from "./support/users"
import { problemOf } from "./support/vitest"

const host = await hostForFile()

async function startOnOwnPort() {
  const port = await freePort()
  return { ...host, ...(await host.start({ port })), url: `http://127.0.0.1:${port}` }
}

// Both meet the empty database at once. A migration that ran twice would stop one of them.
const [first, second] = await Promise.all([host.start(), startOnOwnPort()])

test("a missing setting is named at start", async () => {
  const server = spawnServer({ ...host.variables, MEDIA_DIR: undefined })
  expect(await server.exitCode).toBe(1)
  expect(JSON.parse(server.output()).msg).toBe(
    "MEDIA_DIR must be the folder that holds the photos.",
  )
})

test("a database that cannot be reached at start is logged without its password", async () => {
  const DATABASE_URL = `postgres://fixvouch:swordfish@127.0.0.1:${await freePort()}/fixvouch`
  const server = spawnServer({ ...host.variables, DATABASE_URL })
  expect(await server.exitCode).toBe(1)
  expect(server.output()).toContain("ECONNREFUSED")
  expect(server.output()).not.toContain("swordfish")
})

test("no receipt is confirmed, not even the fake store's", async () => {
  const { api } = await signIn(host)
  const receipt = "fake 1 2100-01-01T00:00:00.000Z true"
  const { message } = await problemOf(api.call(endpoints.submitReceipt, { receipt }))
  expect(message).toBe("The store did not confirm this purchase.")
})

test("a shutdown takes no new request, and lets an upload finish", async () => {
  const server = await startOnOwnPort()
  const user = await signIn(server)
  const upload = await halfSentUpload(server, user, await user.createProject())

  const exitCode = server.kill("SIGTERM")
  await server.logs("FixVouch is stopping")
  await expect(fetch(`${server.url}/health`)).rejects.toThrow("fetch failed")
  upload.finish()

  expect(await upload.answer).toMatchObject({ width: 640 })
  expect(await exitCode).toBe(0)
})

describe("two processes on one database and volume", () => {
  async function userOfBoth() {
    const onFirst = await signIn(host)
    return [onFirst, await signIn(second, onFirst.email)]
  }

  test("pass the main job, each taking every other step", async () => {
    const [onFirst, onSecond] = await userOfBoth()
    const [contractor, item] = [newContractor(), newItem(1)]
    const projectId = await onFirst.createProject(contractor, item)
    const before = await onSecond.upload(projectId)
    await onFirst.push(projectId, newPhoto(item.id, { remoteKey: before }))
    const work = { projectId, contractorId: contractor.id, itemIds: [item.id], pin: "4821" }

    const pageOnFirst = await openLink(await sendLink(onSecond, work), "4821")
    expect(await pageOnFirst.photoStatus(before)).toBe(200)
    const after = await pageOnFirst.upload(item.id)
    const submissionId = await pageOnFirst.submit(item.id, { photoKeys: [after] })

    await expect(onSecond.api.downloadImage(after, "full")).resolves.toBeInstanceOf(Uint8Array)
    const decision = { projectId, submissionId, decision: "accepted" }
    await onSecond.api.call(endpoints.decideSubmission, decision)
    expect((await onFirst.pull(projectId)).records.items).toMatchObject([{ status: "accepted" }])
  })

  test("give no item number twice", async () => {
    const users = await userOfBoth()
    const projectId = await users[0].createProject()
    await Promise.all(
      [...users, ...users, ...users].map((user) => user.push(projectId, newItem(1))),
    )

    const { items } = (await users[0].pull(projectId)).records
    expect(new Set(items.map((item) => item.number))).toEqual(new Set([1, 2, 3, 4, 5, 6]))
  })

  test("share one count of wrong PINs", async () => {
    const { url } = await linkedProject(await signIn(host), { pin: "4821" })
    const codes = []
    for (const { url: origin } of [host, second, host, second, host]) {
      const browser = contractorBrowser({ url: url.replace(host.url, origin) })
      codes.push((await problemOf(browser.open("0000"))).code)
    }
    expect(codes).toEqual(["wrong_pin", "wrong_pin", "wrong_pin", "wrong_pin", "link_locked"])
  })
})

test("the log is one JSON object a line", async () => {
  await fetch(`${host.url}/health?who=me`)
  await first.logs("/health")
  const lines = first.output().trim().split("\n")
  expect(lines.map((line) => JSON.parse(line))).toContainEqual(
    expect.objectContaining({ req: { method: "GET", path: "/health" }, res: { statusCode: 200 } }),
  )
})
