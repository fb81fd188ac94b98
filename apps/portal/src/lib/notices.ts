import { messageOf } from "./messages"

interface Notice {
  id: number
  message: string
  failed: boolean
  undo?: () => void
}

const SHOWN_MS = 6000

let notices: Notice[] = []
let lastId = 0
const listeners = new Set<() => void>()

function publish(next: Notice[]): void {
  notices = next
  for (const listener of listeners) listener()
}

function show(notice: Omit<Notice, "id">): number {
  lastId += 1
  const kept = notices.filter(({ failed, message }) => failed && message !== notice.message)
  publish([...kept, { ...notice, id: lastId }])
  return lastId
}

export function notify(message: string, undo?: () => void): void {
  const id = show({ message, failed: false, undo })
  setTimeout(() => dismissNotice(id), SHOWN_MS)
}

/** It stays until it is dismissed, so that no failed save goes unseen. */
export function notifyError(error: unknown): void {
  show({ message: messageOf(error), failed: true })
}

export function dismissNotice(id: number): void {
  publish(notices.filter((notice) => notice.id !== id))
}

export function currentNotices(): Notice[] {
  return notices
}

export function watchNotices(listener: () => void): () => void {
  listeners.add(listener)
  return () => listeners.delete(listener)
}
