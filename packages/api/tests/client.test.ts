import { gunzipSync } from "node:zlib"
import { describe, expect, test } from "vitest"
import { ApiError, endpoints, hasCode } from "../src"
import { done } from "../src/endpoint"
import { json, reply, serve } from "./local-server"

const OK = json(200, { ok: true })
const OFFLINE = { code: "offline", message: "You're offline – try again when connected" }

const route = (method, more?) => ({ method, path: "/things/:id", output: done, ...more })

describe("a request", () => {
  async function sentBy(call, token?) {
    const { api, requests } = await serve(OK, token)
    await call(api)
    return requests[0]
  }

  test("by GET has its input in the path and the query", async () => {
    const { url } = await sentBy((api) => api.call(route("get"), { id: "a/b", cursor: "1&2" }))
    expect(url).toBe("/api/things/a%2Fb?cursor=1%262")
  })

  test("by POST has the rest of its input as JSON", async () => {
    const { body } = await sentBy((api) => api.call(route("post"), { id: "a", name: "Café" }))
    expect(body.toString()).toBe('{"name":"Café"}')
  })

  test("is packed where the endpoint says so", async () => {
    const sent = await sentBy((api) => api.call(route("post", { gzip: true }), { id: "a", n: 1 }))
    expect(sent.headers["content-type"]).toBe("application/gzip")
    expect(gunzipSync(sent.body).toString()).toBe('{"n":1}')
  })

  test.each([
    ["secret", "Bearer secret"],
    [undefined, undefined],
  ])("with the token %s has the authorization %s", async (token, authorization) => {
    const { headers } = await sentBy((api) => api.call(endpoints.signOut, {}), token)
    expect(headers.authorization).toBe(authorization)
  })

  test("with a file has the rest of its input in the query", async () => {
    const input = { id: "a", fields: { B: null } }
    const { url } = await sentBy((api) => api.sendFile(route("post"), input, new Uint8Array(1)))
    expect(decodeURIComponent(url)).toBe('/api/things/a?input={"fields":{"B":null}}')
  })

  test("with a view on a larger buffer sends only the view", async () => {
    const view = new Uint8Array([1, 2, 3, 4]).subarray(1, 3)
    const { body } = await sentBy((api) => api.sendFile(route("post"), { id: "a" }, view))
    expect([...body]).toEqual([2, 3])
  })
})

describe("an answer", () => {
  test("can have fields that a newer server added", async () => {
    const { api } = await serve(json(200, { ok: true, added: 1 }))
    expect(await api.call(endpoints.signOut, {})).toEqual({ ok: true })
  })

  test("to a download is the file's bytes", async () => {
    const { api } = await serve(reply(200, "image/jpeg", Buffer.from([0xff, 0xd8, 7])))
    expect(await api.downloadImage("key", "thumb")).toEqual(new Uint8Array([0xff, 0xd8, 7]))
  })
})

describe.each([
  ["a call", (api) => api.call(endpoints.signOut, {})],
  ["an upload", (api) => api.uploadImage({ projectId: "a" }, new Uint8Array(1))],
  ["a photo's download", (api) => api.downloadImage("key", "thumb")],
  ["an export", (api) => api.fetchFile(endpoints.exportRegister, { projectId: "a" })],
])("%s", (_, call) => {
  test("throws the server's refusal, with its details", async () => {
    const error = { code: "rate_limited", message: "Try again soon.", retryAfterSeconds: 60 }
    const { api } = await serve(json(429, { error }))
    await expect(call(api)).rejects.toHaveProperty("problem", error)
  })

  test.each([
    ["a Wi-Fi login page", reply(200, "text/html", "<h1>Welcome to Site Wi-Fi</h1>")],
    ["a proxy's error page", reply(502, "text/html", "<h1>Bad Gateway</h1>")],
    ["a 401 that is not the server's", json(401, { error: "Log in to the network" })],
    ["a 404 that is not the server's", reply(404, "text/html", "<h1>Not Found</h1>")],
    ["JSON of another shape", json(200, { captive: true })],
    ["a cut connection", (response) => response.destroy()],
  ])("takes %s for being offline", async (_, answer) => {
    const { api } = await serve(answer)
    await expect(call(api)).rejects.toHaveProperty("problem", OFFLINE)
  })

  test.each([
    ["before the answer", () => {}],
    ["in the middle of the answer", (response) => response.write("PK")],
  ])("gives up on a connection that hangs %s", async (_, answer) => {
    const { api, http } = await serve(answer)
    // Shortens the client's own time limit. Without one, the test would hang too.
    http.interceptors.request.use((request) => ({ ...request, timeout: request.timeout && 50 }))
    await expect(call(api)).rejects.toHaveProperty("problem", OFFLINE)
  })
})

test.each([
  [new ApiError("forbidden", "No."), true],
  [new ApiError("conflict", "Too late."), false],
  [new Error("forbidden"), false],
])("whether %s has the code forbidden is %s", (error, expected) => {
  expect(hasCode(error, "forbidden")).toBe(expected)
})
