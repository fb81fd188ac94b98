import { can } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { useMutation } from "@tanstack/react-query"
import { useState } from "react"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Darkroom } from "@/components/photo/darkroom"
import { PhotoGone } from "@/components/photo/photo-gone"
import { PhotoPager } from "@/components/photo/photo-pager"
import { ProjectGate } from "@/components/project/project-gate"
import { Button, IconButton, Screen, useConfirm } from "@/components/ui"
import { PenLine, Trash2, X } from "@/components/ui/icons"
import type { OpenProject } from "@/hooks/use-project"
import { evidenceSlides, itemSlides, PHOTO_NAMES } from "@/lib/item-photos"
import type { Routes, ScreenProps } from "@/navigation/routes"
import { deletePhoto } from "@/store/photo-actions"

export function PhotoViewerScreen({ route: { params } }: ScreenProps<"PhotoViewer">) {
  return (
    <Darkroom>
      <ProjectGate projectId={params.projectId} title="Photo">
        {(project) => <PhotoViewer project={project} params={params} />}
      </ProjectGate>
    </Darkroom>
  )
}

interface PhotoViewerProps {
  project: OpenProject
  params: Routes["PhotoViewer"]
}

function PhotoViewer({ project, params: { projectId, photoId, submissionId } }: PhotoViewerProps) {
  const navigation = useNavigation()
  const confirm = useConfirm()
  const { bottom } = useSafeAreaInsets()

  // Remembered, since the photo that was opened may be the first to be deleted.
  const [opened] = useState(() => project.photos.find(({ id }) => id === photoId))
  const ofItem = opened ? itemSlides(project, opened.itemId, opened.kind) : []
  const slides = submissionId ? evidenceSlides(project, submissionId) : ofItem
  const [place, setPlace] = useState(() =>
    slides.findIndex(({ picture }) => picture.id === photoId),
  )
  const index = Math.min(place, slides.length - 1)
  const slide = slides[index]

  const itemIsDeleted = project.items.some(
    ({ id, deletedAt }) => id === opened?.itemId && deletedAt,
  )
  const changeable = can(project.role, "edit") && !itemIsDeleted ? slide?.changeable : undefined

  const remove = useMutation({
    async mutationFn(id: string) {
      const confirmed = await confirm({
        title: "Delete this photo?",
        message: "Its markup goes with it. This cannot be undone.",
        confirmLabel: "Delete",
        destructive: true,
      })
      if (!confirmed) return
      await deletePhoto(project, id)
      if (slides.length === 1) navigation.goBack()
    },
  })

  if (!slide) return <PhotoGone />
  return (
    <Screen
      title={PHOTO_NAMES[slide.kind]}
      subtitle={`${index + 1} of ${slides.length}`}
      leading={<IconButton icon={X} label="Close" onPress={() => navigation.goBack()} />}
      action={
        changeable && (
          <IconButton
            icon={Trash2}
            label="Delete photo"
            onPress={() => remove.mutate(changeable.id)}
          />
        )
      }
    >
      <PhotoPager
        projectId={projectId}
        pictures={slides.map(({ picture }) => picture)}
        index={index}
        onIndexChange={setPlace}
      />
      <View className="px-4" style={{ paddingBottom: bottom + 12 }}>
        {changeable && (
          <Button
            label={changeable.markup ? "Edit markup" : "Mark up"}
            icon={PenLine}
            variant="secondary"
            onPress={() => navigation.navigate("Markup", { projectId, photoId: changeable.id })}
          />
        )}
      </View>
    </Screen>
  )
}
