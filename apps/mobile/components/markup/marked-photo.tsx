import type { Mark } from "@fixvouch/domain"
import type { Ref } from "react"
import { Image, StyleSheet, View } from "react-native"
import Svg from "react-native-svg"
import type { Size } from "@/components/photo/stage"
import { notify } from "@/lib/notify"
import { MarkLabel } from "./mark-label"
import { StrokePath } from "./stroke-path"

interface MarkedPhotoProps {
  ref: Ref<View>
  uri: string
  marks: Mark[]
  canvas: Size
  onLoad: () => void
}

/**
 * The view that is captured as the marked copy. It uses React Native's own image with no fade,
 * since Android cannot capture a hardware bitmap and nothing waits for a fade to end.
 */
export function MarkedPhoto({ ref, uri, marks, canvas, onLoad }: MarkedPhotoProps) {
  return (
    <View ref={ref} collapsable={false} className="overflow-hidden bg-black" style={canvas}>
      <Image
        testID="markup-photo"
        source={{ uri }}
        resizeMethod="scale"
        fadeDuration={0}
        onLoad={onLoad}
        onError={() => notify.error("This photo could not be opened.")}
        style={canvas}
      />
      <Svg {...canvas} style={StyleSheet.absoluteFill}>
        {marks.map(
          (mark, index) =>
            mark.tool !== "text" && <StrokePath key={index} stroke={mark} canvas={canvas} />,
        )}
      </Svg>
      {marks.map(
        (mark, index) =>
          mark.tool === "text" && <MarkLabel key={index} mark={mark} canvas={canvas} />,
      )}
    </View>
  )
}
