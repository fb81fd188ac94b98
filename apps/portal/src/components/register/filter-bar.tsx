import { type ItemFilter, NO_CONTRACTOR, PRIORITY_CHOICES, STATUS_CHOICES } from "@fixvouch/domain"
import { REPORT_CHOICES } from "@fixvouch/report"
import { useRef } from "react"
import { Button, Chip, MenuItem, SearchField } from "@/components/ui"
import { useProject } from "@/hooks/use-project"
import { useShortcut } from "@/hooks/use-shortcut"
import { contractorChoices } from "@/lib/choices"
import { isFiltered, type RegisterView } from "@/lib/register-view"
import { ChipMenu, MultiChip } from "./filter-chips"
import { PlaceChoices } from "./place-choices"

interface FilterBarProps {
  view: RegisterView
  onChangeView: (change: Partial<RegisterView>) => void
}

export function FilterBar({ view: { filter, grouping }, onChangeView }: FilterBarProps) {
  const { contractors, items } = useProject().records
  const assigned = items.map((item) => item.contractorId)
  const { overdue = false, deleted = false } = filter
  const change = (part: ItemFilter) => onChangeView({ filter: { ...filter, ...part } })
  const search = useRef<HTMLInputElement>(null)
  useShortcut("/", () => search.current?.focus())

  return (
    <div
      role="search"
      className="grid min-h-14 shrink-0 grid-cols-[1fr_auto] items-center gap-2 border-b px-4 py-2 lg:px-6 @4xl:grid-cols-[14rem_1fr_auto]"
    >
      <SearchField
        ref={search}
        label="Search items"
        value={filter.search ?? ""}
        onChange={(text) => change({ search: text })}
      />
      <div className="flex flex-wrap gap-2 @max-4xl:col-span-2 @max-4xl:row-start-2">
        <MultiChip
          label="Status"
          choices={STATUS_CHOICES}
          chosen={filter.statuses}
          onChange={(statuses) => change({ statuses })}
        />
        <MultiChip
          label="Priority"
          choices={PRIORITY_CHOICES}
          chosen={filter.priorities}
          onChange={(priorities) => change({ priorities })}
        />
        <MultiChip
          label="Contractor"
          choices={[
            ...contractorChoices(contractors, assigned),
            { value: null, label: NO_CONTRACTOR },
          ]}
          chosen={filter.contractorIds}
          onChange={(contractorIds) => change({ contractorIds })}
        />
        <ChipMenu label="Location" summary={filter.place}>
          <PlaceChoices chosen={filter.place} onChoose={(place) => change({ place })} />
        </ChipMenu>
        <Chip active={overdue} aria-pressed={overdue} onClick={() => change({ overdue: !overdue })}>
          Overdue
        </Chip>
        <Chip active={deleted} aria-pressed={deleted} onClick={() => change({ deleted: !deleted })}>
          Deleted
        </Chip>
        {isFiltered(filter) && (
          <Button
            variant="ghost"
            className="h-8 rounded-full text-[13px] text-muted-foreground"
            onClick={() => onChangeView({ filter: {} })}
          >
            Clear
          </Button>
        )}
      </div>
      <ChipMenu label="Group by" summary={grouping === "none" ? undefined : grouping}>
        {REPORT_CHOICES.grouping.map(({ value, label }) => (
          <MenuItem
            key={value}
            chosen={value === grouping}
            onSelect={() => onChangeView({ grouping: value })}
          >
            {label}
          </MenuItem>
        ))}
      </ChipMenu>
    </div>
  )
}
