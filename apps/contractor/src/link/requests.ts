// XMLHttpRequest, because fetch cannot report an upload's progress.
import type { Problem } from "@fixvouch/api"
import { OFFLINE_MESSAGE } from "@fixvouch/domain"

/** A connection that moves no byte for this long counts as lost. */
const STALL_MS = 45_000

const OFFLINE: Problem = { code: "offline", message: OFFLINE_MESSAGE }

class Refusal extends Error {
  constructor(readonly problem: Problem) {
    super(problem.message)
  }
}

/** Whatever is not the server's own refusal, such as a Wi-Fi login page, counts as offline. */
export function problemOf(error: unknown): Problem {
  return error instanceof Refusal ? error.problem : OFFLINE
}

export function call<Answer>(method: string, path: string, body?: object): Promise<Answer> {
  const request = new XMLHttpRequest()
  request.open(method, `/api${path}`)
  request.setRequestHeader("Content-Type", "application/json")
  request.send(JSON.stringify(body))
  return answerTo(request)
}

export function sendFile<Answer>(path: string, file: Blob, onProgress: (fraction: number) => void) {
  const request = new XMLHttpRequest()
  request.upload.onprogress = ({ loaded, total }) => onProgress(loaded / (total || 1))
  request.open("POST", `/api${path}`)
  request.send(file)
  return answerTo<Answer>(request)
}

export async function answerTo<Answer>(request: XMLHttpRequest): Promise<Answer> {
  if (request.readyState !== request.DONE) await endOf(request)
  const answer = JSON.parse(request.responseText)
  if (request.status === 200) return answer
  throw new Refusal(answer.error?.code ? answer.error : OFFLINE)
}

async function endOf(request: XMLHttpRequest): Promise<void> {
  let stall: number | undefined
  function watch() {
    clearTimeout(stall)
    stall = window.setTimeout(() => request.abort(), STALL_MS)
  }
  watch()
  request.addEventListener("progress", watch)
  request.upload.addEventListener("progress", watch)
  await new Promise((resolve) => request.addEventListener("loadend", resolve))
  clearTimeout(stall)
}
