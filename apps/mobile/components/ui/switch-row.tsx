import { View } from "react-native"
import { cn } from "@/lib/cn"
import { ListRow, type ListRowProps } from "./list"

interface SwitchRowProps extends Pick<ListRowProps, "title" | "subtitle" | "icon" | "disabled"> {
  checked: boolean
  onChange: (checked: boolean) => void
}

/** The whole row is the control, which makes a far larger target than the switch. */
export function SwitchRow({ checked, onChange, ...row }: SwitchRowProps) {
  return (
    <ListRow
      role="switch"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      trailing={
        <View
          className={cn("w-12 rounded-full p-0.5", checked ? "items-end bg-primary" : "bg-input")}
        >
          <View className="size-6 rounded-full bg-background" />
        </View>
      }
      {...row}
    />
  )
}
