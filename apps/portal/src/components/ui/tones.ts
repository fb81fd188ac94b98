import type { Tone } from "@fixvouch/domain"

/** For dots and bars. */
export const SOLIDS: Record<Tone, string> = {
  neutral: "bg-input",
  info: "bg-info",
  warning: "bg-warning",
  danger: "bg-danger",
  success: "bg-success",
}

/** A ground, with text that reads on it. */
export const TINTS: Record<Tone, string> = {
  neutral: "bg-muted text-foreground",
  info: "bg-info-tint text-info-text",
  warning: "bg-warning-tint text-warning-text",
  danger: "bg-danger-tint text-danger-text",
  success: "bg-success-tint text-success-text",
}
