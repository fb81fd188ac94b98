import { useIsFocused } from "@react-navigation/native"
import { StatusBar } from "expo-status-bar"
import type { PropsWithChildren } from "react"
import { ScopedTheme } from "uniwind"
import { SheetHost } from "@/components/ui"

/** A screen that is given over to a photo is dark in either theme, and so are its sheets. */
export function Darkroom({ children }: PropsWithChildren) {
  const focused = useIsFocused()
  return (
    <ScopedTheme theme="dark">
      {focused && <StatusBar style="light" />}
      <SheetHost>{children}</SheetHost>
    </ScopedTheme>
  )
}
