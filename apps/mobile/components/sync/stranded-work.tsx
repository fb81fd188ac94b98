import { can, countOf } from "@fixvouch/domain"
import { View } from "react-native"
import { Banner, Button, FirstFew, ListRow } from "@/components/ui"
import type { OpenProject } from "@/hooks/use-project"
import { useStrandedWork } from "@/hooks/use-stranded-work"
import { workOf } from "@/lib/holdups"

interface StrandedWorkProps {
  project: OpenProject
}

/** Unsent work in a project that was deleted, or that the user has lost. */
export function StrandedWork({ project }: StrandedWorkProps) {
  const { restore, keep, discard } = useStrandedWork(project)
  const { removed, aheadOfServer } = project.summary
  const restorable = !removed && can(project.role, "deleteProject")

  return (
    <View>
      <Banner
        tone="warning"
        title={removed ? "You no longer have access to this project." : "This project was deleted."}
        message={
          aheadOfServer
            ? "The server lacks some of its work, so all of it is still on this phone. It syncs if you are invited again."
            : "Your own unsynced work is still on this phone."
        }
        className="mx-4"
      />
      <FirstFew>
        {workOf(project, project.unsent).map(({ id, title, detail }) => (
          <ListRow key={id} title={title} subtitle={detail} />
        ))}
      </FirstFew>
      {project.drafts.length > 0 && <ListRow title={countOf(project.drafts.length, "draft")} />}
      <View className="gap-2 px-4 pb-4">
        {restorable && (
          <Button
            label="Restore project"
            disabled={keep.isPending}
            onPress={() => restore.mutate()}
          />
        )}
        <Button
          label="Keep as a guest project"
          variant={restorable ? "secondary" : "primary"}
          busy={keep.isPending}
          onPress={() => keep.mutate()}
        />
        <Button
          label="Discard"
          variant="secondary"
          disabled={keep.isPending}
          onPress={() => discard.mutate()}
        />
      </View>
    </View>
  )
}
