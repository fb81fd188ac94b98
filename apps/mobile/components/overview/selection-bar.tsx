import { allows, can, type Item } from "@fixvouch/domain"
import { useNavigation } from "@react-navigation/native"
import { useState } from "react"
import { View } from "react-native"
import { ContractorSheet } from "@/components/item/contractor-sheet"
import { DueDateSheet } from "@/components/item/due-date-sheet"
import { PrioritySheet } from "@/components/item/priority-sheet"
import { Button, Icon, Text, Touchable, type TouchableProps } from "@/components/ui"
import {
  ArchiveRestore,
  CalendarDays,
  CircleCheck,
  Flag,
  HardHat,
  type LucideIcon,
  RotateCcw,
  Send,
  Trash2,
} from "@/components/ui/icons"
import { useBulkActions } from "@/hooks/use-bulk-actions"
import type { OpenProject } from "@/hooks/use-project"
import { cn } from "@/lib/cn"

interface SelectionBarProps {
  project: OpenProject
  items: Item[]
  /** The list shows deleted items, which can only be restored. */
  deleted?: boolean
  onDone: () => void
}

export function SelectionBar({ project, items, deleted, onDone }: SelectionBarProps) {
  const navigation = useNavigation()
  const { change, assign, close, remove, restore } = useBulkActions(project, items, onDone)
  const [sheet, setSheet] = useState<"contractorId" | "dueDate" | "priority" | null>(null)
  const none = items.length === 0
  if (deleted)
    return <Button label="Restore" icon={ArchiveRestore} disabled={none} onPress={restore} />

  const closeSheet = () => setSheet(null)
  const sendableIds = items.filter((item) => allows(item, "send")).map(({ id }) => id)
  const allAccepted = !none && items.every((item) => allows(item, "reopen"))

  const send = () => {
    onDone()
    navigation.navigate("SendLink", { projectId: project.id, itemIds: sendableIds })
  }

  return (
    <View className="-m-2 flex-row flex-wrap">
      <Action
        label="Assign"
        icon={HardHat}
        disabled={none}
        onPress={() => setSheet("contractorId")}
      />
      <Action
        label="Due date"
        aria-label="Set due date"
        icon={CalendarDays}
        disabled={none}
        onPress={() => setSheet("dueDate")}
      />
      <Action
        label="Priority"
        aria-label="Set priority"
        icon={Flag}
        disabled={none}
        onPress={() => setSheet("priority")}
      />
      {can(project.role, "sendLinks") && (
        <Action label="Send" icon={Send} disabled={sendableIds.length === 0} onPress={send} />
      )}
      {can(project.role, "acceptWork") &&
        (allAccepted ? (
          <Action
            label="Reopen"
            icon={RotateCcw}
            onPress={() => change({ closed: false }, "reopened")}
          />
        ) : (
          <Action
            label="Close"
            icon={CircleCheck}
            disabled={!items.some((item) => allows(item, "close"))}
            onPress={close}
          />
        ))}
      <Action label="Delete" icon={Trash2} disabled={none} onPress={remove} />

      {sheet === "contractorId" && (
        <ContractorSheet
          project={project}
          value={shared(items, sheet)}
          onChange={assign}
          onClose={closeSheet}
        />
      )}
      {sheet === "dueDate" && (
        <DueDateSheet
          value={shared(items, sheet)}
          onChange={(dueDate) => change({ dueDate })}
          onClose={closeSheet}
        />
      )}
      {sheet === "priority" && (
        <PrioritySheet
          value={shared(items, sheet)}
          onChange={(priority) => change({ priority })}
          onClose={closeSheet}
        />
      )}
    </View>
  )
}

/** The value that all the items have, if they agree. */
function shared<Field extends keyof Item>(items: Item[], field: Field): Item[Field] | undefined {
  const first = items[0]?.[field]
  return items.every((item) => item[field] === first) ? first : undefined
}

interface ActionProps extends TouchableProps {
  label: string
  icon: LucideIcon
}

function Action({ label, icon, ...props }: ActionProps) {
  return (
    <Touchable
      className={cn(
        "min-h-14 min-w-12 grow items-center justify-center gap-1 px-1",
        props.disabled && "opacity-40",
      )}
      {...props}
    >
      <Icon as={icon} size={22} />
      <Text className="text-xs font-medium">{label}</Text>
    </Touchable>
  )
}
