// All talk with the server runs in one line: open the link, read the list, send the drafts. That
// suits a weak signal, and no answer can overwrite a newer one.
import type { ErrorCode, Problem, Visit } from "@fixvouch/api"
import { notify } from "../lib/notice"
import { problemOf } from "./requests"
import { nextSend, settleSubmissions } from "./sending"
import * as server from "./server"
import { barrier, showItems, trouble, visit } from "./visit"

const FIRST_RETRY_MS = 1000
const LAST_RETRY_MS = 30_000
/** Longer than a trip to the camera. */
const STALE_AFTER_MS = 60_000

const BARRIERS: ErrorCode[] = ["pin_needed", "wrong_pin", "link_locked", "link_inactive"]
/** These say that the list on screen is out of date. */
const OUT_OF_DATE: ErrorCode[] = ["not_found", "conflict", "file_missing"]

let stale = true
let running = false
let retryMs = FIRST_RETRY_MS
let retryTimer: number | undefined
let failedItemId: string | undefined

export function startExchange(): void {
  let hiddenAt = Date.now()
  document.addEventListener("visibilitychange", () => {
    if (document.hidden) return void (hiddenAt = Date.now())
    stale ||= !running && Date.now() - hiddenAt > STALE_AFTER_MS
    carryOn()
  })
  addEventListener("online", carryOn)
  carryOn()
}

/** Does now whatever is waiting. */
export function carryOn(): void {
  if (!running && !barrier.value) void run()
}

/** Tries to get past the barrier, and returns the one that stands afterwards. */
export async function knock(pin?: string): Promise<Problem | null> {
  try {
    const opened = await server.openLink(pin)
    barrier.value = null
    void run(opened)
  } catch (error) {
    barrier.value = problemOf(error)
  }
  return barrier.value
}

async function run(opened?: Visit): Promise<void> {
  clearTimeout(retryTimer)
  running = true
  try {
    if (opened || stale) await readList(opened ?? (await server.openLink()))
    for (let send = findSend(); send; send = findSend()) {
      await send()
      recover()
    }
    recover()
  } catch (error) {
    fail(problemOf(error))
  } finally {
    running = false
  }
}

async function readList(opened: Visit): Promise<void> {
  // The first rows show at once, unless they would cut short a list that is on screen.
  visit.value ??= opened
  const items = opened.more ? await server.listItems(opened.linkId) : opened.items
  showItems(opened, items)
  settleSubmissions({ ...opened, items })
  stale = false
}

/** An item whose request has just failed goes last, so that it holds up no other. */
function findSend(): (() => Promise<void>) | undefined {
  const shown = visit.value
  const waiting = (shown?.items ?? []).flatMap((item) => {
    const send = shown && nextSend(shown, item)
    return send ? { itemId: item.id, send } : []
  })
  const next = waiting.find(({ itemId }) => itemId !== failedItemId) ?? waiting[0]
  if (!next) return undefined

  return () =>
    next.send().catch((error: unknown) => {
      failedItemId = next.itemId
      throw error
    })
}

function recover(): void {
  trouble.value = null
  retryMs = FIRST_RETRY_MS
}

function fail(problem: Problem): void {
  // A browser that has only lost its cookie is let in again by opening the link.
  const mustReopen = problem.code === "pin_needed" && !stale
  if (BARRIERS.includes(problem.code) && !mustReopen) return void (barrier.value = problem)

  if (problem.code === "not_found") notify(problem.message)
  if (mustReopen || OUT_OF_DATE.includes(problem.code)) stale = true
  else trouble.value = problem
  retryTimer = window.setTimeout(carryOn, retryMs)
  retryMs = Math.min(retryMs * 2, LAST_RETRY_MS)
}
