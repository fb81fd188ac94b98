// The report's look: the app's light colours, and a type scale for paper. Sizes are in points.
import type { Tone } from "@fixvouch/domain"

/** A large photo is as tall as lets two finished items share a page. */
export const PAPERS = {
  a4: { width: 595.28, height: 841.89, largePhotoHeight: 197 },
  letter: { width: 612, height: 792, largePhotoHeight: 176 },
}

export const MARGIN = { side: 40, top: 28, bottom: 52 }

export const COLORS = {
  ink: "#171717",
  muted: "#636363",
  line: "#8f8f8f",
  hairline: "#dcdcdc",
  panel: "#f4f4f4",
}

export const TONES: Record<Tone, { solid: string; tint: string; text: string }> = {
  neutral: { solid: "#a8a8a8", tint: "#ececec", text: "#404040" },
  info: { solid: "#3b82f6", tint: "#dbeafe", text: "#1d4ed8" },
  warning: { solid: "#f59e0b", tint: "#fef3c7", text: "#92400e" },
  danger: { solid: "#ef4444", tint: "#fee2e2", text: "#b91c1c" },
  success: { solid: "#22c55e", tint: "#dcfce7", text: "#166534" },
}

export interface TextStyle {
  weight: "regular" | "bold"
  size: number
  leading: number
  color: string
  align?: "centre" | "right"
}

export const TYPE = {
  title: { weight: "bold", size: 28, leading: 34, color: COLORS.ink },
  figure: { weight: "bold", size: 24, leading: 30, color: COLORS.ink },
  section: { weight: "bold", size: 17, leading: 22, color: COLORS.ink },
  heading: { weight: "bold", size: 11, leading: 15, color: COLORS.ink },
  lead: { weight: "regular", size: 11, leading: 15, color: COLORS.ink },
  body: { weight: "regular", size: 9, leading: 12.5, color: COLORS.ink },
  strong: { weight: "bold", size: 9, leading: 12.5, color: COLORS.ink },
  quiet: { weight: "regular", size: 9, leading: 12.5, color: COLORS.muted },
  cell: { weight: "regular", size: 8, leading: 11, color: COLORS.ink },
  label: { weight: "bold", size: 7, leading: 11, color: COLORS.muted },
  small: { weight: "regular", size: 7.5, leading: 10, color: COLORS.muted },
} satisfies Record<string, TextStyle>
