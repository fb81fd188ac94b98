import type { Tone } from "@fixvouch/domain"
import { CircleAlert, CircleCheck, Info, type LucideIcon, TriangleAlert } from "./icons"

/** The classes of each tone: a solid for dots and bars, a tint, and text that reads on the tint. */
export const TONES: Record<Tone, { solid: string; tint: string; text: string; icon: LucideIcon }> =
  {
    neutral: { solid: "bg-input", tint: "bg-muted", text: "text-foreground", icon: Info },
    info: { solid: "bg-info", tint: "bg-info-tint", text: "text-info-text", icon: Info },
    warning: {
      solid: "bg-warning",
      tint: "bg-warning-tint",
      text: "text-warning-text",
      icon: TriangleAlert,
    },
    danger: {
      solid: "bg-danger",
      tint: "bg-danger-tint",
      text: "text-danger-text",
      icon: CircleAlert,
    },
    success: {
      solid: "bg-success",
      tint: "bg-success-tint",
      text: "text-success-text",
      icon: CircleCheck,
    },
  }
