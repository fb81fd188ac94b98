import { useIsFocused } from "@react-navigation/native"
import { useEffect, useEffectEvent } from "react"
import { BackHandler } from "react-native"

/** Gives Android's back button another job while this screen is in front and `onBack` is set. */
export function useBackButton(onBack: (() => void) | undefined) {
  const active = useIsFocused() && onBack !== undefined
  const handleBack = useEffectEvent(() => {
    onBack?.()
    return true
  })

  // The latest listener is asked first, so a new `onBack` must not make this one the latest.
  useEffect(() => {
    if (!active) return undefined
    const listener = BackHandler.addEventListener("hardwareBackPress", () => handleBack())
    return () => listener.remove()
  }, [active])
}
