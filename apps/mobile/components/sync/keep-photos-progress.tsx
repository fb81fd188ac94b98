import { View } from "react-native"
import { useSession, useSessionState } from "@/hooks/use-session"
import { StepProgress } from "./step-progress"

interface KeepPhotosProgressProps {
  /** Left out, any project's. */
  projectId?: string
}

/** Shows only while photos that the user asked for are fetched. Thumbnails come quietly. */
export function KeepPhotosProgress({ projectId }: KeepPhotosProgressProps) {
  const session = useSession()
  const progress = useSessionState(session?.sync.downloads.progress, (state) => state)
  if (!progress || (projectId && projectId !== progress.projectId)) return null
  if (session?.store.summary(progress.projectId)?.keep !== "all") return null

  return (
    <View className="px-4 py-2">
      <StepProgress
        label="Saving photos for offline use"
        done={progress.done}
        total={progress.total}
      />
    </View>
  )
}
