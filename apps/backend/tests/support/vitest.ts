import { ApiError } from "@fixvouch/api"
import { afterAll } from "vitest"
import { startTestServer } from "./test-server"

/** A server for one test file. */
export async function serverForFile(...options: Parameters<typeof startTestServer>) {
  const server = await startTestServer(...options)
  afterAll(() => server.stop())
  return server
}

/** Why the server refused a call. It fails the test if the call succeeds. */
export async function problemOf(call: Promise<unknown>) {
  const outcome = await call.catch((error: unknown) => error)
  if (outcome instanceof ApiError) return outcome.problem
  throw new Error("Expected the server to refuse the call", { cause: outcome })
}
