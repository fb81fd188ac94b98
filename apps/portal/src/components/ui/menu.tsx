import { Check, Ellipsis, type LucideIcon } from "lucide-react"
import { type ReactNode, useId, useState } from "react"
import { cn } from "@/lib/cn"
import { IconButton } from "./button"

interface MenuProps {
  /** Draws the button that opens it, with these props. */
  trigger: (props: { popoverTarget: string }) => ReactNode
  className?: string
  children: ReactNode
}

/** A native popover: the browser places it by its button, and closes it on Escape or a click outside. */
export function Menu({ trigger, className, children }: MenuProps) {
  const id = useId()
  const [open, setOpen] = useState(false)
  return (
    <>
      {trigger({ popoverTarget: id })}
      <div
        id={id}
        popover="auto"
        onBeforeToggle={(event) => setOpen(event.newState === "open")}
        className={cn(
          "inset-auto my-1.5 max-h-[min(24rem,60dvh)] w-max max-w-72 min-w-48 overflow-y-auto rounded-lg border bg-card p-1 text-left text-foreground shadow-lg",
          "[position-area:bottom_span-right] [position-try-fallbacks:flip-inline,flip-block,flip-block_flip-inline,bottom]",
          className,
        )}
      >
        {open && children}
      </div>
    </>
  )
}

export function MoreMenu({ label, children }: { label: string; children: ReactNode }) {
  return (
    <Menu
      trigger={(props) => (
        <IconButton icon={Ellipsis} label={label} className="relative" {...props} />
      )}
      className="[position-area:bottom_span-left]"
    >
      {children}
    </Menu>
  )
}

interface MenuItemProps {
  icon?: LucideIcon
  chosen?: boolean
  destructive?: boolean
  onSelect: () => void
  children: ReactNode
}

export function MenuItem({ icon: Icon, chosen, destructive, onSelect, children }: MenuItemProps) {
  return (
    <button
      type="button"
      aria-current={chosen}
      onClick={({ currentTarget }) => {
        currentTarget.closest<HTMLElement>("[popover]")?.hidePopover()
        onSelect()
      }}
      className={cn(
        "flex h-8 w-full items-center gap-2.5 rounded-md px-2.5 text-left -outline-offset-2 hover:bg-muted pointer-coarse:h-11",
        destructive && "text-danger-text",
      )}
    >
      {Icon && <Icon />}
      <span className="flex-1 truncate">{children}</span>
      {chosen && <Check />}
    </button>
  )
}

export function MenuSeparator() {
  return <hr className="-mx-1 my-1" />
}
