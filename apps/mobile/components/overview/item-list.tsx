import { can, type Item, photosByItem } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { FlashList, type FlashListRef } from "@shopify/flash-list"
import { useEffect, useMemo, useRef } from "react"
import { MainActionSpacer } from "@/components/ui"
import type { ItemSelection } from "@/hooks/use-item-selection"
import type { ItemView } from "@/hooks/use-item-view"
import type { OpenProject } from "@/hooks/use-project"
import { usePullToRefresh } from "@/hooks/use-pull-to-refresh"
import { draftRows, type OverviewRow, unsentByItem } from "@/lib/overview-rows"
import { DraftRow } from "./draft-row"
import { GroupHeading } from "./group-heading"
import { ItemRow } from "./item-row"
import { ListHeader } from "./list-header"
import { NoItems } from "./no-items"
import { Thumbnail } from "./thumbnail"

interface ItemListProps {
  project: OpenProject
  view: ItemView
  selection: ItemSelection
}

export function ItemList({ project, view, selection }: ItemListProps) {
  const navigation = useNavigation()
  const { id: projectId, store, role, contractors, photos, unsent, drafts } = project
  const refresh = usePullToRefresh(store.synced)
  const photosOf = useMemo(() => photosByItem(photos, "before"), [photos])
  const unsentOf = useMemo(() => unsentByItem(unsent), [unsent])
  const editable = can(role, "edit")
  const rows = editable && !view.isFiltered ? [...draftRows(drafts), ...view.rows] : view.rows

  // The search field and the grouping stay in reach however far down the list is.
  const list = useRef<FlashListRef<OverviewRow>>(null)
  useEffect(() => list.current?.scrollToTop(), [view.filter.search, view.grouping])

  const thumbnailOf = (id: string) => <Thumbnail projectId={projectId} photos={photosOf.get(id)} />
  const open = (item: Item) => navigation.navigate("Item", { projectId, itemId: item.id })

  function renderRow({ item: row }: { item: OverviewRow }) {
    if (row.type === "group") return <GroupHeading group={row} selection={selection} />
    if (row.type === "draft") {
      return (
        <DraftRow projectId={projectId} draft={row.draft} thumbnail={thumbnailOf(row.draft.id)} />
      )
    }
    const { item } = row
    const toggle = () => selection.toggle([item])
    return (
      <ItemRow
        item={item}
        thumbnail={thumbnailOf(item.id)}
        contractorName={contractors.find(({ id }) => id === item.contractorId)?.name}
        provisional={store.synced && item.version === 0}
        unsent={unsentOf.get(item.id)}
        today={view.today}
        selected={selection.active ? selection.has(item) : undefined}
        onPress={selection.active ? toggle : () => open(item)}
        onLongPress={editable ? toggle : undefined}
      />
    )
  }

  return (
    <FlashList
      ref={list}
      testID="item-list"
      data={rows}
      keyExtractor={(row) => row.key}
      getItemType={(row) => row.type}
      renderItem={renderRow}
      // Otherwise a new item lands above the top of the screen.
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      ListHeaderComponent={<ListHeader project={project} view={view} />}
      ListEmptyComponent={<NoItems project={project} view={view} />}
      ListFooterComponent={MainActionSpacer}
      {...refresh}
    />
  )
}
