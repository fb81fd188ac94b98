// Bodies are read only when a route asks, which is after it has checked the caller.
import { buffer } from "node:stream/consumers"
import { ApiError } from "@fixvouch/api"
import type { Request, Response } from "express"

export interface Exchange {
  request: Request
  response: Response
}

const KILOBYTE = 1024
export const MEGABYTE = 1024 * KILOBYTE
export const MAX_JSON_BYTES = 256 * KILOBYTE

export async function* chunksOf({ request }: Exchange, limit: number): AsyncGenerator<Buffer> {
  if (Number(request.get("Content-Length")) > limit) throw tooLarge(limit)
  const chunks: AsyncIterable<Buffer> = request.iterator({ destroyOnReturn: false })
  let size = 0
  try {
    for await (const chunk of chunks) {
      size += chunk.length
      if (size > limit) break
      yield chunk
    }
  } catch {
    throw new ApiError("invalid", "The request's body did not arrive whole. Send it again.")
  } finally {
    // Many clients read no refusal until they have sent everything, so the rest is thrown away.
    request.resume()
  }
  if (size > limit) throw tooLarge(limit)
}

export async function readJson(exchange: Exchange): Promise<object> {
  const bytes = await buffer(chunksOf(exchange, MAX_JSON_BYTES))
  if (bytes.length === 0) return {}
  requireJsonType(exchange)
  return parseJson(bytes.toString(), "The request's body")
}

/** The part of the input that a file or a packed body does not hold. */
export function readQueryInput({ request }: Exchange): object {
  const { input } = request.query
  return typeof input === "string" ? parseJson(input, "The input") : {}
}

/** A form on another site cannot send this type, so it cannot act through a visitor's browser. */
export function requireJsonType({ request }: Exchange): void {
  if (!request.is("json")) throw new ApiError("invalid", "Content-Type must be application/json.")
}

export function parseJson(text: string, name: string): object {
  try {
    if (text.trimStart().startsWith("{")) return JSON.parse(text)
  } catch {
    throw new ApiError("invalid", `${name} is not valid JSON.`)
  }
  throw new ApiError("invalid", `${name} must be a JSON object.`)
}

export function tooLarge(limit: number): ApiError {
  const size = limit < MEGABYTE ? `${limit / KILOBYTE} KB` : `${limit / MEGABYTE} MB`
  return new ApiError("too_large", `That is too large. The limit is ${size}.`)
}
