// Reading or writing a large spreadsheet takes seconds, so it has a thread of its own.
import { ApiError } from "@fixvouch/api"
import { milliseconds } from "date-fns"
import { Piscina } from "piscina"
import type { read, ReadTask, WriteTask } from "./worker-tasks"

const thread = new Piscina({
  filename: new URL("worker.js", import.meta.url).href,
  execArgv: [],
  minThreads: 0,
  maxThreads: 1,
  idleTimeout: milliseconds({ minutes: 5 }),
})

export async function readInThread(task: ReadTask) {
  const result: Awaited<ReturnType<typeof read>> = await thread.run(task, { name: "read" })
  if (result.refusal) throw new ApiError(result.refusal.code, result.refusal.message)
  return result.reading
}

export async function writeInThread(task: WriteTask): Promise<Buffer> {
  const file: Uint8Array = await thread.run(task, { name: "write" })
  return Buffer.from(file)
}
