import { countOf, progressOf } from "@fixvouch/domain"
import { View } from "react-native"
import { ProjectBanners } from "@/components/project/project-banners"
import { ProjectProgress } from "@/components/project/project-progress"
import { SyncIndicator } from "@/components/sync/sync-indicator"
import { Text, Touchable } from "@/components/ui"
import type { ItemView } from "@/hooks/use-item-view"
import type { OpenProject } from "@/hooks/use-project"
import { FilterChips } from "./filter-chips"

interface ListHeaderProps {
  project: OpenProject
  view: ItemView
}

export function ListHeader({ project, view }: ListHeaderProps) {
  const { summary, store, items } = project
  const { filter, shown } = view
  const found = filter.deleted
    ? countOf(shown.length, "deleted item")
    : `${shown.length} of ${countOf(progressOf(summary.counts).total, "item")}`

  return (
    <View className="px-4">
      {/* During a search the keyboard leaves room only for what was found. */}
      {!filter.search && (
        <View className="gap-3 pb-2">
          <ProjectProgress
            counts={summary.counts}
            aside={<SyncIndicator synced={store.synced} />}
          />
          <ProjectBanners summary={summary} />
        </View>
      )}
      {items.length > 0 && (
        <FilterChips project={project} filter={filter} onChange={view.changeFilter} />
      )}
      {view.isFiltered && shown.length > 0 && (
        <View className="flex-row flex-wrap items-center justify-between">
          <Text variant="muted" aria-live="polite">
            {found}
          </Text>
          <Touchable className="min-h-12 justify-center" onPress={view.clearFilter}>
            <Text variant="label" className="underline">
              Clear filters
            </Text>
          </Touchable>
        </View>
      )}
    </View>
  )
}
