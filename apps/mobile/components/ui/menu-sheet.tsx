import type { LucideIcon } from "./icons"
import { ListRow } from "./list"
import { Sheet, type SheetProps } from "./sheet"

export interface MenuAction {
  label: string
  hint?: string
  icon: LucideIcon
  destructive?: boolean
  onPress: () => void
}

interface MenuSheetProps extends Omit<SheetProps, "children"> {
  /** `false` entries are left out, so an action can be written as `allowed && { … }`. */
  actions: (MenuAction | false)[]
}

export function MenuSheet({ actions, ...sheet }: MenuSheetProps) {
  return (
    <Sheet {...sheet}>
      {actions
        .filter((action) => action !== false)
        .map(({ label, hint, onPress, ...look }) => (
          <ListRow
            key={label}
            title={label}
            subtitle={hint}
            aria-label={label}
            accessibilityHint={hint}
            trailing={null}
            onPress={() => {
              sheet.onClose()
              onPress()
            }}
            {...look}
          />
        ))}
    </Sheet>
  )
}
