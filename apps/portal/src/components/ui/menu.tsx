import * as Dropdown from "@radix-ui/react-dropdown-menu"
import { Check, ChevronRight, Ellipsis, type LucideIcon, Square, SquareCheck } from "lucide-react"
import { createContext, type ReactElement, type ReactNode, use, useState } from "react"
import { cn } from "@/lib/cn"
import { IconButton } from "./button"

const ROW =
  "flex min-h-8 cursor-pointer items-center gap-2.5 rounded-md px-2.5 py-1.5 outline-hidden data-highlighted:bg-foreground/8 pointer-coarse:min-h-11"
const ROW_TEXT = "line-clamp-2 flex-1 wrap-anywhere"

const OpenerContext = createContext<HTMLElement | null>(null)

interface MenuProps {
  /** The button that opens it. */
  trigger: ReactElement
  align?: "start" | "end"
  className?: string
  children: ReactNode
}

export function Menu({ trigger, align = "start", className, children }: MenuProps) {
  const [opener, setOpener] = useState<HTMLElement | null>(null)
  return (
    // A modal menu injects a style element, which the page's policy forbids.
    <Dropdown.Root modal={false}>
      <Dropdown.Trigger asChild ref={setOpener}>
        {trigger}
      </Dropdown.Trigger>
      <Dropdown.Portal container={opener?.closest("main, nav")}>
        <Dropdown.Content
          align={align}
          sideOffset={6}
          collisionPadding={8}
          className={cn(
            "z-40 max-h-[min(24rem,var(--radix-dropdown-menu-content-available-height))] max-w-72 min-w-48 overflow-y-auto rounded-lg border bg-card p-1 shadow-lg outline-hidden",
            className,
          )}
        >
          <OpenerContext value={opener}>{children}</OpenerContext>
        </Dropdown.Content>
      </Dropdown.Portal>
    </Dropdown.Root>
  )
}

export function MoreMenu({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Menu trigger={<IconButton icon={Ellipsis} label={label} className="relative" />} align="end">
      {children}
    </Menu>
  )
}

interface MenuItemProps {
  icon?: LucideIcon
  chosen?: boolean
  /** Choosing it adds rows to the menu, which stays open. */
  unfolds?: boolean
  destructive?: boolean
  onSelect: () => void
  children: ReactNode
}

export function MenuItem({
  icon: Icon,
  chosen,
  unfolds,
  destructive,
  onSelect,
  children,
}: MenuItemProps) {
  const opener = use(OpenerContext)

  function select(event: Event) {
    if (unfolds) event.preventDefault()
    // A dialog hands the focus back to whatever had it, and this row will be gone by then.
    else opener?.focus()
    onSelect()
  }

  return (
    <Dropdown.Item
      aria-current={chosen}
      onSelect={select}
      className={cn(ROW, destructive && "text-danger-text")}
    >
      {Icon && <Icon />}
      <span className={ROW_TEXT}>{children}</span>
      {chosen ? <Check /> : unfolds && <ChevronRight className="text-muted-foreground" />}
    </Dropdown.Item>
  )
}

interface MenuCheckboxProps {
  checked: boolean
  onToggle: () => void
  children: ReactNode
}

/** The menu stays open, so that several can be ticked. */
export function MenuCheckbox({ checked, onToggle, children }: MenuCheckboxProps) {
  return (
    <Dropdown.CheckboxItem
      checked={checked}
      onCheckedChange={onToggle}
      onSelect={(event) => event.preventDefault()}
      className={ROW}
    >
      {checked ? <SquareCheck /> : <Square className="text-input" />}
      <span className={ROW_TEXT}>{children}</span>
    </Dropdown.CheckboxItem>
  )
}

export function MenuLabel({ children }: { children: ReactNode }) {
  return (
    <Dropdown.Label className="px-2.5 py-1.5 text-xs wrap-anywhere text-muted-foreground">
      {children}
    </Dropdown.Label>
  )
}

export function MenuSeparator() {
  return <Dropdown.Separator className="-mx-1 my-1 border-t" />
}
