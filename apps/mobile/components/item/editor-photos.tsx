import { useNavigation } from "@react-navigation/native"
import { View } from "react-native"
import { TakenPhotos } from "@/components/photo/taken-photos"
import { Chip, ChipRow } from "@/components/ui"
import { Camera, Images, PenLine } from "@/components/ui/icons"
import type { PhotoIntake } from "@/hooks/use-photo-intake"
import type { CaptureParams } from "@/navigation/routes"

interface EditorPhotosProps {
  intake: PhotoIntake
  params: CaptureParams
}

export function EditorPhotos({ intake, params }: EditorPhotosProps) {
  const navigation = useNavigation()
  const latest = intake.photos.at(-1)

  const openCamera = () =>
    intake.withRoom({ type: "Camera", payload: params }, () =>
      navigation.navigate("Camera", params),
    )

  return (
    <View className="-mb-2 gap-1.5">
      {intake.count > 0 && (
        <ChipRow>
          <TakenPhotos intake={intake} />
        </ChipRow>
      )}
      <ChipRow>
        <Chip label="Camera" icon={Camera} onPress={openCamera} />
        <Chip
          label="Library"
          icon={Images}
          disabled={intake.picking}
          onPress={intake.chooseFromLibrary}
        />
        {latest && (
          <Chip
            label="Mark up"
            accessibilityHint="Draws on the latest photo"
            icon={PenLine}
            disabled={intake.arriving > 0}
            onPress={() =>
              navigation.navigate("Markup", { projectId: params.projectId, photoId: latest.id })
            }
          />
        )}
      </ChipRow>
    </View>
  )
}
