import { Portal, PortalHost } from "@rn-primitives/portal"
import {
  createContext,
  type Dispatch,
  type PropsWithChildren,
  type SetStateAction,
  use,
  useEffect,
  useId,
  useState,
} from "react"
import { StyleSheet, View } from "react-native"
import Animated, { FadeOut } from "react-native-reanimated"

interface Host {
  name: string
  setOpenSheets: Dispatch<SetStateAction<number>>
}

const LEAVING = FadeOut.duration(140)

const HostContext = createContext<Host | null>(null)

/**
 * Draws a screen's sheets above it, and hides the screen from screen readers meanwhile. Each screen
 * has its own, so a sheet can use the navigation hooks and never floats over the next screen.
 */
export function SheetHost({ children }: PropsWithChildren) {
  const name = useId()
  const [openSheets, setOpenSheets] = useState(0)
  return (
    <HostContext value={{ name, setOpenSheets }}>
      <View collapsable={false} aria-hidden={openSheets > 0} className="flex-1">
        {children}
      </View>
      <PortalHost name={name} />
    </HostContext>
  )
}

export function SheetPortal({ children }: PropsWithChildren) {
  const name = useId()
  const host = use(HostContext)
  if (!host) throw new Error("A sheet must be rendered inside a screen.")

  const { setOpenSheets } = host
  useEffect(() => {
    setOpenSheets((count) => count + 1)
    return () => setOpenSheets((count) => count - 1)
  }, [setOpenSheets])

  return (
    <Portal name={name} hostName={host.name}>
      <Animated.View key={name} aria-modal exiting={LEAVING} style={StyleSheet.absoluteFill}>
        {children}
      </Animated.View>
    </Portal>
  )
}
