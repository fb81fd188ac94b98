import { rm, writeFile } from "node:fs/promises"
import { endpoints } from "@fixvouch/api"
import sharp from "sharp"
import { afterAll, describe, expect, test } from "vitest"
import { newItem, newPhoto } from "./support/changes"
import { administer } from "./support/database"
import { halfSentUpload } from "./support/half-sent"
import { startInbox } from "./support/inbox"
import { holdLock, MID_PUSH } from "./support/locks"
import { hostForFile } from "./support/server-process"
import { anonymousApi, newEmail, signIn } from "./support/users"
import { problemOf } from "./support/vitest"

const host = await hostForFile()
const start = () => host.start({ preload: "faulty-volume.ts" })
let server = await start()

async function site() {
  const user = await signIn(host)
  const projectId = await user.createProject()
  let number = 0
  return {
    user,
    projectId,
    /** Uploads a photo and pushes it with a new item. Returns the photo's key. */
    record: async () => {
      const item = newItem(++number)
      const remoteKey = await user.upload(projectId)
      await user.push(projectId, item, newPhoto(item.id, { remoteKey }))
      return remoteKey
    },
    /** The keys of the project's photos. It fails on a file that is missing or not whole. */
    wholePhotos: async () => {
      const keys = (await user.pull(projectId)).records.photos.map((photo) => photo.remoteKey)
      for (const key of keys) await sharp(await user.api.downloadImage(key, "thumb")).stats()
      return keys
    },
  }
}

async function withVolumeFault(fault, work) {
  const marker = `${host.variables.MEDIA_DIR}/${fault}`
  await writeFile(marker, "")
  return work().finally(() => rm(marker))
}

describe("a server that is killed", () => {
  test("amid uploads and pushes keeps all that it acknowledged", async () => {
    const { record, wholePhotos } = await site()
    const acknowledged = []
    async function recordUntilKilled() {
      for (;;) if (acknowledged.push(await record()) === 20) await server.kill()
    }
    await Promise.allSettled(Array.from({ length: 8 }, recordUntilKilled))

    server = await start()
    expect(acknowledged.length).toBeGreaterThanOrEqual(20)
    expect(await wholePhotos()).toEqual(expect.arrayContaining(acknowledged))
  })

  test("halfway through a push keeps no part of it", async () => {
    const { user, projectId, record } = await site()
    const lock = await holdLock(host, MID_PUSH)
    const problem = problemOf(record())
    await lock.halts(1)
    await server.kill()
    await lock.release()

    server = await start()
    expect((await problem).code).toBe("offline")
    expect((await user.pull(projectId)).records).toMatchObject({ items: [], photos: [] })
  })

  test("halfway through taking in or writing a photo gives out no key to it", async () => {
    const { user, projectId, record, wholePhotos } = await site()
    const arriving = await halfSentUpload(host, user, projectId)
    expect((await withVolumeFault("crash", () => problemOf(record()))).code).toBe("offline")
    expect(await arriving.answer).toBe("no answer")

    await server.exitCode
    server = await start()
    const key = await record()
    expect(await wholePhotos()).toEqual([key])
  })
})

describe("the database", () => {
  const outage = {
    code: "unavailable",
    message: "The server cannot reach its database. Try again in a moment.",
  }
  const allowConnections = (allow) =>
    administer(`alter database ${host.database.name} allow_connections ${allow}`)

  async function whileDown(work) {
    const connection = await holdLock(host, "select")
    await allowConnections(false)
    await connection.cutOtherConnections()
    return work().finally(() => allowConnections(true))
  }

  test("cut off halfway through a push, asks for it again and then takes it", async () => {
    const { record, wholePhotos } = await site()
    const lock = await holdLock(host, MID_PUSH)
    const problem = problemOf(record())
    await lock.halts(1)
    await lock.cutOtherConnections()
    await lock.release()

    expect(await problem).toEqual(outage)
    const key = await record()
    expect(await wholePhotos()).toEqual([key])
  })

  test.for([
    ["a pull", ({ user, projectId }) => user.pull(projectId)],
    ["an upload", ({ user, projectId }) => user.upload(projectId)],
    ["a sign-in", () => signIn(host)],
  ])("is named to %s while it is down, and serves it afterwards", async ([, call]) => {
    const ready = await site()
    expect(await whileDown(() => problemOf(call(ready)))).toEqual(outage)
    await expect(call(ready)).resolves.toBeDefined()
  })

  test("fails the health check only while it is down", async () => {
    const health = async () => (await fetch(`${host.url}/health`)).status
    expect([await whileDown(health), await health()]).toEqual([503, 200])
  })
})

describe("a full media volume", () => {
  test("refuses a photo, and takes it once there is room", async () => {
    const { record, wholePhotos } = await site()
    expect(await withVolumeFault("full", () => problemOf(record()))).toEqual({
      code: "unavailable",
      message: "The server could not store the photo. Try again later.",
    })
    const key = await record()
    expect(await wholePhotos()).toEqual([key])
  })

  test("is left with no file of a refused photo", async () => {
    const { record } = await site()
    const before = await host.storedFiles()
    await withVolumeFault("full", () => problemOf(record()))
    expect(await host.storedFiles()).toEqual(before)
  })
})

describe("a mail server that is down", () => {
  afterAll(() => host.inbox.stop())

  test("is named to whoever asks for a code, who gets one once it is back", async () => {
    const email = newEmail()
    await host.inbox.stop()
    expect(await problemOf(anonymousApi(host).call(endpoints.requestCode, { email }))).toEqual({
      code: "unavailable",
      message: "The e-mail could not be sent. Try again in a few minutes.",
    })

    host.inbox = await startInbox(host.inbox.port)
    expect((await signIn(host, email)).email).toBe(email)
  })
})
