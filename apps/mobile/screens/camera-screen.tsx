import { StackActions, useNavigation } from "@react-navigation/native"
import { useMutation } from "@tanstack/react-query"
import type { CameraView } from "expo-camera"
import { useRef, useState } from "react"
import { ScrollView, View } from "react-native"
import { CameraControls } from "@/components/camera/camera-controls"
import { Viewfinder } from "@/components/camera/viewfinder"
import { Darkroom } from "@/components/photo/darkroom"
import { TakenPhotos } from "@/components/photo/taken-photos"
import { ProjectGate } from "@/components/project/project-gate"
import { Button, IconButton, Screen } from "@/components/ui"
import { Flashlight, X } from "@/components/ui/icons"
import { useCloseOnSite } from "@/hooks/use-close-on-site"
import { usePhotoIntake } from "@/hooks/use-photo-intake"
import type { OpenProject } from "@/hooks/use-project"
import { takePicture } from "@/lib/take-picture"
import type { Routes, ScreenProps } from "@/navigation/routes"

export function CameraScreen({ route: { params } }: ScreenProps<"Camera">) {
  return (
    <Darkroom>
      <ProjectGate projectId={params.projectId} title="Camera">
        {(project) => <Camera project={project} params={params} />}
      </ProjectGate>
    </Darkroom>
  )
}

interface CameraProps {
  project: OpenProject
  params: Routes["Camera"]
}

function Camera({ project, params }: CameraProps) {
  const navigation = useNavigation()
  const intake = usePhotoIntake(project, "Camera", params)
  const close = useCloseOnSite(project, params.itemId)
  const [camera, setCamera] = useState<CameraView | null>(null)
  const [torch, setTorch] = useState(params.torch ?? false)
  const strip = useRef<ScrollView>(null)
  const shot = useMutation({ mutationFn: takePicture, onSuccess: (uri) => intake.add([uri]) })

  const item = project.items.find(({ id }) => id === params.itemId)
  const name = item ? `Item ${item.number}` : "New item"
  const onwardLabel = intake.count > 0 || shot.isPending ? "Next" : "No photo"

  function shoot() {
    if (camera) intake.withRoom({ type: "Camera", payload: params }, () => shot.mutate(camera))
  }

  function goOn() {
    if (params.closing) close.mutate(undefined, { onSuccess: () => navigation.goBack() })
    // Goes back to the editor if she came from it, and otherwise takes the camera's place.
    else navigation.dispatch(StackActions.popTo("ItemEditor", { ...params, torch }))
  }

  return (
    <Screen
      title={params.closing ? "After photo" : name}
      subtitle={(item ?? params.carried)?.location ?? project.project.name}
      leading={<IconButton icon={X} label="Close camera" onPress={() => navigation.goBack()} />}
      action={
        <IconButton
          icon={Flashlight}
          label="Torch"
          role="switch"
          aria-checked={torch}
          variant={torch ? "primary" : "ghost"}
          disabled={!camera}
          onPress={() => setTorch(!torch)}
        />
      }
    >
      <View className="flex-1">
        <Viewfinder torch={torch} onCamera={setCamera} />
        <ScrollView
          ref={strip}
          horizontal
          showsHorizontalScrollIndicator={false}
          onContentSizeChange={() => strip.current?.scrollToEnd()}
          className="absolute inset-x-0 bottom-0"
          contentContainerClassName="gap-2 px-4 pb-2"
        >
          <TakenPhotos intake={intake} small />
        </ScrollView>
      </View>
      <CameraControls
        canShoot={camera !== null && !shot.isPending}
        onShoot={shoot}
        picking={intake.picking}
        onLibrary={intake.chooseFromLibrary}
      >
        <Button
          label={params.closing ? "Close item" : onwardLabel}
          variant={intake.count > 0 || params.closing ? "primary" : "overlay"}
          className="rounded-full px-2"
          disabled={shot.isPending || close.isPending}
          onPress={goOn}
        />
      </CameraControls>
    </Screen>
  )
}
