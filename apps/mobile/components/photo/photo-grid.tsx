import { useNavigation } from "@react-navigation/native"
import { View } from "react-native"
import type { DevicePicture } from "@/store/photo-folder"
import { PhotoTile } from "./photo-tile"

interface PhotoGridProps {
  projectId: string
  pictures: DevicePicture[]
  /** What screen readers call each, before its number. */
  name: string
  /** Opens them among the rest of this submission's evidence. */
  submissionId?: string
}

/** Thumbnails that open full screen. */
export function PhotoGrid({ projectId, pictures, name, submissionId }: PhotoGridProps) {
  const navigation = useNavigation()
  return (
    <View className="flex-row flex-wrap gap-2">
      {pictures.map((picture, index) => (
        <PhotoTile
          key={picture.id}
          projectId={projectId}
          picture={picture}
          label={`${name} ${index + 1}`}
          className="size-24"
          onPress={() =>
            navigation.navigate("PhotoViewer", { projectId, photoId: picture.id, submissionId })
          }
        />
      ))}
    </View>
  )
}
