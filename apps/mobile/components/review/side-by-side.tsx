import { PHOTO_KINDS } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { View } from "react-native"
import type { OpenProject } from "@/hooks/use-project"
import { evidenceOf, SIDE_NAMES } from "@/lib/evidence"
import { EvidenceSide } from "./evidence-side"

const TALLEST = 3 / 4
const WIDEST = 4 / 3

interface SideBySideProps {
  project: OpenProject
  submissionId: string
}

export function SideBySide({ project, submissionId }: SideBySideProps) {
  const navigation = useNavigation()
  const [shown, setShown] = useState({ before: 0, completion: 0 })
  const evidence = evidenceOf(project, submissionId)

  // One frame fits every picture, so nothing jumps as she picks another.
  const shapes = Object.values(evidence).flatMap((side) => side.map((it) => it.width / it.height))
  const aspectRatio = Math.max(TALLEST, Math.min(WIDEST, ...shapes))

  return (
    <View className="flex-row gap-2">
      {PHOTO_KINDS.map((kind) => (
        <EvidenceSide
          key={kind}
          projectId={project.id}
          name={SIDE_NAMES[kind]}
          pictures={evidence[kind]}
          aspectRatio={aspectRatio}
          index={shown[kind]}
          onIndexChange={(index) => setShown({ ...shown, [kind]: index })}
          onZoom={() =>
            navigation.navigate("Compare", { projectId: project.id, submissionId, shown })
          }
        />
      ))}
    </View>
  )
}
