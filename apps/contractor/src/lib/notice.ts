import { signal } from "@preact/signals"

const SHOWN_MS = 5000

export const notice = signal("")
let timer: number | undefined

export function notify(message: string): void {
  notice.value = message
  clearTimeout(timer)
  timer = window.setTimeout(() => (notice.value = ""), SHOWN_MS)
}
