import { useNavigation } from "@react-navigation/native"
import { View } from "react-native"
import { Spinner } from "@/components/ui"
import type { PhotoIntake } from "@/hooks/use-photo-intake"
import { cn } from "@/lib/cn"
import { PHOTO_NAMES } from "@/lib/item-photos"
import { PhotoTile } from "./photo-tile"

interface TakenPhotosProps {
  intake: PhotoIntake
  /** Leaves the viewfinder free, and has no room for a badge. */
  small?: boolean
}

/** A tile for each of an item's photos, and for each that is still being prepared. */
export function TakenPhotos({ intake, small }: TakenPhotosProps) {
  const navigation = useNavigation()
  const { projectId, kind } = intake.target
  const size = small ? "size-16 rounded-xl border-2 border-white" : "size-24"
  return (
    <>
      {intake.photos.map((photo, index) => (
        <PhotoTile
          key={photo.id}
          projectId={projectId}
          picture={small ? { ...photo, uploadState: undefined } : photo}
          label={`${PHOTO_NAMES[kind]} ${index + 1}`}
          className={size}
          onPress={() => navigation.navigate("PhotoViewer", { projectId, photoId: photo.id })}
        />
      ))}
      {Array.from({ length: intake.arriving }, (_, index) => (
        <View key={index} className={cn("items-center justify-center rounded-lg bg-muted", size)}>
          <Spinner />
        </View>
      ))}
    </>
  )
}
