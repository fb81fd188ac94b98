import { useNavigation } from "@react-navigation/native"
import type { ReactNode } from "react"
import { Pressable, View } from "react-native"
import { Badge, Text } from "@/components/ui"
import { Pencil } from "@/components/ui/icons"
import type { Draft } from "@/store/rows"

interface DraftRowProps {
  projectId: string
  draft: Draft
  thumbnail: ReactNode
}

export function DraftRow({ projectId, draft, thumbnail }: DraftRowProps) {
  const navigation = useNavigation()
  return (
    <Pressable
      role="button"
      className="pl-4 active:bg-muted"
      onPress={() => navigation.navigate("ItemEditor", { projectId, itemId: draft.id })}
    >
      <View className="flex-row gap-3 border-b border-border py-3 pr-4">
        {thumbnail}
        <View className="flex-1 justify-between">
          <Text numberOfLines={1} className="font-semibold">
            {draft.description.trim() || "No description yet"}
          </Text>
          <Text variant="muted" numberOfLines={1}>
            {draft.location.trim() || "No location yet"}
          </Text>
          <Badge icon={Pencil} label="Draft" tone="warning" />
        </View>
      </View>
    </Pressable>
  )
}
