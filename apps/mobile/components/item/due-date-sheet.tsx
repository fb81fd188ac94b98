import { dayOf } from "@fixvouch/domain"
import { format, parseISO } from "date-fns"
import { ChoiceSheet, Separator } from "@/components/ui"
import { useServices } from "@/hooks/use-device"
import { quickDueDates } from "@/lib/due-dates"

interface DueDateSheetProps {
  /** Undefined for several items that differ. */
  value?: string | null
  onChange: (dueDate: string | null) => void
  onClose: () => void
}

export function DueDateSheet({ value, onChange, onClose }: DueDateSheetProps) {
  const { DayPicker, now } = useServices()
  const quick = quickDueDates(now()).map((choice) => ({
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
        initialDay={value ?? dayOf(now())}
        onPick={(day) => {
          onClose()
          onChange(day)
        }}
      />
      <Separator />
    </ChoiceSheet>
  )
}
