import { can } from "@fixvouch/domain"
import { ItemList } from "@/components/overview/item-list"
import { ListTools } from "@/components/overview/list-tools"
import { SelectionBar } from "@/components/overview/selection-bar"
import { ProjectGate } from "@/components/project/project-gate"
import { ProjectMenu } from "@/components/project/project-menu"
import { KeepPhotosProgress } from "@/components/sync/keep-photos-progress"
import { IconButton, MainAction, Screen } from "@/components/ui"
import { Camera, CheckCheck, X } from "@/components/ui/icons"
import { useItemSelection } from "@/hooks/use-item-selection"
import { useItemView } from "@/hooks/use-item-view"
import { useNewItem } from "@/hooks/use-new-item"
import type { OpenProject } from "@/hooks/use-project"
import { useResumedRestore } from "@/hooks/use-resumed-restore"
import type { ScreenProps } from "@/navigation/routes"

export function ProjectScreen(props: ScreenProps<"Project">) {
  return (
    <ProjectGate projectId={props.route.params.projectId} title="Project">
      {(project) => <Overview key={project.id} project={project} {...props} />}
    </ProjectGate>
  )
}

interface OverviewProps extends ScreenProps<"Project"> {
  project: OpenProject
}

function Overview({ project, navigation, route }: OverviewProps) {
  const view = useItemView(project)
  const selection = useItemSelection(view.shown)
  const newItem = useNewItem(project)
  useResumedRestore(project, { navigation, route })

  const editable = can(project.role, "edit")
  const browsing = editable && !selection.active
  const whileSelecting = selection.active && {
    title: `${selection.items.length} selected`,
    subtitle: project.project.name,
    leading: <IconButton icon={X} label="Stop selecting" onPress={selection.end} />,
    action: (
      <IconButton
        icon={CheckCheck}
        label={view.shown.every(selection.has) ? "Select none" : "Select all"}
        onPress={() => selection.toggle(view.shown)}
      />
    ),
    footer: editable && (
      <SelectionBar
        project={project}
        items={selection.items}
        deleted={view.filter.deleted}
        onDone={selection.end}
      />
    ),
  }

  return (
    <Screen
      title={project.project.name}
      subtitle={project.project.siteDescription}
      action={<ProjectMenu project={project} />}
      {...whileSelecting}
    >
      <KeepPhotosProgress projectId={project.id} />
      {project.items.length > 0 && (
        <ListTools view={view} onSelect={browsing ? selection.begin : undefined} />
      )}
      <ItemList project={project} view={view} selection={selection} />
      {browsing && <MainAction icon={Camera} label="New item" onPress={() => newItem.start()} />}
    </Screen>
  )
}
