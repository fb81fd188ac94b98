import type { Point } from "@fixvouch/domain"
import { G, Path } from "react-native-svg"
import type { Size } from "@/components/photo/stage"
import { INKS, type Stroke } from "@/lib/marks"

const BARB_ANGLE = Math.PI / 6

interface StrokePathProps {
  stroke: Stroke
  canvas: Size
}

/** Its weight follows the photo's size. A dark edge keeps white ink visible on a white wall. */
export function StrokePath({ stroke, canvas }: StrokePathProps) {
  const weight = Math.max(canvas.width, canvas.height) / 90
  const path = pathOf(stroke, ([x, y]) => [x * canvas.width, y * canvas.height], weight)
  return (
    <G fill="none" strokeLinecap="round" strokeLinejoin="round">
      <Path d={path} stroke="#000000" strokeOpacity={0.45} strokeWidth={weight * 1.5} />
      <Path d={path} stroke={INKS[stroke.color].fill} strokeWidth={weight} />
    </G>
  )
}

function pathOf(stroke: Stroke, onCanvas: (point: Point) => Point, weight: number): string {
  if (stroke.tool === "freehand") return line(stroke.points.map(onCanvas))
  const [from, to] = [onCanvas(stroke.from), onCanvas(stroke.to)]
  return stroke.tool === "arrow" ? arrow(from, to, weight * 5) : ellipse(from, to)
}

function line(points: Point[]): string {
  return `M${points.map(([x, y]) => `${x} ${y}`).join("L")}`
}

function arrow(from: Point, tip: Point, barbLength: number): string {
  const [x, y] = tip
  const heading = Math.atan2(y - from[1], x - from[0])
  const barb = (angle: number): Point => [
    x - barbLength * Math.cos(heading + angle),
    y - barbLength * Math.sin(heading + angle),
  ]
  return line([from, tip]) + line([barb(BARB_ANGLE), tip, barb(-BARB_ANGLE)])
}

/** Fills the box between two corners. A level or upright drag still makes a ring, not a line. */
function ellipse([x1, y1]: Point, [x2, y2]: Point): string {
  const [x, y] = [(x1 + x2) / 2, (y1 + y2) / 2]
  const [across, down] = [Math.abs(x2 - x), Math.abs(y2 - y)]
  const [rx, ry] = [Math.max(across, down / 3), Math.max(down, across / 3)]
  return `M${x - rx} ${y}A${rx} ${ry} 0 1 0 ${x + rx} ${y}A${rx} ${ry} 0 1 0 ${x - rx} ${y}Z`
}
