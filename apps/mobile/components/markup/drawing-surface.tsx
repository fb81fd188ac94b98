import type { MarkColor, Point } from "@fixvouch/domain"
import { useRef, useState } from "react"
import { type GestureResponderEvent, View } from "react-native"
import Svg from "react-native-svg"
import type { Size } from "@/components/photo/stage"
import { pointAt, type Stroke, strokeOf, type Tool } from "@/lib/marks"
import { StrokePath } from "./stroke-path"

interface DrawingSurfaceProps {
  canvas: Size
  tool: Tool
  color: MarkColor
  onStroke: (stroke: Stroke) => void
  onPlaceLabel: (at: Point) => void
}

/** Lies over the photo, follows the finger, and shows the mark while it is being drawn. */
export function DrawingSurface({
  canvas,
  tool,
  color,
  onStroke,
  onPlaceLabel,
}: DrawingSurfaceProps) {
  const touch = useRef<{ left: number; top: number; trail: Point[] }>({
    left: 0,
    top: 0,
    trail: [],
  })
  const [drawn, setDrawn] = useState<Stroke | null>(null)

  // Once the finger leaves this view, Android reports its location within another one.
  function begin({ nativeEvent: { pageX, pageY, locationX, locationY } }: GestureResponderEvent) {
    const trail = [pointAt(locationX, locationY, canvas)]
    touch.current = { left: pageX - locationX, top: pageY - locationY, trail }
  }

  function follow({ nativeEvent: { pageX, pageY } }: GestureResponderEvent) {
    const { left, top, trail } = touch.current
    const point = pointAt(pageX - left, pageY - top, canvas)
    trail.push(point)
    return { point, stroke: tool === "text" ? null : strokeOf(tool, color, trail) }
  }

  function end(event: GestureResponderEvent) {
    const { point, stroke } = follow(event)
    setDrawn(null)
    if (tool === "text") onPlaceLabel(point)
    if (stroke) onStroke(stroke)
  }

  return (
    <>
      <View className="absolute inset-0">
        <Svg {...canvas}>{drawn && <StrokePath stroke={drawn} canvas={canvas} />}</Svg>
      </View>
      <View
        accessible
        aria-label="Drawing area"
        className="absolute inset-0"
        onStartShouldSetResponder={() => true}
        onResponderTerminationRequest={() => false}
        onResponderGrant={begin}
        onResponderMove={(event) => setDrawn(follow(event).stroke)}
        onResponderRelease={end}
        onResponderTerminate={() => setDrawn(null)}
      />
    </>
  )
}
