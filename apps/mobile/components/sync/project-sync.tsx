import { countOf } from "@fixvouch/domain"
import { View } from "react-native"
import { Banner, Skeleton, Text } from "@/components/ui"
import { useProject } from "@/hooks/use-project"
import { holdupsOf } from "@/lib/holdups"
import { awaitsSync, type ProjectSummary } from "@/store/summary"
import { HoldupGroup } from "./holdup-group"
import { StrandedWork } from "./stranded-work"
import { UploadProgress } from "./upload-progress"

interface ProjectSyncProps {
  summary: ProjectSummary
}

/** One project on the Sync screen. */
export function ProjectSync({ summary }: ProjectSyncProps) {
  const { project, unreadable } = summary
  const kept = "The damaged text is kept on the phone as it is."
  return (
    <View className="gap-2 border-t border-border pt-4 pb-2">
      <Text variant="heading" numberOfLines={2} className="px-4">
        {project.name}
      </Text>
      {unreadable > 0 && (
        <Banner
          tone="danger"
          title={`${countOf(unreadable, "saved record")} could not be read`}
          message={
            project.ownerType === "guest"
              ? `${kept} Check the project for a missing item or photo.`
              : `${kept} What had synced comes back from the server.`
          }
          className="mx-4 mb-2"
        />
      )}
      {awaitsSync(summary) && <UnsentWorkOf projectId={project.id} />}
    </View>
  )
}

function UnsentWorkOf({ projectId }: { projectId: string }) {
  const opening = useProject(projectId)
  if (opening.state === "failed") {
    const retry = { label: "Try again", onPress: opening.retry }
    return <Banner tone="danger" title="The project didn't open" action={retry} className="mx-4" />
  }
  if (opening.state !== "open") return <Skeleton className="mx-4 h-16" />

  const { project } = opening
  const deletedHere = project.unsent.some(({ type }) => type === "project")
  if (project.summary.removed || (project.project.deletedAt && !deletedHere)) {
    return <StrandedWork project={project} />
  }

  return (
    <>
      {project.unsent.some(({ type, state }) => type === "photo" && state === "waiting") && (
        <View className="px-4 pb-2">
          <UploadProgress photos={project.photos} />
        </View>
      )}
      {holdupsOf(project).map((holdup) => (
        <HoldupGroup key={holdup.key} project={project} holdup={holdup} />
      ))}
    </>
  )
}
