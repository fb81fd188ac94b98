import { type Mark, type MarkColor, MAX_MARK_POINTS, type Point } from "@fixvouch/domain"

export type Tool = Mark["tool"]
export type Stroke = Exclude<Mark, { tool: "text" }>

export const INKS: Record<MarkColor, { name: string; fill: string; text: string }> = {
  red: { name: "Red", fill: "#e5231b", text: "#ffffff" },
  yellow: { name: "Yellow", fill: "#ffd60a", text: "#0a0a0a" },
  blue: { name: "Blue", fill: "#1f6feb", text: "#ffffff" },
  white: { name: "White", fill: "#ffffff", text: "#0a0a0a" },
}

/** A finger that moves less than this share of the photo has only touched it. */
const SHORTEST_STROKE = 0.02

/** Kept on the photo, and to three decimals: two pixels of the largest photo. */
export function pointAt(x: number, y: number, canvas: { width: number; height: number }): Point {
  const fraction = (value: number) => Math.round(Math.min(Math.max(value, 0), 1) * 1000) / 1000
  return [fraction(x / canvas.width), fraction(y / canvas.height)]
}

/** The mark that a finger's trail makes, or null for a mere touch. */
export function strokeOf(tool: Stroke["tool"], color: MarkColor, trail: Point[]): Stroke | null {
  const [from, to] = [trail[0], trail.at(-1)]
  if (!from || !to) return null

  const isAway = ([x, y]: Point) => Math.hypot(x - from[0], y - from[1]) >= SHORTEST_STROKE
  if (tool === "freehand")
    return trail.some(isAway) ? { tool, color, points: thinned(trail) } : null
  return isAway(to) ? { tool, color, from, to } : null
}

/** Drops points evenly along the trail, so that a long line keeps its shape and both its ends. */
function thinned(trail: Point[]): Point[] {
  const step = Math.ceil(trail.length / (MAX_MARK_POINTS - 1))
  return trail.filter((_, index) => index % step === 0 || index === trail.length - 1)
}
