import { type Item, NO_CONTRACTOR, PRIORITY_CHOICES } from "@fixvouch/domain"
import { CalendarDays, ChevronsUp, HardHat, LoaderCircle, X } from "lucide-react"
import { useState } from "react"
import { ItemActions } from "@/components/items/item-actions"
import { Button, IconButton, Menu, MenuItem } from "@/components/ui"
import { useItemActions } from "@/hooks/use-item-actions"
import { useProject } from "@/hooks/use-project"
import { contractorChoices } from "@/lib/choices"
import { DueDateDialog } from "./due-date-dialog"

/**
 * Without items it is hidden and not removed: sending takes items out of a filtered list, and the
 * dialog with the new link has to outlive that.
 */
export function BulkBar({ items, onClear }: { items: Item[]; onClear: () => void }) {
  const { contractors } = useProject().records
  const { update, busy } = useItemActions()
  const [dating, setDating] = useState<Item[]>()
  const assignees = [...contractorChoices(contractors), { value: null, label: NO_CONTRACTOR }]

  return (
    <div
      role="group"
      aria-label="Selected items"
      hidden={items.length === 0}
      className="absolute inset-x-1 bottom-5 z-20 mx-auto flex w-fit flex-wrap items-center justify-center rounded-xl border border-input bg-card p-1.5 shadow-[0_4px_24px] shadow-black/25"
    >
      <IconButton icon={X} label="Clear selection" onClick={onClear} />
      <p className="mr-1.5 flex items-center gap-2 border-r pr-3 font-semibold tabular-nums">
        {items.length} selected
        {busy && <LoaderCircle role="img" aria-label="Saving" className="animate-spin" />}
      </p>
      {!items.some((item) => item.deletedAt) && (
        <>
          <Menu
            trigger={
              <Button variant="ghost" icon={HardHat} disabled={busy}>
                Assign
              </Button>
            }
          >
            {assignees.map(({ value, label }) => (
              <MenuItem key={value} onSelect={() => update(items, { contractorId: value })}>
                {label}
              </MenuItem>
            ))}
          </Menu>
          <Menu
            trigger={
              <Button variant="ghost" icon={ChevronsUp} disabled={busy}>
                Priority
              </Button>
            }
          >
            {PRIORITY_CHOICES.map(({ value, label }) => (
              <MenuItem key={value} onSelect={() => update(items, { priority: value })}>
                {label}
              </MenuItem>
            ))}
          </Menu>
          <Button
            variant="ghost"
            icon={CalendarDays}
            disabled={busy}
            onClick={() => setDating(items)}
          >
            Due date
          </Button>
        </>
      )}
      <div className="flex">
        <ItemActions items={items} variant="ghost" />
      </div>
      {dating && <DueDateDialog items={dating} onClose={() => setDating(undefined)} />}
    </div>
  )
}
