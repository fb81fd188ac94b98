import { OFFLINE_MESSAGE } from "@fixvouch/domain"
import { create } from "zustand"
import { messageOf } from "./messages"

interface Notice {
  message: string
  failed: boolean
  undo?: () => void
}

const SHOWN_MS = 6000

export const useNotices = create<{ notices: Notice[] }>(() => ({ notices: [] }))

function show(notice: Notice): void {
  // Whatever happens next, "You're offline" is out of date.
  const stays = ({ failed, message }: Notice) =>
    failed && message !== notice.message && message !== OFFLINE_MESSAGE
  useNotices.setState(({ notices }) => ({ notices: [...notices.filter(stays), notice] }))
}

export function notify(message: string, undo?: () => void): void {
  const notice = { message, failed: false, undo }
  show(notice)
  setTimeout(() => dismissNotice(notice), SHOWN_MS)
}

/** It stays until it is dismissed, so that no failed save goes unseen. */
export function notifyError(error: unknown): void {
  show({ message: messageOf(error), failed: true })
}

export function dismissNotice(notice: Notice): void {
  useNotices.setState(({ notices }) => ({ notices: notices.filter((other) => other !== notice) }))
}
