import type { MarkColor, Point } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { useEffect, useRef, useState } from "react"
import { View } from "react-native"
import { DrawingSurface } from "@/components/markup/drawing-surface"
import { LabelSheet } from "@/components/markup/label-sheet"
import { MarkedPhoto } from "@/components/markup/marked-photo"
import { MarkupToolbar, TOOLS } from "@/components/markup/markup-toolbar"
import { Darkroom } from "@/components/photo/darkroom"
import { PhotoGone } from "@/components/photo/photo-gone"
import { Stage } from "@/components/photo/stage"
import { ProjectGate } from "@/components/project/project-gate"
import { Button, IconButton, QueryState, Screen } from "@/components/ui"
import { X } from "@/components/ui/icons"
import { useDiscardGuard } from "@/hooks/use-discard-guard"
import { useMarkup, useOriginal } from "@/hooks/use-markup"
import type { OpenProject } from "@/hooks/use-project"
import type { Tool } from "@/lib/marks"
import type { ScreenProps } from "@/navigation/routes"
import type { DevicePhoto } from "@/store/shown"

export function MarkupScreen({ route: { params } }: ScreenProps<"Markup">) {
  return (
    <Darkroom>
      <ProjectGate projectId={params.projectId} title="Mark up">
        {(project) => {
          const photo = project.photos.find(({ id }) => id === params.photoId)
          return photo && !photo.deletedAt ? (
            <Markup project={project} photo={photo} />
          ) : (
            <PhotoGone />
          )
        }}
      </ProjectGate>
    </Darkroom>
  )
}

interface MarkupProps {
  project: OpenProject
  photo: DevicePhoto
}

function Markup({ project, photo }: MarkupProps) {
  const navigation = useNavigation()
  const view = useRef<View>(null)
  const original = useOriginal(project, photo)
  const { marks, changed, add, undo, save } = useMarkup(project, photo, view)
  const [tool, setTool] = useState<Tool>("arrow")
  const [color, setColor] = useState<MarkColor>("red")
  const [labelAt, setLabelAt] = useState<Point>()
  // A capture does not wait for the photo to be drawn.
  const [loaded, setLoaded] = useState(false)

  useDiscardGuard(changed && !save.isSuccess)
  useEffect(() => {
    if (save.isSuccess) navigation.goBack()
  }, [save.isSuccess, navigation])

  return (
    <Screen
      title="Mark up"
      subtitle={TOOLS.find((choice) => choice.tool === tool)?.hint}
      leading={<IconButton icon={X} label="Cancel" onPress={() => navigation.goBack()} />}
      footer={
        <>
          <MarkupToolbar
            tool={tool}
            onTool={setTool}
            color={color}
            onColor={setColor}
            canUndo={marks.length > 0 && !save.isPending}
            onUndo={undo}
          />
          <Button
            label="Save markup"
            disabled={!loaded}
            busy={save.isPending}
            onPress={() => save.mutate()}
          />
        </>
      }
    >
      <QueryState query={original}>
        {(uri) => (
          <Stage>
            {(fit) => (
              <View className="self-center">
                <MarkedPhoto
                  ref={view}
                  uri={uri}
                  marks={marks}
                  canvas={fit(photo)}
                  onLoad={() => setLoaded(true)}
                />
                {!save.isPending && (
                  <DrawingSurface
                    canvas={fit(photo)}
                    tool={tool}
                    color={color}
                    onStroke={add}
                    onPlaceLabel={setLabelAt}
                  />
                )}
              </View>
            )}
          </Stage>
        )}
      </QueryState>
      {labelAt && (
        <LabelSheet
          onAdd={(label) => add({ tool: "text", color, at: labelAt, label })}
          onClose={() => setLabelAt(undefined)}
        />
      )}
    </Screen>
  )
}
