import { type ReactNode, useState } from "react"
import { ScrollView, type ScrollViewProps, View } from "react-native"
import { KeyboardAwareScrollView, KeyboardStickyView } from "react-native-keyboard-controller"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Header, type HeaderProps } from "./header"

// Room for a field's error or suggestions between the caret and the footer.
const CARET_CLEARANCE = 72

interface ScreenProps extends HeaderProps {
  children: ReactNode
  /** Stays at the bottom, clear of the home bar. */
  footer?: ReactNode
}

/** A header over a body that fills the rest, such as a list. */
export function Screen({ children, footer, ...header }: ScreenProps) {
  const { top, left, right } = useSafeAreaInsets()
  return (
    <View
      className="flex-1 bg-background"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <Header {...header} />
      <View className="flex-1">{children}</View>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  )
}

type ScrollScreenProps = ScreenProps & Pick<ScrollViewProps, "refreshControl">

/** Its body scrolls, and has no gutter so that rows reach the edges. */
export function ScrollScreen({ children, refreshControl, ...screen }: ScrollScreenProps) {
  const { bottom } = useSafeAreaInsets()
  return (
    <Screen {...screen}>
      <ScrollView
        refreshControl={refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ flexGrow: 1, paddingBottom: 16 + (screen.footer ? 0 : bottom) }}
      >
        {children}
      </ScrollView>
    </Screen>
  )
}

/** Spaces its fields, and keeps the focused one and the footer above the keyboard. */
export function FormScreen({ children, footer, ...header }: ScreenProps) {
  const { bottom } = useSafeAreaInsets()
  const [footerHeight, setFooterHeight] = useState(0)
  return (
    <Screen {...header}>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight - bottom + CARET_CLEARANCE}
        keyboardShouldPersistTaps="handled"
      >
        <View className="gap-5 p-4">{children}</View>
      </KeyboardAwareScrollView>
      <KeyboardStickyView
        offset={{ opened: bottom }}
        onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
      >
        {footer ? <Footer>{footer}</Footer> : <View style={{ height: bottom }} />}
      </KeyboardStickyView>
    </Screen>
  )
}

function Footer({ children }: { children: ReactNode }) {
  const { bottom } = useSafeAreaInsets()
  return (
    <View
      className="gap-2 border-t border-border bg-background px-4 pt-3"
      style={{ paddingBottom: bottom + 12 }}
    >
      {children}
    </View>
  )
}
