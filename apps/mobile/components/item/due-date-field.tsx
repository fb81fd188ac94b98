import { formatDay } from "@fixvouch/domain"
import { useState } from "react"
import { Chip, ChipRow, Field } from "@/components/ui"
import { CalendarDays } from "@/components/ui/icons"
import { useToday } from "@/hooks/use-today"
import { quickDueDates } from "@/lib/due-dates"
import { DueDateSheet } from "./due-date-sheet"

interface DueDateFieldProps {
  value: string | null
  onChange: (dueDate: string | null) => void
}

export function DueDateField({ value, onChange }: DueDateFieldProps) {
  const today = useToday()
  const [picking, setPicking] = useState(false)
  const day = value ? formatDay(value) : "None"

  return (
    <Field label="Due date">
      <ChipRow>
        <Chip
          label={value ? day : "Pick"}
          aria-label={`Due date: ${day}`}
          icon={CalendarDays}
          selected={value !== null}
          opens
          onPress={() => setPicking(true)}
        />
        {quickDueDates(today).map((choice) => (
          <Chip
            key={choice.label}
            label={choice.label}
            selected={choice.value === value}
            onPress={() => onChange(choice.value === value ? null : choice.value)}
          />
        ))}
      </ChipRow>
      {picking && (
        <DueDateSheet value={value} onChange={onChange} onClose={() => setPicking(false)} />
      )}
    </Field>
  )
}
