import {
  allows,
  awaitsSending,
  type Contractor,
  dayOf,
  filterItems,
  groupByContractor,
  type Item,
  photosByItem,
} from "@fixvouch/domain"
import { FlashList } from "@shopify/flash-list"
import { type ReactNode, useState } from "react"
import { View } from "react-native"
import { Chip, EmptyState, SearchField, Text } from "@/components/ui"
import { ListChecks, SearchX } from "@/components/ui/icons"
import type { OpenProject } from "@/hooks/use-project"
import { ItemChoice } from "./item-choice"

const SEARCH_FROM = 10

interface ItemPickerProps {
  project: OpenProject
  /** His items come first. */
  contractorId: string | undefined
  /** Items that were selected on another screen. They come before all others. */
  broughtIds?: string[]
  value: string[]
  onChange: (itemIds: string[]) => void
  disabled: boolean
  /** Scrolls with the items, above them. */
  children?: ReactNode
}

/** The items that can be sent, to tick. */
export function ItemPicker(props: ItemPickerProps) {
  const { project, contractorId, broughtIds, value, onChange, disabled, children } = props
  const [search, setSearch] = useState("")

  const sendable = project.items
    .filter((item) => allows(item, "send"))
    .sort((a, b) => a.number - b.number)
  const found = filterItems(sendable, { search }, dayOf(project.store.now()))
  const rows = rowsOf(found, project.contractors, contractorId, new Set(broughtIds))
  const photos = photosByItem(project.photos, "before")
  const ticked = new Set(value)
  const unticked = found.filter((item) => awaitsSending(item) && !ticked.has(item.id))

  const toggle = (id: string) =>
    onChange(ticked.has(id) ? value.filter((other) => other !== id) : [...value, id])

  return (
    <FlashList
      data={rows}
      keyExtractor={(row) => ("title" in row ? `group ${row.key}` : row.id)}
      getItemType={(row) => ("title" in row ? "group" : "item")}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      renderItem={({ item: row }) =>
        "title" in row ? (
          <Text role="heading" variant="muted" className="px-4 pt-3 pb-1 font-semibold">
            {row.title}
          </Text>
        ) : (
          <ItemChoice
            item={row}
            picture={photos.get(row.id)?.[0]}
            checked={ticked.has(row.id)}
            disabled={disabled}
            onPress={() => toggle(row.id)}
          />
        )
      }
      ListHeaderComponent={
        sendable.length > 0 ? (
          <>
            {children}
            <View className="flex-row flex-wrap items-center gap-x-2 px-4 pt-3">
              <Text variant="heading" className="grow">
                Items
              </Text>
              {value.length > 0 && (
                <Chip label="Clear" disabled={disabled} onPress={() => onChange([])} />
              )}
              <Chip
                label="Select all open"
                disabled={disabled || unticked.length === 0}
                onPress={() => onChange([...value, ...unticked.map(({ id }) => id)])}
              />
            </View>
            {sendable.length >= SEARCH_FROM && (
              <View className="px-4 pt-1">
                <SearchField label="Search items" value={search} onChangeText={setSearch} />
              </View>
            )}
          </>
        ) : null
      }
      ListEmptyComponent={
        sendable.length > 0 ? (
          <EmptyState icon={SearchX} title="No match" message="Try another word or number." />
        ) : (
          <EmptyState
            icon={ListChecks}
            title="Nothing to send"
            message="Open and returned items can be sent, and this project has none."
          />
        )
      }
    />
  )
}

function rowsOf(
  items: Item[],
  contractors: Contractor[],
  contractorId: string | undefined,
  broughtIds: Set<string>,
) {
  const brought = items.filter(({ id }) => broughtIds.has(id))
  const others = items.filter(({ id }) => !broughtIds.has(id))
  // After his own, the unassigned items are the likeliest to be meant for him.
  const rank = (key: string) => (key === contractorId ? 0 : key ? 2 : 1)
  const groups = groupByContractor(others, contractors).sort((a, b) => rank(a.key) - rank(b.key))
  if (brought.length > 0)
    groups.unshift({ key: "brought", title: "Your selection", items: brought })
  return groups.flatMap((group) => [group, ...group.items])
}
