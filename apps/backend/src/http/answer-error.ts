import { ApiError, HTTP_STATUS } from "@fixvouch/api"
import type { ErrorRequestHandler } from "express"

export const answerError: ErrorRequestHandler = (error: unknown, request, response, _next) => {
  const { problem } = asApiError(error)
  const status = HTTP_STATUS[problem.code]
  if (status >= 500) request.log.error({ err: error }, "A request failed")

  // Cutting the connection is the only way left to say that the answer is not whole.
  if (response.headersSent) return void response.destroy()
  if (problem.retryAfterSeconds) response.set("Retry-After", String(problem.retryAfterSeconds))
  response.status(status).json({ error: problem })
}

function asApiError(error: unknown): ApiError {
  if (error instanceof ApiError) return error
  if (error instanceof URIError) return new ApiError("invalid", "The address is not well formed.")
  return new ApiError("internal", "Something went wrong on the server. Try again in a moment.")
}
