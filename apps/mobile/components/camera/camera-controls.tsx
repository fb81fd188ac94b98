import type { ReactNode } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Button, Touchable } from "@/components/ui"
import { Images } from "@/components/ui/icons"
import { cn } from "@/lib/cn"

interface CameraControlsProps {
  canShoot: boolean
  onShoot: () => void
  picking: boolean
  onLibrary: () => void
  /** The button that leads on. */
  children: ReactNode
}

export function CameraControls({
  canShoot,
  onShoot,
  picking,
  onLibrary,
  children,
}: CameraControlsProps) {
  const { bottom } = useSafeAreaInsets()
  return (
    <View className="flex-row items-center gap-4 px-4 pt-4" style={{ paddingBottom: bottom + 20 }}>
      <View className="flex-1">
        <Button
          label="Library"
          icon={Images}
          variant="overlay"
          className="rounded-full px-2"
          busy={picking}
          onPress={() => onLibrary()}
        />
      </View>
      <Touchable
        aria-label="Take photo"
        disabled={!canShoot}
        className={cn("size-18 rounded-full border-4 border-white p-1", !canShoot && "opacity-40")}
        onPress={() => onShoot()}
      >
        <View className="flex-1 rounded-full bg-white" />
      </Touchable>
      <View className="flex-1">{children}</View>
    </View>
  )
}
