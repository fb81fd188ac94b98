import { PLAN_LIMITS } from "@fixvouch/domain"
import { z } from "zod"

const errorCode = z.enum([
  "invalid",
  "wrong_code",
  "signed_out",
  "account_deleted",
  "pin_needed",
  "wrong_pin",
  "plan_limit",
  "forbidden",
  "not_found",
  "conflict",
  "confirmation_needed",
  "deleted",
  "file_missing",
  "cursor_unknown",
  "link_inactive",
  "too_large",
  "not_an_image",
  "link_locked",
  "rate_limited",
  "internal",
  "unavailable",
  "offline",
])
export type ErrorCode = z.infer<typeof errorCode>

/** `offline` is the client's own word for any answer that did not come from the server. */
export const HTTP_STATUS: Record<ErrorCode, number> = {
  invalid: 400,
  wrong_code: 400,
  signed_out: 401,
  account_deleted: 401,
  pin_needed: 401,
  wrong_pin: 401,
  plan_limit: 402,
  forbidden: 403,
  not_found: 404,
  conflict: 409,
  confirmation_needed: 409,
  deleted: 409,
  file_missing: 409,
  cursor_unknown: 409,
  link_inactive: 410,
  too_large: 413,
  not_an_image: 415,
  link_locked: 423,
  rate_limited: 429,
  internal: 500,
  unavailable: 503,
  offline: 503,
}

/** Every error has a stable code and a sentence that a person can act on. */
export const problemSchema = z.object({
  code: errorCode,
  message: z.string(),
  /** With `plan_limit`. It is left out when the feature is for subscribers only. */
  limit: z.enum(PLAN_LIMITS).optional(),
  retryAfterSeconds: z.number().optional(),
})
export type Problem = z.infer<typeof problemSchema>

export const errorBodySchema = z.object({ error: problemSchema })

/** Thrown by the server's operations, and thrown again by the client that receives it. */
export class ApiError extends Error {
  readonly problem: Problem

  constructor(code: ErrorCode, message: string, details?: Omit<Problem, "code" | "message">) {
    super(message)
    this.problem = { ...details, code, message }
  }
}

export function hasCode(error: unknown, ...codes: ErrorCode[]): error is ApiError {
  return error instanceof ApiError && codes.includes(error.problem.code)
}
