import { format, parseISO } from "date-fns"
import { ChoiceSheet, Separator } from "@/components/ui"
import { useServices } from "@/hooks/use-device"
import { useToday } from "@/hooks/use-today"
import { quickDueDates } from "@/lib/due-dates"

interface DueDateSheetProps {
  /** Undefined for several items that differ. */
  value?: string | null
  onChange: (dueDate: string | null) => void
  onClose: () => void
}

export function DueDateSheet({ value, onChange, onClose }: DueDateSheetProps) {
  const { DayPicker } = useServices()
  const today = useToday()
  const quick = quickDueDates(today).map((choice) => ({
    ...choice,
    hint: format(parseISO(choice.value), "EEEE d MMMM"),
  }))

  return (
    <ChoiceSheet
      title="Due date"
      options={[...quick, { value: null, label: "No due date" }]}
      value={value}
      onChange={onChange}
      onClose={onClose}
    >
      <DayPicker
        initialDay={value ?? today}
        onPick={(day) => {
          onClose()
          onChange(day)
        }}
      />
      <Separator />
    </ChoiceSheet>
  )
}
