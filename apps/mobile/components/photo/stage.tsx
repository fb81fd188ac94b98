import { type ReactNode, useState } from "react"
import { useWindowDimensions, View } from "react-native"
import { fitContainer } from "react-native-zoom-toolkit"

export interface Size {
  width: number
  height: number
}

interface StageProps {
  /** `fit` gives the largest size at which a shape fits the stage. */
  children: (fit: (shape: Size) => Size) => ReactNode
}

/** Fills the room that a screen's controls leave for a picture. */
export function Stage({ children }: StageProps) {
  const { width } = useWindowDimensions()
  const [room, setRoom] = useState({ width, height: width })
  return (
    <View
      className="flex-1 justify-center overflow-hidden"
      onLayout={({ nativeEvent }) => setRoom(nativeEvent.layout)}
    >
      {children((shape) => fitContainer(shape.width / shape.height, room))}
    </View>
  )
}
