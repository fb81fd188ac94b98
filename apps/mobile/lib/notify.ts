import type { Tone } from "@fixvouch/domain"
import { AccessibilityInfo } from "react-native"
import Toast from "react-native-toast-message"

export interface Notice {
  tone: Tone
  message: string
  action?: { label: string; onPress: () => void }
}

function show(notice: Notice) {
  const needsReading = notice.tone === "danger" || notice.action
  Toast.show({ type: "notice", props: notice, visibilityTime: needsReading ? 6000 : 3000 })
  AccessibilityInfo.announceForAccessibility(notice.message)
}

export function messageOf(error: unknown): string {
  if (typeof error === "string") return error
  return error instanceof Error ? error.message : "Something went wrong. Try again."
}

export const notify = {
  success: (message: string, action?: Notice["action"]) =>
    show({ tone: "success", message, action }),
  info: (message: string) => show({ tone: "info", message }),
  /** Takes a sentence, or whatever was thrown. */
  error: (error: unknown) => show({ tone: "danger", message: messageOf(error) }),
}
