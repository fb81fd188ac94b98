import { can } from "@fixvouch/domain"
import { EmptyState, SkeletonRows } from "@/components/ui"
import { Camera, ClipboardList, SearchX } from "@/components/ui/icons"
import type { ItemView } from "@/hooks/use-item-view"
import { useNewItem } from "@/hooks/use-new-item"
import type { OpenProject } from "@/hooks/use-project"

interface NoItemsProps {
  project: OpenProject
  view: ItemView
}

export function NoItems({ project, view }: NoItemsProps) {
  const newItem = useNewItem(project)

  if (view.isFiltered) {
    return (
      <EmptyState
        icon={SearchX}
        title={view.filter.deleted ? "No deleted items found" : "No items found"}
        message="Try other words or fewer filters."
        action={{ label: "Clear filters", onPress: view.clearFilter }}
      />
    )
  }
  if (project.summary.arriving) return <SkeletonRows />
  if (!can(project.role, "edit")) {
    return (
      <EmptyState
        icon={ClipboardList}
        title="No items yet"
        message="Items appear here as they are recorded."
      />
    )
  }
  return (
    <EmptyState
      icon={Camera}
      title="No items yet"
      message="Walk the site and take a photo of each thing that needs fixing."
      action={{ label: "Add the first item", onPress: () => newItem.start() }}
    />
  )
}
