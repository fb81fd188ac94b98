// A large body waits on disk until its turn comes. So memory stays flat however many arrive at
// once, and one that trickles in over a weak signal holds up no other.
import { randomUUID } from "node:crypto"
import { type FileHandle, open, unlink } from "node:fs/promises"
import { tmpdir } from "node:os"
import path from "node:path"
import { ApiError } from "@fixvouch/api"
import type { LimitFunction } from "p-limit"
import { unavailable } from "../unavailable"
import { chunksOf, type Exchange, MEGABYTE } from "./body"

export interface LargeBody {
  maxBytes: number
  inTurn: LimitFunction
}

const MAX_WAITING_BYTES = 2048 * MEGABYTE
let waitingBytes = 0

export async function withLargeBody<T>(
  exchange: Exchange,
  { maxBytes, inTurn }: LargeBody,
  work: (bytes: Buffer) => Promise<T>,
): Promise<T> {
  const file = await openNamelessFile().catch(refuseForNow)
  let size = 0
  try {
    for await (const chunk of chunksOf(exchange, maxBytes)) {
      size += chunk.length
      waitingBytes += chunk.length
      if (waitingBytes > MAX_WAITING_BYTES) refuseForNow(new Error("Too many uploads are waiting"))
      await file.appendFile(chunk).catch(refuseForNow)
    }
    return await inTurn(async () => {
      // Whoever gave up waiting will send it again, and doing it twice would lengthen the queue.
      if (exchange.response.closed) throw new ApiError("invalid", "The caller has hung up.")
      const { buffer } = await file.read(Buffer.alloc(size), 0, size, 0)
      return work(buffer)
    })
  } finally {
    waitingBytes -= size
    await file.close()
  }
}

/** It goes when it is closed, so even a process that is killed leaves nothing behind. */
async function openNamelessFile(): Promise<FileHandle> {
  const name = path.join(tmpdir(), `fixvouch-body-${randomUUID()}`)
  const file = await open(name, "wx+", 0o600)
  await unlink(name)
  return file
}

function refuseForNow(cause: unknown): never {
  throw unavailable("The server cannot take this in just now. Try again in a minute.", cause)
}
