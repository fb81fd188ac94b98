import { PHOTO_KINDS } from "@fixvouch/domain"
import { View } from "react-native"
import { useSafeAreaInsets } from "react-native-safe-area-context"
import { Darkroom } from "@/components/photo/darkroom"
import { ProjectGate } from "@/components/project/project-gate"
import { ComparePane } from "@/components/review/compare-pane"
import { IconButton, Screen } from "@/components/ui"
import { X } from "@/components/ui/icons"
import { evidenceOf, SIDE_NAMES } from "@/lib/evidence"
import type { ScreenProps } from "@/navigation/routes"

/** Before over after, each with a zoom of its own, to look at the same spot in both. */
export function CompareScreen({ navigation, route }: ScreenProps<"Compare">) {
  const { projectId, submissionId, shown } = route.params
  const { bottom } = useSafeAreaInsets()
  const close = <IconButton icon={X} label="Close" onPress={() => navigation.goBack()} />

  return (
    <Darkroom>
      <ProjectGate projectId={projectId} title="Compare">
        {(project) => (
          <Screen title="Compare" subtitle="Pinch or tap twice to zoom" leading={close}>
            <View className="flex-1" style={{ paddingBottom: bottom }}>
              {PHOTO_KINDS.map((kind) => (
                <ComparePane
                  key={kind}
                  projectId={projectId}
                  name={SIDE_NAMES[kind]}
                  pictures={evidenceOf(project, submissionId)[kind]}
                  firstIndex={shown[kind]}
                  onEnlarge={(photoId) =>
                    navigation.navigate("PhotoViewer", { projectId, submissionId, photoId })
                  }
                />
              ))}
            </View>
          </Screen>
        )}
      </ProjectGate>
    </Darkroom>
  )
}
