import { once } from "node:events"
import { createServer } from "node:http"
import { buffer } from "node:stream/consumers"
import axios from "axios"
import { onTestFinished } from "vitest"
import { createApi } from "../src"

/** A client, and a server for this test that notes each request and then calls `answer`. */
export async function serve(answer, token?) {
  const requests = []
  const server = createServer(async (request, response) => {
    const { method, url, headers } = request
    requests.push({ method, url, headers, body: await buffer(request) })
    answer(response)
  })
  await once(server.listen(0, "127.0.0.1"), "listening")
  onTestFinished(() => server.close().closeAllConnections())

  const http = axios.create({ baseURL: `http://127.0.0.1:${server.address().port}`, proxy: false })
  return { api: createApi({ http, token }), http, requests }
}

export function reply(status, type, body) {
  return (response) => response.writeHead(status, { "Content-Type": type }).end(body)
}

export function json(status, body) {
  return reply(status, "application/json", JSON.stringify(body))
}
