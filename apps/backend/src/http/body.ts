// Bodies are read only when a route asks, which is after it has checked the caller.
import { promisify } from "node:util"
import { gunzip } from "node:zlib"
import { ApiError } from "@fixvouch/api"
import express, { type Request, type Response } from "express"

export interface Exchange {
  request: Request
  response: Response
}

const MEGABYTE = 1024 * 1024
const MAX_JSON_BYTES = MEGABYTE
const MAX_PUSH_BYTES = 16 * MEGABYTE

export async function readBytes({ request, response }: Exchange, limit: number): Promise<Buffer> {
  // The parser would take in the whole body before it refused.
  if (Number(request.get("Content-Length")) > limit) throw tooLarge(limit)
  try {
    await promisify(express.raw({ type: () => true, limit }))(request, response)
  } catch (error) {
    if (error instanceof Error && "limit" in error) throw tooLarge(limit)
    throw new ApiError("invalid", "The request's body did not arrive whole. Send it again.")
  }
  return Buffer.isBuffer(request.body) ? request.body : Buffer.alloc(0)
}

export async function readJson(exchange: Exchange, mayBeGzip = false): Promise<unknown> {
  const limit = mayBeGzip ? MAX_PUSH_BYTES : MAX_JSON_BYTES
  let bytes = await readBytes(exchange, limit)
  if (bytes.length === 0) return {}

  // A form on another site cannot send these types, so it cannot act through a visitor's browser.
  const gzipped = mayBeGzip && exchange.request.is("application/gzip")
  if (!gzipped && !exchange.request.is("json")) {
    throw new ApiError("invalid", "Content-Type must be application/json.")
  }
  try {
    if (gzipped) bytes = await promisify(gunzip)(bytes, { maxOutputLength: limit })
    return JSON.parse(bytes.toString())
  } catch (error) {
    if (error instanceof RangeError) throw tooLarge(limit)
    throw new ApiError("invalid", "The request's body is not valid JSON.")
  }
}

function tooLarge(limit: number): ApiError {
  return new ApiError("too_large", `That is too large. The limit is ${limit / MEGABYTE} MB.`)
}
