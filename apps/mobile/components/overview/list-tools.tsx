import type { Grouping } from "@fixvouch/domain"
import { useState } from "react"
import { View } from "react-native"
import { type Choice, ChoiceSheet, IconButton, SearchField } from "@/components/ui"
import { Layers, ListChecks } from "@/components/ui/icons"
import type { ItemView } from "@/hooks/use-item-view"

const GROUPINGS: Choice<Grouping>[] = [
  { value: "none", label: "No groups" },
  { value: "location", label: "By location" },
  { value: "contractor", label: "By contractor" },
]

interface ListToolsProps {
  view: ItemView
  /** Left out where the user cannot select. */
  onSelect?: () => void
}

export function ListTools({ view, onSelect }: ListToolsProps) {
  const [choosing, setChoosing] = useState(false)
  return (
    <View className="flex-row items-center pr-1 pb-1 pl-4">
      <View className="flex-1 pr-1">
        <SearchField
          label="Search items"
          value={view.filter.search ?? ""}
          onChangeText={(search) => view.changeFilter({ search })}
        />
      </View>
      <IconButton
        icon={Layers}
        label="Group items"
        variant={view.grouping === "none" ? "ghost" : "secondary"}
        onPress={() => setChoosing(true)}
      />
      {onSelect && <IconButton icon={ListChecks} label="Select items" onPress={onSelect} />}
      {choosing && (
        <ChoiceSheet
          title="Group items"
          options={GROUPINGS}
          value={view.grouping}
          onChange={view.setGrouping}
          onClose={() => setChoosing(false)}
        />
      )}
    </View>
  )
}
