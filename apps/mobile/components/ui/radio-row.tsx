import { View } from "react-native"
import { cn } from "@/lib/cn"
import { ListRow, type ListRowProps } from "./list"

interface RadioRowProps extends Pick<
  ListRowProps,
  "title" | "subtitle" | "trailing" | "disabled" | "onPress"
> {
  checked: boolean
}

export function RadioRow({ checked, ...row }: RadioRowProps) {
  const ring = checked ? "border-[7px] border-primary" : "border-2 border-input"
  return (
    <ListRow
      role="radio"
      aria-checked={checked}
      leading={<View className={cn("size-6 rounded-full", ring)} />}
      trailing={null}
      {...row}
    />
  )
}
