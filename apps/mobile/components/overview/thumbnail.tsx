import { View } from "react-native"
import { Photo } from "@/components/photo/photo"
import { Icon, Text } from "@/components/ui"
import { CameraOff } from "@/components/ui/icons"
import type { DevicePhoto } from "@/store/shown"

interface ThumbnailProps {
  projectId: string
  photos?: DevicePhoto[]
}

/** An item's first marked photo, or else its first, with a count when it has more. */
export function Thumbnail({ projectId, photos = [] }: ThumbnailProps) {
  const cover = photos.find((photo) => photo.markup) ?? photos[0]
  return (
    <View className="size-18 items-center justify-center rounded-lg bg-muted">
      {cover ? (
        <Photo projectId={projectId} picture={cover} className="size-18" />
      ) : (
        <Icon as={CameraOff} className="text-input" />
      )}
      {photos.length > 1 && (
        <View aria-hidden className="absolute right-1 bottom-1 rounded-full bg-black/70 px-1.5">
          <Text allowFontScaling={false} className="text-xs font-semibold text-white">
            {photos.length}
          </Text>
        </View>
      )}
    </View>
  )
}
