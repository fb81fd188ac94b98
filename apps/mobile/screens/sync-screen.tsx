import { compareNaturally } from "@fixvouch/domain"
import { View } from "react-native"
import { KeepPhotosProgress } from "@/components/sync/keep-photos-progress"
import { ProjectSync } from "@/components/sync/project-sync"
import { Button, EmptyState, Intro, ScrollScreen } from "@/components/ui"
import { useProjectSummaries } from "@/hooks/use-project-summaries"
import { useSendAll } from "@/hooks/use-send-all"
import { useSyncState } from "@/hooks/use-session"
import { syncHeadline } from "@/lib/sync-headline"
import type { ScreenProps } from "@/navigation/routes"
import { awaitsSync } from "@/store/summary"

export function SyncScreen({ navigation }: ScreenProps<"Sync">) {
  const state = useSyncState()
  const { sendAll, busy } = useSendAll()
  const listed = useProjectSummaries()
    .filter((summary) => awaitsSync(summary) || summary.unreadable > 0)
    .sort((a, b) => compareNaturally(a.project.name, b.project.name))
  const headline = syncHeadline(state, listed)

  return (
    <ScrollScreen
      title="Sync"
      subtitle={state?.account.email}
      footer={
        state && state.problem?.code !== "signed_out" ? (
          <Button
            label={state.problem ? "Try again" : "Sync now"}
            variant={state.problem ? "primary" : "secondary"}
            busy={busy}
            onPress={sendAll}
          />
        ) : (
          <Button
            label={state ? "Sign in again" : "Sign in"}
            onPress={() => navigation.navigate("SignIn", { email: state?.account.email })}
          />
        )
      }
    >
      <KeepPhotosProgress />
      {listed.length > 0 ? (
        <View className="p-4">
          <Intro {...headline} />
        </View>
      ) : (
        <EmptyState {...headline} />
      )}
      {listed.map((summary) => (
        <ProjectSync key={summary.project.id} summary={summary} />
      ))}
    </ScrollScreen>
  )
}
