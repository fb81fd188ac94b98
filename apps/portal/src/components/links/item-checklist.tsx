import { allows, awaitsSending, filterItems, type Item } from "@fixvouch/domain"
import { useMemo, useState } from "react"
import { useController } from "react-hook-form"
import { Button, CheckboxRow, SearchField, StatusBadge } from "@/components/ui"
import { useProject } from "@/hooks/use-project"
import { useToday } from "@/hooks/use-today"
import { useVirtualRows } from "@/hooks/use-virtual-rows"
import { contractorNameOf, toggled } from "@/lib/choices"

interface ItemChecklistProps {
  firstIds: string[]
  contractorId: string | undefined
}

/** A form's `itemIds`. The items that were ticked for the user stand first, then the contractor's. */
export function ItemChecklist({ firstIds, contractorId }: ItemChecklistProps) {
  const { items } = useProject().records
  const { field, fieldState } = useController<{ itemIds: string[] }, "itemIds">({ name: "itemIds" })
  const [search, setSearch] = useState("")
  const ticked = new Set(field.value)

  const sorted = useMemo(() => {
    const first = new Set(firstIds)
    const rank = (item: Item) =>
      first.has(item.id) ? 2 : Number(item.contractorId === contractorId)
    return items.toSorted((a, b) => rank(b) - rank(a) || a.number - b.number)
  }, [items, firstIds, contractorId])
  // A ticked item that can no longer be sent stays in the list, so that it can be unticked.
  const unsendable = sorted.filter((item) => ticked.has(item.id) && !allows(item, "send"))
  const found = filterItems(sorted, { search }, useToday()).filter((item) => allows(item, "send"))

  function tickAllOpen() {
    field.onChange([...new Set([...ticked, ...found.filter(awaitsSending).map(({ id }) => id)])])
  }

  return (
    <fieldset className="min-w-0">
      <legend className="mb-1.5 font-medium">
        Items <span className="ml-1 font-normal text-muted-foreground">{ticked.size} selected</span>
      </legend>
      <div className="overflow-hidden rounded-lg border">
        <div className="flex flex-wrap gap-1 border-b p-1.5">
          <SearchField
            label="Search items"
            value={search}
            onChange={setSearch}
            className="flex-1 basis-40"
          />
          <Button variant="ghost" onClick={tickAllOpen}>
            Select all open
          </Button>
          <Button variant="ghost" disabled={ticked.size === 0} onClick={() => field.onChange([])}>
            Clear
          </Button>
        </div>
        <Rows
          items={[...unsendable, ...found]}
          ticked={ticked}
          onToggle={(id) => field.onChange(toggled(field.value, id))}
        />
      </div>
      {fieldState.error && (
        <p role="alert" className="mt-1.5 text-xs text-danger-text">
          {fieldState.error.message}
        </p>
      )}
    </fieldset>
  )
}

interface RowsProps {
  items: Item[]
  ticked: Set<string>
  onToggle: (id: string) => void
}

function Rows({ items, ticked, onToggle }: RowsProps) {
  const { contractors } = useProject().records
  const { scroller, bodyStyle, inSight } = useVirtualRows(items, { row: 48 })

  return (
    <div ref={scroller} className="h-66 overflow-y-auto [overflow-anchor:none]">
      {items.length === 0 && (
        <p className="grid h-full place-items-center text-muted-foreground">No items to send.</p>
      )}
      <div style={bodyStyle}>
        {inSight.map(({ row: item }) => (
          <CheckboxRow
            key={item.id}
            checked={ticked.has(item.id)}
            onChange={() => onToggle(item.id)}
            className="gap-3 px-4 hover:bg-muted/60"
          >
            <span className="min-w-0 flex-1 *:block *:truncate">
              <span>
                #{item.number} {item.description}
              </span>
              <span className="text-xs text-muted-foreground">
                {item.location} · {contractorNameOf(item, contractors)}
              </span>
            </span>
            <StatusBadge status={item.status} />
          </CheckboxRow>
        ))}
      </div>
    </div>
  )
}
