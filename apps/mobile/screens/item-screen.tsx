import { can, type Item } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { RefreshControl, View } from "react-native"
import { CloseSheet } from "@/components/item/close-sheet"
import { ItemFacts } from "@/components/item/item-facts"
import { ItemGallery } from "@/components/item/item-gallery"
import { ItemHeading } from "@/components/item/item-heading"
import { ItemHistory } from "@/components/item/item-history"
import { ItemNotices } from "@/components/item/item-notices"
import { ProjectGate } from "@/components/project/project-gate"
import { Button, EmptyState, IconButton, ListRow, ListSection, ScrollScreen } from "@/components/ui"
import { FileQuestionMark, Pencil, Trash2 } from "@/components/ui/icons"
import { useBulkActions } from "@/hooks/use-bulk-actions"
import { useItemSteps } from "@/hooks/use-item-steps"
import type { OpenProject } from "@/hooks/use-project"
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh"
import { photosOf } from "@/lib/item-photos"
import type { ScreenProps } from "@/navigation/routes"

export function ItemScreen({ route: { params } }: ScreenProps<"Item">) {
  return (
    <ProjectGate projectId={params.projectId} title="Item">
      {(project) => {
        const item = project.items.find(({ id }) => id === params.itemId)
        return item ? <ItemRecord project={project} item={item} /> : <ItemGone />
      }}
    </ProjectGate>
  )
}

interface ItemRecordProps {
  project: OpenProject
  item: Item
}

function ItemRecord({ project, item }: ItemRecordProps) {
  const navigation = useNavigation()
  const [closing, setClosing] = useState(false)
  const steps = useItemSteps(project, item, () => setClosing(true))
  const { remove } = useBulkActions(project, [item], () => navigation.goBack())
  const pull = usePullToRefresh(project.store.synced)

  const editable = can(project.role, "edit") && !item.deletedAt
  const photos = photosOf(project, item.id, "before")
  const unsent = project.unsent.filter(({ itemId }) => itemId === item.id)
  const edit = () => navigation.navigate("ItemEditor", { projectId: project.id, itemId: item.id })

  return (
    <ScrollScreen
      title={`Item ${item.number}`}
      subtitle={project.project.name}
      action={editable && <IconButton icon={Pencil} label="Edit" onPress={edit} />}
      refreshControl={pull.onRefresh && <RefreshControl {...pull} />}
      footer={
        steps.length > 0 && (
          <View className="flex-row gap-2">
            {steps.map((step, index) => (
              <Button
                key={step.label}
                variant={index === steps.length - 1 ? "primary" : "secondary"}
                className="flex-1 px-2"
                {...step}
              />
            ))}
          </View>
        )
      }
    >
      <View className="gap-4 px-4 pt-2">
        <ItemHeading item={item} waiting={unsent.some(({ state }) => state === "waiting")} />
        <ItemNotices item={item} unsent={unsent} />
        {photos.length > 0 && <ItemGallery projectId={project.id} photos={photos} />}
      </View>
      <ItemFacts project={project} item={item} />
      {project.store.synced && <ItemHistory project={project} item={item} />}
      {editable && (
        <ListSection>
          <ListRow title="Delete item" icon={Trash2} destructive trailing={null} onPress={remove} />
        </ListSection>
      )}
      {closing && (
        <CloseSheet project={project} itemId={item.id} onClose={() => setClosing(false)} />
      )}
    </ScrollScreen>
  )
}

function ItemGone() {
  return (
    <ScrollScreen title="Item">
      <EmptyState
        icon={FileQuestionMark}
        title="This item isn't on this phone"
        message="It was discarded before it was synced."
      />
    </ScrollScreen>
  )
}
