import { dayOf } from "@fixvouch/domain"
import { addDays, parseISO } from "date-fns"

const QUICK_CHOICES = [
  { days: 1, label: "Tomorrow" },
  { days: 3, label: "In 3 days" },
  { days: 7, label: "In a week" },
  { days: 14, label: "In 2 weeks" },
]

export function quickDueDates(today: string): { value: string; label: string }[] {
  return QUICK_CHOICES.map(({ days, label }) => ({
    value: dayOf(addDays(parseISO(today), days)),
    label,
  }))
}
