import { View } from "react-native"
import { cn } from "@/lib/cn"
import { Icon } from "./icon"
import { Check } from "./icons"
import { ListRow, type ListRowProps } from "./list"

interface CheckboxProps {
  checked: boolean
}

/** The box alone. The row around it takes the press and has the role. */
export function Checkbox({ checked }: CheckboxProps) {
  return (
    <View
      className={cn(
        "size-6 items-center justify-center rounded-md border-2",
        checked ? "border-primary bg-primary" : "border-input",
      )}
    >
      {checked && <Icon as={Check} size={16} className="text-primary-foreground" />}
    </View>
  )
}

interface CheckboxRowProps extends Pick<
  ListRowProps,
  "title" | "subtitle" | "value" | "trailing" | "disabled"
> {
  checked: boolean
  onChange: (checked: boolean) => void
}

export function CheckboxRow({ checked, onChange, ...row }: CheckboxRowProps) {
  return (
    <ListRow
      role="checkbox"
      aria-checked={checked}
      onPress={() => onChange(!checked)}
      leading={<Checkbox checked={checked} />}
      trailing={null}
      {...row}
    />
  )
}
