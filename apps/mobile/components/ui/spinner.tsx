import { ActivityIndicator } from "react-native"
import { useResolveClassNames } from "uniwind"

interface SpinnerProps {
  /** A text colour. */
  className?: string
}

export function Spinner({ className = "text-muted-foreground" }: SpinnerProps) {
  const { color } = useResolveClassNames(className)
  return <ActivityIndicator aria-label="Working" color={color} />
}
