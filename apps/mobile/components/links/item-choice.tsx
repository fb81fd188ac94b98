import type { Item } from "@fixvouch/domain"
import { Pressable, View } from "react-native"
import { Photo } from "@/components/photo/photo"
import { Checkbox, StatusBadge, Text } from "@/components/ui"
import type { DevicePicture } from "@/store/photo-folder"

interface ItemChoiceProps {
  item: Item
  picture: DevicePicture | undefined
  checked: boolean
  disabled: boolean
  onPress: () => void
}

export function ItemChoice({ item, picture, checked, ...pressable }: ItemChoiceProps) {
  return (
    <Pressable
      role="checkbox"
      aria-checked={checked}
      className="flex-row items-center gap-3 pl-4 active:bg-muted"
      {...pressable}
    >
      <Checkbox checked={checked} />
      <View className="min-h-16 flex-1 flex-row items-center gap-3 border-b border-border py-2 pr-4">
        <View className="flex-1 gap-0.5">
          <Text numberOfLines={2} className="font-medium">
            <Text className="text-muted-foreground">#{item.number}</Text> {item.description}
          </Text>
          <View className="flex-row items-center gap-2">
            {item.status !== "open" && (
              <View>
                <StatusBadge status={item.status} />
              </View>
            )}
            <Text variant="muted" numberOfLines={1} className="flex-1">
              {item.location}
            </Text>
          </View>
        </View>
        {picture && <Photo projectId={item.projectId} picture={picture} className="size-12" />}
      </View>
    </Pressable>
  )
}
