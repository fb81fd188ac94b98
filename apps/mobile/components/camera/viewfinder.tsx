import { useIsFocused } from "@react-navigation/native"
import { CameraView } from "expo-camera"
import { openSettings } from "expo-linking"
import { type ComponentProps, useEffect, useRef, useState } from "react"
import { ScrollView, View } from "react-native"
import { Stage } from "@/components/photo/stage"
import { EmptyState } from "@/components/ui"
import { CameraOff } from "@/components/ui/icons"
import { useCameraAccess } from "@/hooks/use-camera-access"
import { notify } from "@/lib/notify"

// iOS crops a photo to the shape of the preview, so the preview has the shape of the sensor.
const SENSOR = { width: 3, height: 4 }

interface ViewfinderProps {
  torch: boolean
  /** Hands over the camera once it can take a photo, and null when it no longer can. */
  onCamera: (camera: CameraView | null) => void
}

/** What the camera sees, or why it sees nothing. */
export function Viewfinder(props: ViewfinderProps) {
  const access = useCameraAccess()
  const focused = useIsFocused()
  const [failed, setFailed] = useState(false)

  if (access === "refused") {
    return (
      <NoCamera
        title="Camera access is off"
        message="Allow FixVouch to use the camera in Settings. You can still add photos from your library."
        action={{ label: "Open Settings", onPress: () => void openSettings().catch(notify.error) }}
      />
    )
  }
  if (failed) {
    return (
      <NoCamera
        title="The camera didn't start"
        message="Another app may be using it. You can still add photos from your library."
        action={{ label: "Try again", onPress: () => setFailed(false) }}
      />
    )
  }
  return (
    <Stage>
      {(fit) => (
        <View className="self-center overflow-hidden bg-black" style={fit(SENSOR)}>
          {/* Android runs one preview at a time, and cannot pause one. */}
          {access === "granted" && focused && <Preview {...props} onFail={() => setFailed(true)} />}
        </View>
      )}
    </Stage>
  )
}

function Preview({ torch, onCamera, onFail }: ViewfinderProps & { onFail: () => void }) {
  const camera = useRef<CameraView>(null)
  useEffect(() => () => onCamera(null), [onCamera])
  return (
    <CameraView
      ref={camera}
      facing="back"
      ratio="4:3"
      enableTorch={torch}
      responsiveOrientationWhenOrientationLocked
      onCameraReady={() => onCamera(camera.current)}
      onMountError={onFail}
      style={{ flex: 1 }}
    />
  )
}

function NoCamera(props: Omit<ComponentProps<typeof EmptyState>, "icon">) {
  return (
    <ScrollView contentContainerClassName="grow">
      <EmptyState icon={CameraOff} {...props} />
    </ScrollView>
  )
}
