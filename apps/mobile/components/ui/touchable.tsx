import { Pressable, type PressableProps } from "react-native"
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from "react-native-reanimated"

const AnimatedPressable = Animated.createAnimatedComponent(Pressable)
const SPRING = { duration: 180, dampingRatio: 0.7 }

export type TouchableProps = Omit<PressableProps, "style" | "onPressIn" | "onPressOut">

/** A button that gives way under the finger. Full-width rows use `active:bg-muted` instead. */
export function Touchable(props: TouchableProps) {
  const scale = useSharedValue(1)
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }))
  return (
    <AnimatedPressable
      role="button"
      style={style}
      onPressIn={() => scale.set(withSpring(0.95, SPRING))}
      onPressOut={() => scale.set(withSpring(1, SPRING))}
      {...props}
    />
  )
}
