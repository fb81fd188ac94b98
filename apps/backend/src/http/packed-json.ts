// The JSON of a push, which may be gzipped and larger than any other.
import { buffer } from "node:stream/consumers"
import { promisify } from "node:util"
import { gunzip } from "node:zlib"
import { ApiError } from "@fixvouch/api"
import pLimit from "p-limit"
import {
  chunksOf,
  type Exchange,
  MAX_JSON_BYTES,
  MEGABYTE,
  parseJson,
  readQueryInput,
  requireJsonType,
  tooLarge,
} from "./body"
import { type LargeBody, withLargeBody } from "./large-body"

/** Parsed JSON takes many times its size, so large pushes take turns. Small ones never wait. */
const LARGE: LargeBody = { maxBytes: 4 * MEGABYTE, inTurn: pLimit(2) }

export async function withPackedJson<T>(exchange: Exchange, work: (sent: object) => Promise<T>) {
  const { request } = exchange
  const gzipped = request.is("application/gzip")
  if (!gzipped) requireJsonType(exchange)

  const workOn = (json: Buffer) =>
    work({ ...readQueryInput(exchange), ...parseJson(json.toString(), "The request's body") })
  async function workOnLarge(bytes: Buffer) {
    const json = gzipped ? await unpack(bytes, LARGE.maxBytes) : bytes
    if (!json) throw tooLarge(LARGE.maxBytes)
    return workOn(json)
  }

  const arrivesSmall = Number(request.get("Content-Length")) <= MAX_JSON_BYTES
  if (!arrivesSmall) return withLargeBody(exchange, LARGE, workOnLarge)

  const bytes = await buffer(chunksOf(exchange, MAX_JSON_BYTES))
  const json = gzipped ? await unpack(bytes, MAX_JSON_BYTES) : bytes
  return json ? workOn(json) : LARGE.inTurn(workOnLarge, bytes)
}

/** Nothing if it holds more than `limit` bytes. */
async function unpack(bytes: Buffer, limit: number): Promise<Buffer | undefined> {
  try {
    return await promisify(gunzip)(bytes, { maxOutputLength: limit })
  } catch (error) {
    if (error instanceof RangeError) return undefined
    throw new ApiError("invalid", "The request's body is not valid gzip.")
  }
}
