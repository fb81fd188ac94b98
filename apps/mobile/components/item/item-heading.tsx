import { isOverdue, type Item } from "@fixvouch/domain"
import { View } from "react-native"
import { Badge, Icon, StatusBadge, Text } from "@/components/ui"
import { Clock, CloudUpload, MapPin } from "@/components/ui/icons"
import { useToday } from "@/hooks/use-today"

/** A description longer than this is set as a paragraph, not as a title. */
const TITLE_LENGTH = 120

interface ItemHeadingProps {
  item: Item
  waiting: boolean
}

export function ItemHeading({ item, waiting }: ItemHeadingProps) {
  const today = useToday()
  const overdue = !item.deletedAt && isOverdue(item, today)
  return (
    <View className="gap-2">
      <View className="flex-row flex-wrap gap-2">
        <StatusBadge status={item.status} />
        {overdue && <Badge tone="danger" icon={Clock} label="Overdue" />}
        {waiting && <Badge icon={CloudUpload} label="Not synced" />}
      </View>
      <Text
        selectable
        className={item.description.length > TITLE_LENGTH ? "font-medium" : "text-xl font-semibold"}
      >
        {item.description}
      </Text>
      <View className="flex-row gap-1.5">
        <View className="pt-1">
          <Icon as={MapPin} size={16} className="text-muted-foreground" />
        </View>
        <Text className="flex-1 text-muted-foreground">{item.location}</Text>
      </View>
    </View>
  )
}
