import { useFocusEffect } from "@react-navigation/native"
import { useCallback } from "react"
import { BackHandler } from "react-native"

/** Gives Android's back button another job while this screen is in front and `onBack` is set. */
export function useBackButton(onBack: (() => void) | undefined) {
  useFocusEffect(
    useCallback(() => {
      if (!onBack) return undefined
      const listener = BackHandler.addEventListener("hardwareBackPress", () => {
        onBack()
        return true
      })
      return () => listener.remove()
    }, [onBack]),
  )
}
