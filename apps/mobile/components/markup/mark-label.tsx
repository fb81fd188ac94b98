import type { Mark } from "@fixvouch/domain"
import { Text, View } from "react-native"
import type { Size } from "@/components/photo/stage"
import { INKS } from "@/lib/marks"

interface MarkLabelProps {
  mark: Extract<Mark, { tool: "text" }>
  canvas: Size
}

/**
 * Native text, because SVG's cannot wrap. The room around it is shared out in the proportions of
 * its point, so it covers that point and never leaves the photo.
 */
export function MarkLabel({ mark: { at, color, label }, canvas }: MarkLabelProps) {
  const [x, y] = at
  const fontSize = Math.sqrt(canvas.width * canvas.height) / 22
  const { fill, text } = INKS[color]
  return (
    <View className="absolute inset-0">
      <View style={{ flexGrow: y }} />
      <View className="flex-row">
        <View style={{ flexGrow: x }} />
        <View className="max-w-[80%] rounded-md px-2 py-1" style={{ backgroundColor: fill }}>
          <Text allowFontScaling={false} className="font-bold" style={{ color: text, fontSize }}>
            {label}
          </Text>
        </View>
        <View style={{ flexGrow: 1 - x }} />
      </View>
      <View style={{ flexGrow: 1 - y }} />
    </View>
  )
}
