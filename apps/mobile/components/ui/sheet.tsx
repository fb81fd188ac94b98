import BottomSheet, {
  BottomSheetBackdrop,
  type BottomSheetBackdropProps,
  BottomSheetScrollView,
} from "@gorhom/bottom-sheet"
import { createContext, type ReactNode, useEffect } from "react"
import { Keyboard, View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { useResolveClassNames } from "uniwind"
import { useBackButton } from "@/hooks/use-back-button"
import { IconButton } from "./button"
import { X } from "./icons"
import { SheetPortal } from "./sheet-host"
import { Text } from "./text"

export const InSheetContext = createContext(false)

export interface SheetProps {
  title: string
  onClose: () => void
  /** They get no gutter, so that rows reach the edges. */
  children: ReactNode
}

/**
 * Open for as long as it is mounted: `{open && <Sheet … />}`. It is as tall as its content, and
 * scrolls beyond that. The library's modal is avoided, as one late dismissal stops it opening again.
 */
export function Sheet({ title, onClose, children }: SheetProps) {
  const { top, bottom } = useSafeAreaInsets()
  const background = useResolveClassNames("bg-card")
  const handle = useResolveClassNames("bg-input")
  useBackButton(onClose)
  useEffect(() => Keyboard.dismiss(), [])

  return (
    <SheetPortal>
      <BottomSheet
        // Left accessible, iOS reads the whole sheet as one element.
        accessible={false}
        enablePanDownToClose
        // Otherwise the sheet takes every drag, and nothing in it scrolls sideways on Android.
        activeOffsetY={[-10, 10]}
        failOffsetX={[-10, 10]}
        enableBlurKeyboardOnGesture
        keyboardBlurBehavior="restore"
        topInset={top + 24}
        backgroundStyle={[background, { borderBottomLeftRadius: 0, borderBottomRightRadius: 0 }]}
        handleIndicatorStyle={handle}
        backdropComponent={Backdrop}
        onClose={onClose}
      >
        <BottomSheetScrollView keyboardShouldPersistTaps="handled">
          <View onAccessibilityEscape={onClose} style={{ paddingBottom: bottom + 16 }}>
            <View className="flex-row items-center pr-1 pl-4">
              <Text variant="heading" numberOfLines={2} className="flex-1">
                {title}
              </Text>
              <IconButton icon={X} label="Close" onPress={() => onClose()} />
            </View>
            <InSheetContext value>{children}</InSheetContext>
          </View>
        </BottomSheetScrollView>
      </BottomSheet>
    </SheetPortal>
  )
}

function Backdrop(props: BottomSheetBackdropProps) {
  return (
    <BottomSheetBackdrop {...props} accessible={false} appearsOnIndex={0} disappearsOnIndex={-1} />
  )
}
