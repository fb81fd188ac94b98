import { once } from "node:events"
import { readdir } from "node:fs/promises"
import { request } from "node:http"
import { mediaPath } from "@fixvouch/api"
import sharp from "sharp"
import { expect, test } from "vitest"
import { newItem, newPhoto } from "./support/changes"
import { jpeg, picture } from "./support/images"
import { signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const server = await serverForFile()
const user = await signIn(server)
const item = newItem(1)
const projectId = await user.createProject(item)

const upload = (bytes) => user.api.uploadImage({ projectId }, bytes)
const download = (key, size = "full", by = user) =>
  fetch(server.url + mediaPath(key, size), { headers: by.api.authorization })

async function storedAs(bytes, size?) {
  const response = await download((await upload(bytes)).remoteKey, size)
  return sharp(await response.arrayBuffer()).metadata()
}

async function filesOf(key) {
  const files = await readdir(server.context.mediaDir, { recursive: true })
  return files.filter((file) => file.includes(key))
}

test.for([
  ["full", 2048],
  ["print", 800],
  ["thumb", 320],
])("a large photo's %s size is %i px on its long edge", async ([size, width]) => {
  expect(await storedAs(await jpeg(4000, 3000), size)).toMatchObject({ format: "jpeg", width })
})

test("a small photo is not enlarged", async () => {
  expect(await upload(await jpeg(300, 200))).toMatchObject({ width: 300, height: 200 })
})

test("a photo taken sideways is stored upright", async () => {
  const sideways = await picture(640, 480).withMetadata({ orientation: 6 }).jpeg().toBuffer()
  expect(await storedAs(sideways)).toMatchObject({ width: 480, height: 640 })
})

test("a photo's location is dropped", async () => {
  const gps = { IFD3: { GPSLatitudeRef: "N", GPSLatitude: "51/1 30/1 0/1" } }
  expect((await storedAs(await picture().withExif(gps).jpeg().toBuffer())).exif).toBeUndefined()
})

test.for([
  ["text", Buffer.from("not a photo")],
  ["an empty file", Buffer.alloc(0)],
  ["an SVG", Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>')],
  ["half a JPEG", (await jpeg(2000, 1500)).subarray(0, 4000)],
])("%s is refused as not a photo", async ([, bytes]) => {
  expect((await problemOf(upload(bytes))).code).toBe("not_an_image")
})

test("a file over 15 MB is refused", async () => {
  expect(await problemOf(upload(Buffer.alloc(16 * 1024 * 1024)))).toEqual({
    code: "too_large",
    message: "That is too large. The limit is 15 MB.",
  })
})

test("an image over 64 megapixels is refused", async () => {
  const { message } = await problemOf(upload(await jpeg(9000, 8000)))
  expect(message).toBe("A photo can have at most 64 megapixels.")
})

test("a stranger is refused before the body is sent", async () => {
  const url = `${server.url}/api/media?projectId=${projectId}`
  const unfinished = request(url, { method: "POST", headers: { "Content-Length": 1000 } })
  unfinished.flushHeaders()
  const [response] = await once(unfinished, "response")
  unfinished.destroy()
  expect(response.statusCode).toBe(401)
})

test("knowing a key does not let a stranger see the photo", async () => {
  const response = await download(await user.upload(projectId), "full", await signIn(server))
  expect(response.status).toBe(404)
})

test("an upload that no record names yet survives the sweep", async () => {
  const key = await user.upload(projectId)
  server.moveClock({ days: 30 })
  await server.runJobs()
  expect(await filesOf(key)).toHaveLength(3)
})

test("an upload that no record ever names is swept", async () => {
  const key = await user.upload(projectId)
  server.moveClock({ days: 32 })
  await server.runJobs()
  expect(await filesOf(key)).toEqual([])
})

test("a deleted photo's file is kept, so that it can be restored", async () => {
  const remoteKey = await user.upload(projectId)
  await user.push(projectId, newPhoto(item.id, { remoteKey, deletedAt: new Date().toISOString() }))
  server.moveClock({ days: 32 })
  await server.runJobs()
  expect(await filesOf(remoteKey)).toHaveLength(3)
})
