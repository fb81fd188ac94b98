import { finished } from "node:stream/promises"
import { ApiError, HTTP_STATUS } from "@fixvouch/api"
import type { ErrorRequestHandler } from "express"

export const answerError: ErrorRequestHandler = async (
  error: unknown,
  request,
  response,
  _next,
) => {
  const { problem } = asApiError(error)
  const status = HTTP_STATUS[problem.code]
  if (status >= 500) request.log.error({ err: error }, "A request failed")

  // Cutting the connection is the only way left to say that the answer is not whole.
  if (response.headersSent) return void response.destroy()
  // Hanging up on a proxy that is still sending would make it take this server for dead.
  if (!response.shouldKeepAlive) await finished(request.resume()).catch(() => {})

  if (problem.retryAfterSeconds) response.set("Retry-After", String(problem.retryAfterSeconds))
  // A file that could not be sent has set these headers already.
  response.type("json").set("Cache-Control", "no-store")
  response.status(status).json({ error: problem })
}

function asApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  if (error instanceof URIError) return new ApiError("invalid", "The address is not well formed.")
  if (error instanceof Error && "status" in error && [412, 416].includes(Number(error.status))) {
    return new ApiError("invalid", "The file does not meet the request's Range or If- header.")
  }
  return new ApiError("internal", "Something went wrong on the server. Try again in a moment.")
}
