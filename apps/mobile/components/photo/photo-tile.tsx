import { View } from "react-native"
import { Badge, Touchable } from "@/components/ui"
import { RotateCw } from "@/components/ui/icons"
import { useSendAll } from "@/hooks/use-send-all"
import type { DevicePicture } from "@/store/photo-folder"
import type { DevicePhoto } from "@/store/shown"
import { Photo, type PhotoProps } from "./photo"

interface PhotoTileProps extends Omit<PhotoProps, "original"> {
  picture: DevicePicture & Partial<Pick<DevicePhoto, "uploadState">>
  /** For screen readers, such as "Before photo 2". */
  label: string
  onPress: () => void
}

/** A photo to press, which says how its upload is going. */
export function PhotoTile({ label, onPress, className, ...photo }: PhotoTileProps) {
  const { sendAll, busy: retrying } = useSendAll()
  const { uploadState, markup } = photo.picture
  const failed = uploadState === "failed"

  return (
    <View className={className}>
      <Touchable
        aria-label={markup ? `${label}, marked up` : label}
        className="size-full"
        onPress={() => onPress()}
      >
        <Photo className="size-full" {...photo} />
      </Touchable>
      {(uploadState === "uploading" || (failed && retrying)) && (
        <View className="pointer-events-none absolute inset-x-0 bottom-0 p-1">
          <Badge tone="info" label="Uploading" />
        </View>
      )}
      {failed && !retrying && (
        <Touchable
          aria-label={`${label} failed to upload. Retry`}
          className="absolute inset-x-0 bottom-0 min-h-12 justify-end p-1"
          onPress={sendAll}
        >
          <Badge tone="danger" icon={RotateCw} label="Failed" />
        </Touchable>
      )}
    </View>
  )
}
