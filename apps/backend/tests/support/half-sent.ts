import { once } from "node:events"
import { request } from "node:http"
import { json } from "node:stream/consumers"
import { jpeg } from "./images"
import type { TestUser } from "./users"

/** Resolves once the server is taking in an upload of which only half has been sent. */
export async function halfSentUpload({ url }: { url: string }, user: TestUser, projectId: string) {
  const bytes = await jpeg()
  const upload = request(`${url}/api/media?projectId=${projectId}`, {
    method: "POST",
    headers: { ...user.api.authorization, "Content-Length": bytes.length, Expect: "100-continue" },
  })
  const answer = once(upload, "response").then(
    ([response]) => json(response),
    () => "no answer",
  )
  await once(upload, "continue")
  upload.write(bytes.subarray(0, bytes.length / 2))
  return { answer, finish: () => upload.end(bytes.subarray(bytes.length / 2)) }
}
