import { z } from "zod"
import { MAX_MARK_POINTS, MAX_MARKS } from "./input-limits"
import { markLabelInput } from "./inputs"

export const MARK_COLORS = ["red", "yellow", "blue", "white"] as const
export type MarkColor = (typeof MARK_COLORS)[number]

const color = z.enum(MARK_COLORS)

/** Fractions of the photo's width and height, so a mark fits the photo at any size. */
const point = z.tuple([z.number().min(0).max(1), z.number().min(0).max(1)])
export type Point = z.infer<typeof point>

const mark = z.discriminatedUnion("tool", [
  z.object({ tool: z.enum(["arrow", "circle"]), color, from: point, to: point }),
  z.object({ tool: z.literal("freehand"), color, points: z.array(point).max(MAX_MARK_POINTS) }),
  z.object({ tool: z.literal("text"), color, at: point, label: markLabelInput }),
])
export type Mark = z.infer<typeof mark>

/** The marks and their flattened file are one value, so no merge can pair them wrongly. */
export const markupSchema = z.object({
  marks: z.array(mark).max(MAX_MARKS, `A photo can have at most ${MAX_MARKS} marks.`),
  /** Null only on a device, until the flattened file is uploaded. */
  remoteKey: z.guid().nullable(),
})
