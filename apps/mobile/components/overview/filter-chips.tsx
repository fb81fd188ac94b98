import {
  currentContractors,
  type ItemFilter,
  NO_CONTRACTOR,
  placesOf,
  PRIORITY_CHOICES,
  STATUS_CHOICES,
} from "@fixvouch/domain"
import { useState } from "react"
import { Chip, ChipRow, type Choice, ChoiceSheet, MultiChoiceSheet } from "@/components/ui"
import type { OpenProject } from "@/hooks/use-project"

interface FilterChipsProps {
  project: OpenProject
  filter: ItemFilter
  onChange: (change: ItemFilter) => void
}

export function FilterChips({ project, filter, onChange }: FilterChipsProps) {
  const assigned = project.items.map((item) => item.contractorId)
  const contractors = currentContractors(project.contractors, assigned).map(
    ({ id, name, trade }) => ({ value: id, label: name, hint: trade }),
  )

  return (
    <ChipRow>
      <ChoicesChip
        name="Status"
        options={STATUS_CHOICES}
        values={filter.statuses}
        onChange={(statuses) => onChange({ statuses })}
      />
      <ChoicesChip
        name="Priority"
        options={PRIORITY_CHOICES}
        values={filter.priorities}
        onChange={(priorities) => onChange({ priorities })}
      />
      <ChoicesChip
        name="Contractor"
        options={[...contractors, { value: null, label: NO_CONTRACTOR }]}
        values={filter.contractorIds}
        onChange={(contractorIds) => onChange({ contractorIds })}
      />
      <PlaceChip project={project} filter={filter} onChange={onChange} />
      <Chip
        label="Overdue"
        aria-label="Overdue items"
        selected={filter.overdue}
        onPress={() => onChange({ overdue: !filter.overdue })}
      />
      <Chip
        label="Deleted"
        aria-label="Deleted items"
        selected={filter.deleted}
        onPress={() => onChange({ deleted: !filter.deleted })}
      />
    </ChipRow>
  )
}

interface ChoicesChipProps<Value extends string | null> {
  name: string
  options: Choice<Value>[]
  values?: Value[]
  onChange: (values: Value[]) => void
}

function ChoicesChip<Value extends string | null>({
  name,
  options,
  values = [],
  onChange,
}: ChoicesChipProps<Value>) {
  const [open, setOpen] = useState(false)
  const chosen = options.filter(({ value }) => values.includes(value)).map(({ label }) => label)
  return (
    <>
      <Chip
        opens
        label={chosen.length > 1 ? `${name} · ${chosen.length}` : (chosen[0] ?? name)}
        aria-label={`${name} filter`}
        aria-valuetext={chosen.join(", ")}
        selected={chosen.length > 0}
        onPress={() => setOpen(true)}
      />
      {open && (
        <MultiChoiceSheet
          title={name}
          options={options}
          values={values}
          onChange={onChange}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}

function PlaceChip({ project, filter, onChange }: FilterChipsProps) {
  const [open, setOpen] = useState(false)
  return (
    <>
      <Chip
        opens
        label={filter.place || "Location"}
        aria-label="Location filter"
        aria-valuetext={filter.place}
        selected={Boolean(filter.place)}
        onPress={() => setOpen(true)}
      />
      {open && (
        <ChoiceSheet
          title="Location"
          options={placeChoices(project, filter)}
          value={filter.place ?? ""}
          onChange={(place) => onChange({ place })}
          onClose={() => setOpen(false)}
        />
      )}
    </>
  )
}

function placeChoices({ items }: OpenProject, { deleted }: ItemFilter): Choice<string>[] {
  const listed = items.filter((item) => Boolean(item.deletedAt) === Boolean(deleted))
  const places = placesOf(listed.map((item) => item.location))
  // Floors come before their rooms, which on a large site are found by searching.
  const outermostFirst = places.sort((a, b) => a.depth - b.depth)
  return [
    { value: "", label: "Everywhere" },
    ...outermostFirst.map(({ path }) => ({ value: path, label: path })),
  ]
}
