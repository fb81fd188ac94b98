import { ApiError } from "@fixvouch/api"

/** Something that the server relies on is down. The caller gets the message, the log the cause. */
export function unavailable(message: string, cause: unknown): ApiError {
  return Object.assign(new ApiError("unavailable", message), { cause })
}
