import { type ReactNode, useEffect } from "react"
import { AccessibilityInfo, View } from "react-native"
import { Text } from "./text"

export interface FieldProps {
  label: string
  hint?: string
  /** Shown in place of the hint. */
  error?: string
  children: ReactNode
}

/** A label above any control, and its hint or error below. */
export function Field({ label, hint, error, children }: FieldProps) {
  useEffect(() => {
    if (error) AccessibilityInfo.announceForAccessibility(error)
  }, [error])

  return (
    <View className="gap-1.5">
      <Text variant="label">{label}</Text>
      {children}
      {error ? (
        <Text role="alert" className="text-sm text-danger-text">
          {error}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="muted">{hint}</Text> : null}
    </View>
  )
}
