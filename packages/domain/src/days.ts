import { format, lightFormat, parseISO } from "date-fns"

/** The calendar day that a moment falls on where the user is, as `YYYY-MM-DD`. */
export function dayOf(moment: Date): string {
  return lightFormat(moment, "yyyy-MM-dd")
}

/** A calendar day or an instant as "3 Mar 2027". */
export function formatDay(dayOrInstant: string): string {
  return format(parseISO(dayOrInstant), "d MMM yyyy")
}

/** An instant as "3 Mar 2027, 14:05", where the user is. */
export function formatInstant(instant: string): string {
  return format(parseISO(instant), "d MMM yyyy, HH:mm")
}
