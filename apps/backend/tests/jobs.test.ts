import { EventEmitter, once } from "node:events"
import { mkdir, rm } from "node:fs/promises"
import { expect, onTestFinished, test, vi } from "vitest"
import { scheduleJobs } from "../src/jobs/schedule"
import { fileName } from "../src/media/files"
import { newItem, newPhoto } from "./support/changes"
import { linkedProject, openLink } from "./support/contractor"
import { holdLock } from "./support/locks"
import { signIn } from "./support/users"
import { serverForFile } from "./support/vitest"

const server = await serverForFile()

async function userWithDigestDue() {
  const user = await signIn(server)
  const sent = await linkedProject(user)
  await (await openLink(sent)).submit(sent.itemIds[0])
  server.moveClock({ minutes: 1 })
  return user
}

/** A sweep that has failed at an upload's last file, because a folder has taken its place. */
async function sweepCutShort() {
  const user = await signIn(server)
  const item = newItem(1)
  const projectId = await user.createProject(item)
  const remoteKey = await user.upload(projectId)
  const obstacle = `${server.context.mediaDir}/${fileName(remoteKey, "thumb")}`
  const clearObstacle = () => rm(obstacle, { recursive: true, force: true })
  onTestFinished(clearObstacle)
  await clearObstacle()
  await mkdir(obstacle)

  server.moveClock({ days: 32 })
  await server.runJobs()
  return { clearObstacle, nameIt: () => user.push(projectId, newPhoto(item.id, { remoteKey })) }
}

test("a job that several processes find due runs once", async () => {
  const { email } = await userWithDigestDue()
  await Promise.all([server.runJobs(), server.runJobs(), server.runJobs()])
  const subjects = server.inbox.mailsTo(email).map((mail) => mail.subject)
  expect(subjects.slice(1)).toEqual(["1 new submission to review"])
})

test("a job that fails is still due", async () => {
  const { clearObstacle } = await sweepCutShort()
  const leftToDo = () => server.context.db.query("table discarded_media")
  expect(await leftToDo()).toHaveLength(1)

  await clearObstacle()
  await server.runJobs()
  expect(await leftToDo()).toEqual([])
})

test("a job whose connections end, as when its process dies, is still due", async () => {
  const user = await signIn(server)
  const { projectId } = await linkedProject(user, { items: 1, days: 1 })
  const lock = await holdLock(server, "lock table link_items in share mode")
  server.moveClock({ days: 2 })
  const dying = server.runJobs()
  await lock.halts(1)
  await lock.cutOtherConnections()
  await lock.release()
  await dying

  await server.runJobs()
  expect((await user.pull(projectId)).records.items).toMatchObject([{ status: "open" }])
})

test("a link expires on time while another job waits for the mail server", async () => {
  const user = await userWithDigestDue()
  const { projectId } = await linkedProject(user, { items: 1, days: 1 })
  const mailServer = new EventEmitter()
  const sendMail = vi.fn(() => once(mailServer, "answer"))
  vi.useFakeTimers({ toFake: ["setInterval", "clearInterval"] })
  const stop = scheduleJobs({ ...server.context, sendMail })
  onTestFinished(async () => {
    mailServer.emit("answer")
    await stop()
    vi.useRealTimers()
  })
  vi.advanceTimersToNextTimer()
  await vi.waitFor(() => expect(sendMail).toHaveBeenCalled(), 20_000)

  server.moveClock({ days: 2 })
  await vi.waitFor(async () => {
    vi.advanceTimersToNextTimer()
    expect((await user.pull(projectId)).records.items).toMatchObject([{ status: "open" }])
  }, 20_000)
})

test("no record can name an upload that a sweep has begun to remove", async () => {
  const { nameIt } = await sweepCutShort()
  expect((await nameIt()).refusals).toMatchObject([{ code: "file_missing" }])
})
