import { useNavigation } from "@react-navigation/native"
import { useWindowDimensions, View } from "react-native"
import { PhotoTile } from "@/components/photo/photo-tile"
import { ChipRow } from "@/components/ui"
import { PHOTO_NAMES } from "@/lib/item-photos"
import type { DevicePhoto } from "@/store/shown"

const GUTTERS = 32

interface ItemGalleryProps {
  projectId: string
  photos: DevicePhoto[]
}

/** The before photos in a row, each in its own shape so that no mark is cut off. */
export function ItemGallery({ projectId, photos }: ItemGalleryProps) {
  const navigation = useNavigation()
  // With several, the next one shows its edge.
  const widest = (useWindowDimensions().width - GUTTERS) * (photos.length > 1 ? 0.88 : 1)
  const tallest = Math.max(...photos.map((photo) => photo.height / photo.width), 0.4)
  const height = widest * Math.min(tallest, 0.85)

  function widthOf(photo: DevicePhoto) {
    if (photos.length === 1) return widest
    return Math.min(widest, height * Math.max(photo.width / photo.height, 0.5))
  }

  return (
    <ChipRow>
      {photos.map((photo, index) => (
        <View key={photo.id} style={{ width: widthOf(photo), height }}>
          <PhotoTile
            projectId={projectId}
            picture={photo}
            size="print"
            fit="contain"
            label={`${PHOTO_NAMES.before} ${index + 1}`}
            className="size-full"
            onPress={() => navigation.navigate("PhotoViewer", { projectId, photoId: photo.id })}
          />
        </View>
      ))}
    </ChipRow>
  )
}
