import { markupSchema } from "@fixvouch/domain"
import { pointAt, strokeOf } from "@/lib/marks"

const CANVAS = { width: 300, height: 400 }

test("a point is rounded to three decimals", () => {
  expect(pointAt(100, 123.456, CANVAS)).toEqual([0.333, 0.309])
})

test("a finger that leaves the photo draws along its edge", () => {
  expect(pointAt(-20, 450, CANVAS)).toEqual([0, 1])
})

test.each(["arrow", "circle", "freehand"])("a mere touch draws no %s", (tool) => {
  expect(strokeOf(tool, "red", [pointAt(150, 200, CANVAS), pointAt(152, 201, CANVAS)])).toBeNull()
})

test.each([199, 200, 201, 398, 399, 5000])(
  "a line of %i points can be synced, with both its ends",
  (count) => {
    const trail = Array.from({ length: count }, (_, index) => [index / (count - 1), 0.5])
    const mark = strokeOf("freehand", "red", trail)
    expect(markupSchema.safeParse({ marks: [mark], remoteKey: null }).error).toBeUndefined()
    expect(mark.points[0]).toEqual([0, 0.5])
    expect(mark.points.at(-1)).toEqual([1, 0.5])
  },
)
