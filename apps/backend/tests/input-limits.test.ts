import { randomBytes } from "node:crypto"
import { once } from "node:events"
import { request } from "node:http"
import { connect } from "node:net"
import { text } from "node:stream/consumers"
import { json } from "node:stream/consumers"
import { promisify } from "node:util"
import { gzipSync } from "node:zlib"
import { endpoints } from "@fixvouch/api"
import { expect, test } from "vitest"
import { newItem, newItems } from "./support/changes"
import { createCompany } from "./support/companies"
import { linkedProject, openLink } from "./support/contractor"
import { newEmail, signIn } from "./support/users"
import { problemOf, serverForFile } from "./support/vitest"

const KB = 1024
const MB = 1024 * KB

const server = await serverForFile()
const user = await signIn(server)
await server.makePro(user.email)
const sent = await linkedProject(user, { pin: "4821" })
const { projectId } = sent
const pushPath = `/projects/${projectId}/changes`

/** The server's refusal of a request of which `write` sends as much as it likes. */
async function refusalOf(path, headers, write) {
  const post = request(`${server.url}/api${path}`, {
    method: "POST",
    headers: { ...user.api.authorization, "Content-Type": "application/json", ...headers },
  })
  write(post)
  const [response] = await once(post, "response")
  const { error } = await json(response)
  post.destroy()
  return error.message
}

const BODIES = [
  ["JSON", "/sessions", 256 * KB, "256 KB"],
  ["a push", pushPath, 4 * MB, "4 MB"],
  ["a photo", `/media?projectId=${projectId}`, 15 * MB, "15 MB"],
  ["a spreadsheet", `/projects/${projectId}/imports`, 20 * MB, "20 MB"],
]

test.for(BODIES)("%s that says it is too large is refused unread", async ([, path, max, limit]) => {
  const message = await refusalOf(path, { "Content-Length": max + 1 }, (post) =>
    post.flushHeaders(),
  )
  expect(message).toBe(`That is too large. The limit is ${limit}.`)
})

test.for(BODIES)("%s that never ends is refused at the limit", async ([, path, max, limit]) => {
  const message = await refusalOf(path, {}, (post) => post.write(Buffer.alloc(max + 1)))
  expect(message).toBe(`That is too large. The limit is ${limit}.`)
})

test("a small gzip that unpacks past the limit is refused", async () => {
  const packed = gzipSync(Buffer.alloc(5 * MB))
  const headers = { "Content-Type": "application/gzip" }
  const message = await refusalOf(pushPath, headers, (post) => post.end(packed))
  expect(message).toBe("That is too large. The limit is 4 MB.")
})

// A proxy sends like this, and takes a server that hangs up on it for dead.
test("a caller that sends everything first and keeps no connection gets its refusal", async () => {
  const body = Buffer.alloc(20 * 1024 * 1024)
  const socket = connect(Number(server.variables.PORT), "127.0.0.1").on("error", () => {})
  const headers = ["Host: fixvouch", "Connection: close", `Content-Length: ${body.length}`]
  socket.write(["POST /api/media HTTP/1.1", ...headers, "", ""].join("\r\n"))
  await promisify(socket.write.bind(socket))(body)

  expect(await text(socket)).toMatch(/^HTTP\/1.1 400/)
})

test("a push of 3 MB is taken", async () => {
  const items = Array.from({ length: 300 }, (_, index) =>
    newItem(index + 10, { notes: randomBytes(5000).toString("hex") }),
  )
  expect((await user.push(projectId, ...items)).refusals).toEqual([])
})

test("a push of 2,001 changes is refused", async () => {
  const { message } = await problemOf(user.push(projectId, ...newItems(2001)))
  expect(message).toBe("A push can hold at most 2000 changes.")
})

test.for([
  ["application/json", '{"email":', "The request's body is not valid JSON."],
  ["application/json", '"text"', "The request's body must be a JSON object."],
  ["text/plain", "{}", "Content-Type must be application/json."],
])("a body of type %s that reads %s is refused", async ([type, body, message]) => {
  const headers = { "Content-Type": type }
  expect(await refusalOf("/companies", headers, (post) => post.end(body))).toBe(message)
})

const office = (join) => Promise.all(Array.from({ length: 50 }, join))

test("50 people at one IP address can sign in at once", async () => {
  expect(await office(() => signIn(server))).toHaveLength(50)
})

test("50 people at one IP address can give a link's PIN at once", async () => {
  expect(await office(() => openLink(sent, "4821"))).toHaveLength(50)
})

const company = await createCompany(server, user)
const exported = { projectId, format: "csv", filter: {}, today: "2027-03-03" }

test.for([
  { name: "photos today", max: 20_000, use: () => user.upload(projectId) },
  { name: "openings of this link", max: 1000, use: () => openLink(sent, "4821") },
  {
    name: "imports and exports",
    max: 200,
    use: () => user.api.fetchFile(endpoints.exportRegister, exported),
  },
  { name: "invitations today", max: 100, use: () => company.invite(newEmail(), "viewer") },
  { name: "new companies today", max: 20, use: () => createCompany(server, user, newEmail()) },
  { name: "codes from this network", max: 300, use: () => signIn(server) },
])("$name end at $max", async ({ name, max, use }) => {
  await use()
  await server.context.db.query("update rate_limits set points = $2 where starts_with(key, $1)", [
    name,
    max - 1,
  ])
  await use()
  expect(await problemOf(use())).toMatchObject({
    code: "rate_limited",
    message: expect.stringContaining(`Too many ${name}. Try again in `),
  })
})
